import { randomInt } from 'node:crypto';
import { Columns } from './columns';

const scratch = Buffer.from(new ArrayBuffer(16));
const words = new Int32Array(scratch.buffer);

// Devices choose ids, so the hash has a seed that they cannot know.
const SEED = randomInt(2 ** 31);

function mix(hash: number, word: number): number {
  const product = Math.imul(hash ^ word, 0x9e3779b1);
  return product ^ (product >>> 15);
}

/** The UUID of each row in 16 bytes, and the latest row of each UUID. A Map would take four times the memory. */
export class IdColumn {
  private readonly ids = new Columns({
    a: Int32Array,
    b: Int32Array,
    c: Int32Array,
    d: Int32Array,
    origin: Int32Array,
  });
  /** Open addressing: a row's number plus one, or 0 for an empty slot. */
  private slots = new Int32Array(128);

  /** Adds a row, and returns the one that had this id before, or -1. */
  add(id: string): number {
    if (this.ids.length * 4 > this.slots.length * 3) this.grow();
    const earlier = this.rowOf(id);
    const row = this.ids.add();
    const { a, b, c, d } = this.ids.of;
    a[row] = words[0]!;
    b[row] = words[1]!;
    c[row] = words[2]!;
    d[row] = words[3]!;
    this.ids.of.origin[row] = earlier < 0 ? row : this.originOf(earlier);
    this.enter(row);
    return earlier;
  }

  /** The id's latest row, or -1. */
  rowOf(id: string): number {
    scratch.write(id.replaceAll('-', ''), 'hex');
    return this.slots[this.slotOf(words[0]!, words[1]!, words[2]!, words[3]!)]! - 1;
  }

  /** The first row with this row's id: a number for the asset that outlasts its changes. -1 for no row. */
  originOf(row: number): number {
    return this.ids.of.origin[row] ?? -1;
  }

  get(row: number): string {
    const { a, b, c, d } = this.ids.of;
    words.set([a[row]!, b[row]!, c[row]!, d[row]!]);
    return scratch.toString('hex').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  get bytes(): number {
    return this.ids.bytes + this.slots.byteLength;
  }

  private enter(row: number): void {
    const { a, b, c, d } = this.ids.of;
    this.slots[this.slotOf(a[row]!, b[row]!, c[row]!, d[row]!)] = row + 1;
  }

  /** The slot that holds this id, or the empty one that would. */
  private slotOf(w0: number, w1: number, w2: number, w3: number): number {
    const { a, b, c, d } = this.ids.of;
    const last = this.slots.length - 1;
    for (let slot = mix(mix(mix(mix(SEED, w3), w2), w1), w0) & last; ; slot = (slot + 1) & last) {
      const row = this.slots[slot]! - 1;
      if (row < 0) return slot;
      if (d[row]! === w3 && c[row]! === w2 && b[row]! === w1 && a[row]! === w0) return slot;
    }
  }

  private grow(): void {
    this.slots = new Int32Array(this.slots.length * 2);
    for (let row = 0; row < this.ids.length; row++) this.enter(row);
  }
}
