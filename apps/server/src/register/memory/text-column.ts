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

  /** A loop beats `Buffer.indexOf` on short texts. */
  contains(row: number, word: Uint8Array): boolean {
    const block = this.blocks[row >> BLOCK_BITS]!;
    const first = word[0];
    if (first === undefined) return true;
    const last = this.offsets.of.end[row]! - word.length;
    for (let start = this.startOf(row); start <= last; start++) {
      if (block[start] !== first) continue;
      let same = 1;
      while (same < word.length && block[start + same] === word[same]) same++;
      if (same === word.length) return true;
    }
    return false;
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
