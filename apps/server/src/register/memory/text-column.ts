import { Columns } from './columns';

const BLOCK_BITS = 12;
export const BLOCK_ROWS = 1 << BLOCK_BITS;

/** One text for each row, packed as UTF-8 in blocks. UTF-8 bytes order as code points do. */
export class TextColumn {
  private readonly blocks: Buffer[] = [];
  private readonly offsets = new Columns({ end: Int32Array });

  add(text: string): void {
    const row = this.offsets.add();
    const start = this.startOf(row);
    let block = this.blocks[row >> BLOCK_BITS] ?? Buffer.alloc(0);
    const atMost = start + text.length * 3;
    if (atMost > block.length) {
      const likeTheLast = (this.blocks[(row >> BLOCK_BITS) - 1]?.length ?? 0) * 1.1;
      block = resized(block, Math.ceil(Math.max(atMost * 2, likeTheLast)));
    }
    const end = start + block.write(text, start);
    this.offsets.of.end[row] = end;
    this.blocks[row >> BLOCK_BITS] = (row + 1) % BLOCK_ROWS === 0 ? resized(block, end) : block;
  }

  get(row: number, length = this.lengthOf(row)): string {
    const start = this.startOf(row);
    return this.blocks[row >> BLOCK_BITS]!.toString('utf8', start, start + length);
  }

  lengthOf(row: number): number {
    return this.offsets.of.end[row]! - this.startOf(row);
  }

  /** Orders two rows by their first so many bytes. A loop beats `Buffer.compare` on short texts. */
  compare(a: number, b: number, lengthA = this.lengthOf(a), lengthB = this.lengthOf(b)): number {
    const blockA = this.blocks[a >> BLOCK_BITS]!;
    const blockB = this.blocks[b >> BLOCK_BITS]!;
    const startA = this.startOf(a);
    const startB = this.startOf(b);
    for (let at = 0, shared = Math.min(lengthA, lengthB); at < shared; at++) {
      const difference = blockA[startA + at]! - blockB[startB + at]!;
      if (difference !== 0) return difference;
    }
    return lengthA - lengthB;
  }

  /** Clears the mark of each row whose text lacks `word`, in a range of rows that lies within one block. */
  keepContaining(word: Buffer, marks: Uint8Array, from: number, to: number): void {
    const { end } = this.offsets.of;
    const text = this.blocks[from >> BLOCK_BITS]!.subarray(0, end[to - 1]);
    // One search runs on through every row that lacks the word.
    let hit = -1;
    for (let row = from; row < to; row++) {
      if (marks[row] === 0) continue;
      const start = this.startOf(row);
      if (hit < start) hit = text.indexOf(word, start);
      if (hit < 0) hit = text.length;
      if (hit + word.length > end[row]!) marks[row] = 0;
    }
  }

  get bytes(): number {
    return this.blocks.reduce((sum, block) => sum + block.length, this.offsets.bytes);
  }

  private startOf(row: number): number {
    return (row & (BLOCK_ROWS - 1)) === 0 ? 0 : this.offsets.of.end[row - 1]!;
  }
}

function resized(block: Buffer, length: number): Buffer<ArrayBuffer> {
  const copy = Buffer.allocUnsafeSlow(length);
  block.copy(copy);
  return copy;
}
