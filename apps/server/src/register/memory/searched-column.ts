import { Columns } from './columns';
import { TextColumn } from './text-column';

/** One of 64 bits for each pair of adjacent characters. A text that holds a word has all of the word's bits. */
function pairBits(text: string): [low: number, high: number] {
  let [low, high] = [0, 0];
  for (let at = 1; at < text.length; at++) {
    const bit = Math.imul((text.charCodeAt(at - 1) << 16) | text.charCodeAt(at), 0x9e3779b1) >>> 26;
    if (bit < 32) low |= 1 << bit;
    else high |= 1 << (bit - 32);
  }
  return [low, high];
}

/** Texts with 8 bytes beside each, which rule out most rows of a search unread. */
export class SearchedColumn extends TextColumn {
  private readonly pairs = new Columns({ low: Int32Array, high: Int32Array });

  override add(text: string): void {
    super.add(text);
    const row = this.pairs.add();
    [this.pairs.of.low[row], this.pairs.of.high[row]] = pairBits(text);
  }

  /** Gives a function that clears, in a range of rows, the marks of most that lack `word`, and of none that hold it. */
  keepLikely(word: string): (marks: Uint8Array, from: number, to: number) => void {
    const [wordLow, wordHigh] = pairBits(word);
    return (marks, from, to) => {
      const { low, high } = this.pairs.of;
      // Zero alone has 32 leading zeros. A branch here would be mispredicted too often.
      for (let row = from; row < to; row++)
        marks[row]! &= Math.clz32((wordLow & ~low[row]!) | (wordHigh & ~high[row]!)) >> 5;
    };
  }

  override get bytes(): number {
    return super.bytes + this.pairs.bytes;
  }
}
