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

  /** Gives the function that clears the mark of each row in a range whose text lacks `word`. */
  keepContaining(word: string): (marks: Uint8Array, from: number, to: number) => void {
    const [wordLow, wordHigh] = pairBits(word);
    const bytes = Buffer.from(word);
    return (marks, from, to) => {
      const { low, high } = this.pairs.of;
      for (let row = from; row < to; row++) {
        const lacking = (wordLow & ~low[row]!) | (wordHigh & ~high[row]!);
        if (lacking !== 0 || (marks[row] === 1 && !this.contains(row, bytes))) marks[row] = 0;
      }
    };
  }

  override get bytes(): number {
    return super.bytes + this.pairs.bytes;
  }
}
