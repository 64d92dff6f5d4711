import type { AssetFilter, Scope } from '@fam/domain/api/register';
import { CONDITIONS, STATUSES } from '@fam/domain/assets/asset';
import { type Day, monthsElapsed, pack } from '@fam/domain/day';
import type { LocationTree } from '@fam/domain/references/location-tree';
import { searchWords } from '@fam/domain/register/keys';
import { AGE_BANDS, ageBandAt, NEEDS_ATTENTION } from '@fam/domain/register/standing';
import type { Period } from '@fam/domain/reports/periods';
import { identityKey } from '@fam/domain/text';
import { PRESENT } from './memory/asset-rows';
import { inSlices } from './memory/slices';
import type { RegisterView } from './memory/register-index';
import {
  type AllowedPlaces,
  keepContaining,
  keepEqual,
  keepEqualText,
  keepHeld,
  keepIf,
  keepPlaced,
  type Sieve,
} from './sieves';

/** A view, with what it takes to read a filter against it. */
export interface Register extends RegisterView {
  today: Day;
  /** Needed only by a filter with a `locationId`. */
  tree: Pick<LocationTree, 'subtreeOf'>;
}

type PlaceFilter = Pick<AssetFilter, 'locationId' | 'exactLocationId' | 'departmentId'>;

/** Which places a filter allows; null when it allows all. */
export function allowedPlaces({ rows, tree }: Register, filter: PlaceFilter): AllowedPlaces | null {
  const { locationId, exactLocationId, departmentId } = filter;
  if (!locationId && !exactLocationId && !departmentId) return null;
  const locations = rows.locations.marking(locationId ? tree.subtreeOf(locationId) : null);
  if (exactLocationId) {
    const exact = rows.locations.marking([exactLocationId]);
    exact.forEach((mark, code) => (locations[code]! &= mark));
  }
  return { locations, departments: rows.departments.marking(departmentId ? [departmentId] : null) };
}

/** The `quick` sieves compare numbers. The `slow` ones read text or work out values, so they see only what is left. */
function sievesOf(
  register: Register,
  filter: AssetFilter,
  placedOn = filter.asOf ? pack(filter.asOf) : PRESENT,
) {
  const { rows } = register;
  const { category, status, condition, purchased } = rows.assets.of;
  const { categoryId, asOf, age, attention, tag } = filter;
  const day = pack(asOf ?? register.today);
  const places = allowedPlaces(register, filter);

  const quick: Sieve[] = [];
  const slow: Sieve[] = [];
  if (categoryId) quick.push(keepEqual(category, rows.categories.find(categoryId)));
  if (filter.status) quick.push(keepEqual(status, STATUSES.indexOf(filter.status)));
  if (filter.condition) quick.push(keepEqual(condition, CONDITIONS.indexOf(filter.condition)));
  if (places) quick.push(keepPlaced(rows, places, placedOn));
  if (asOf || age || attention) quick.push(keepHeld(rows, day));
  if (age) {
    const band = AGE_BANDS.indexOf(age);
    slow.push(keepIf((row) => ageBandAt(monthsElapsed(purchased[row]!, day)) === band));
  }
  if (tag !== undefined) slow.push(keepEqualText(rows.tagKeys, identityKey(tag)));
  for (const word of searchWords(filter.q ?? '')) {
    quick.push(rows.searchTexts.keepLikely(word));
    slow.push(keepContaining(rows.searchTexts, word));
  }
  if (attention) {
    const needsIt = NEEDS_ATTENTION[attention];
    slow.push(keepIf((row) => needsIt(rows.standingOn(row, day))));
  }
  return { quick, slow, all: [...quick, ...slow] };
}

async function sift({ live }: Pick<Register, 'live'>, sieves: Sieve[]): Promise<Uint8Array> {
  if (sieves.length === 0) return live;
  const marks = live.slice();
  await inSlices(marks.length, (from, to) => {
    for (const sieve of sieves) sieve(marks, from, to);
  });
  return marks;
}

/** Marks the rows that a filter matches. The list, its totals and every report select their assets here. */
export const select = (register: Register, filter: AssetFilter) =>
  sift(register, sievesOf(register, filter).all);

/** Shared, since `siftAmong` never waits and sets each mark before it reads it. */
let scratch = new Uint8Array(0);

/** The first `limit` of a few rows, in the order given, that pass the sieves. */
function siftAmong({ live }: Register, sieves: Sieve[], candidates: Int32Array, limit: number) {
  if (scratch.length < live.length) scratch = new Uint8Array(live.length * 2);
  const marks = scratch;
  const matches: number[] = [];
  for (const row of candidates) {
    marks[row] = 1;
    for (const sieve of sieves) if (marks[row] === 1) sieve(marks, row, row + 1);
    if (marks[row] === 1 && matches.push(row) === limit) break;
  }
  return matches;
}

/** So many rows are tried one by one, for each that is wanted, before the whole register is sifted. */
const TRIES_PER_ROW = 20;
const MOST_TRIES = 4_000;

/**
 * The first `limit` rows that a filter matches, in the order in which `take` gives marked rows. A filter that
 * many assets match is done after the next few rows, at any size of register; most others after the quick sieves.
 */
export async function selectFirst(
  register: Register,
  filter: AssetFilter,
  limit: number,
  take: (marks: Uint8Array, count: number) => Int32Array,
): Promise<number[]> {
  const { quick, slow, all } = sievesOf(register, filter);
  const tries = Math.min(limit * TRIES_PER_ROW, MOST_TRIES);
  const attempt = (marks: Uint8Array, sieves: Sieve[]) => {
    const next = take(marks, sieves.length > 0 ? tries : limit);
    const matches = siftAmong(register, sieves, next, limit);
    return matches.length === limit || next.length < tries ? matches : null;
  };
  const early = attempt(register.live, all);
  if (early) return early;
  const likely = await sift(register, quick);
  return attempt(likely, slow) ?? [...take(await sift({ live: likely }, slow), limit)];
}

/** Marks the assets that lay in a scope on a day, held or not. */
export const selectPlaced = (register: Register, scope: Scope, day: Day) =>
  sift(register, sievesOf(register, scope, pack(day)).all);

/** Marks the assets bought in a period, held or not, by their place on its last day. */
export function selectAdditions(register: Register, scope: Scope, period: Period) {
  const { purchased } = register.rows.assets.of;
  const [from, to] = [pack(period.from), pack(period.to)];
  const bought = keepIf((row) => purchased[row]! >= from && purchased[row]! <= to);
  return sift(register, [bought, ...sievesOf(register, scope, to).all]);
}

export const eachMarked = (marks: Uint8Array, visit: (row: number) => void) =>
  inSlices(marks.length, (from, to) => {
    for (let row = from; row < to; row++) if (marks[row] === 1) visit(row);
  });

export const isScoped = ({ locationId, departmentId, categoryId }: Scope) =>
  Boolean(locationId ?? departmentId ?? categoryId);

/** The same as `selectPlaced`, by origin: it tells which tasks, requests and audit lines belong to a scope. */
export async function selectOrigins(register: Register, scope: Scope, day: Day): Promise<Uint8Array> {
  const { ids } = register.rows;
  const origins = new Uint8Array(register.live.length);
  await eachMarked(await selectPlaced(register, scope, day), (row) => {
    origins[ids.originOf(row)] = 1;
  });
  return origins;
}
