import type { PackedDay } from '@fam/domain/day';
import type { AssetRows } from './memory/asset-rows';
import type { TextColumn } from './memory/text-column';

/** Clears the marks of the rows in a range that fail one condition. */
export type Sieve = (marks: Uint8Array, from: number, to: number) => void;

export const keepEqual =
  (column: Uint8Array | Int32Array, value: number): Sieve =>
  (marks, from, to) => {
    for (let row = from; row < to; row++) marks[row]! &= +(column[row] === value);
  };

export const keepIf =
  (test: (row: number) => boolean): Sieve =>
  (marks, from, to) => {
    for (let row = from; row < to; row++) if (marks[row] === 1 && !test(row)) marks[row] = 0;
  };

export const keepContaining = (texts: TextColumn, word: string): Sieve => {
  const bytes = Buffer.from(word);
  return (marks, from, to) => texts.keepContaining(bytes, marks, from, to);
};

export function keepEqualText(texts: TextColumn, text: string): Sieve[] {
  const length = Buffer.byteLength(text);
  return [keepIf((row) => texts.lengthOf(row) === length), keepContaining(texts, text)];
}

// The two below are the commonest, and a loop of their own is several times faster than `keepIf`.

export const keepHeld =
  (rows: AssetRows, day: PackedDay): Sieve =>
  (marks, from, to) => {
    for (let row = from; row < to; row++) marks[row]! &= +rows.isHeld(row, day);
  };

/** 1 for each allowed code. */
export interface AllowedPlaces {
  locations: Uint8Array;
  departments: Uint8Array;
}

/** 1 if a row of `places` is allowed, or else 0. */
export const markOfPlace = ({ places }: AssetRows, allowed: AllowedPlaces, place: number) =>
  allowed.locations[places.of.location[place]!]! & allowed.departments[places.of.department[place]!]!;

export const keepPlaced =
  (rows: AssetRows, allowed: AllowedPlaces, day: PackedDay): Sieve =>
  (marks, from, to) => {
    for (let row = from; row < to; row++) marks[row]! &= markOfPlace(rows, allowed, rows.placeOn(row, day));
  };
