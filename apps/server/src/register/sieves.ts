import type { PackedDay } from '@fam/domain/day';
import { isHeld } from '@fam/domain/value/book-value';
import { type AssetRows, entryOn } from './memory/asset-rows';
import type { TextColumn } from './memory/text-column';

/** Clears the marks of the rows in a range that fail one condition. */
export type Sieve = (marks: Uint8Array, from: number, to: number) => void;

/** Zero alone has 32 leading zeros. A branch would be mispredicted too often. */
export const keepEqual =
  (column: Uint8Array | Int32Array, value: number): Sieve =>
  (marks, from, to) => {
    for (let row = from; row < to; row++) marks[row]! &= Math.clz32(column[row]! ^ value) >> 5;
  };

export const keepIf =
  (test: (row: number) => boolean): Sieve =>
  (marks, from, to) => {
    for (let row = from; row < to; row++) if (marks[row] === 1 && !test(row)) marks[row] = 0;
  };

export function keepContaining(texts: TextColumn, word: string): Sieve {
  const bytes = Buffer.from(word);
  return keepIf((row) => texts.contains(row, bytes));
}

export function keepEqualText(texts: TextColumn, text: string): Sieve {
  const bytes = Buffer.from(text);
  return keepIf((row) => texts.lengthOf(row) === bytes.length && texts.contains(row, bytes));
}

// The two below are the commonest, and a loop of their own is several times faster than `keepIf`.

export function keepHeld(rows: AssetRows, day: PackedDay): Sieve {
  return (marks, from, to) => {
    const { purchased, disposed } = rows.assets.of;
    for (let row = from; row < to; row++) if (!isHeld(purchased[row]!, disposed[row]!, day)) marks[row] = 0;
  };
}

/** 1 for each allowed code. */
export interface AllowedPlaces {
  locations: Uint8Array;
  departments: Uint8Array;
}

/** 1 if a location and a department are both allowed, or else 0. */
export const markOfPlace = (allowed: AllowedPlaces, location: number, department: number) =>
  allowed.locations[location]! & allowed.departments[department]!;

export function keepPlaced(rows: AssetRows, allowed: AllowedPlaces, day: PackedDay): Sieve {
  return (marks, from, to) => {
    const { firstPlace } = rows.assets.of;
    const { until, location, department } = rows.places.of;
    for (let row = from; row < to; row++) {
      const place = entryOn(until, firstPlace[row]!, day);
      marks[row]! &= markOfPlace(allowed, location[place]!, department[place]!);
    }
  };
}
