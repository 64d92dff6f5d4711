type NumberArray = Uint8Array | Uint16Array | Int32Array | Float64Array;
type Layout = Record<string, new (length: number) => NumberArray>;
type Arrays<L extends Layout> = { [Name in keyof L]: InstanceType<L[Name]> };

/** Steep, since unused capacity costs nothing, while each copy doubles the memory until it is collected. */
const GROWTH = 8;

/** A growing table of numbers, one typed array for each column, so that none of it is on the heap. */
export class Columns<L extends Layout> {
  length = 0;
  /** Replaced as the table grows. An earlier set stays right for the rows that it holds. */
  of: Arrays<L>;
  private capacity = 64;

  constructor(private readonly layout: L) {
    this.of = this.allocate();
  }

  /** Adds a row of zeros and returns its number. */
  add(): number {
    if (this.length === this.capacity) {
      this.capacity *= GROWTH;
      const grown = this.allocate();
      for (const name in grown) grown[name].set(this.of[name]);
      this.of = grown;
    }
    return this.length++;
  }

  /** Spare capacity is never touched, so the system does not back it with memory. */
  get bytes(): number {
    return Object.values(this.of).reduce((sum, array) => sum + array.BYTES_PER_ELEMENT * this.length, 0);
  }

  private allocate(): Arrays<L> {
    const arrays = Object.entries(this.layout).map(([name, Type]) => [name, new Type(this.capacity)]);
    return Object.fromEntries(arrays) as Arrays<L>;
  }
}
