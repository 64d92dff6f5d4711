/** Small integers for the ids of categories, locations or departments, in the order first seen. */
export class Codes {
  readonly ids: string[] = [];
  private readonly codes = new Map<string, number>();

  add(id: string): number {
    const known = this.codes.get(id);
    if (known !== undefined) return known;
    this.codes.set(id, this.ids.length);
    return this.ids.push(id) - 1;
  }

  /** A mark for each code: 1 for those of `ids`, or for all. */
  marking(ids: readonly string[] | null): Uint8Array {
    const marks = new Uint8Array(this.ids.length).fill(ids ? 0 : 1);
    for (const id of ids ?? []) if (this.codes.has(id)) marks[this.find(id)] = 1;
    return marks;
  }

  /** -1, which no row has, for an id that no asset uses. */
  find(id: string): number {
    return this.codes.get(id) ?? -1;
  }
}
