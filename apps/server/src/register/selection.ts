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

/** Cheapest first, so that the dearer ones see fewer rows. */
function sievesOf(
  register: Register,
  filter: AssetFilter,
  placedOn = filter.asOf ? pack(filter.asOf) : PRESENT,
): Sieve[] {
  const { rows } = register;
  const { category, status, condition, purchased } = rows.assets.of;
  const { categoryId, asOf, age, attention, tag } = filter;
  const day = pack(asOf ?? register.today);
  const places = allowedPlaces(register, filter);

  const sieves: Sieve[] = [];
  if (categoryId) sieves.push(keepEqual(category, rows.categories.find(categoryId)));
  if (filter.status) sieves.push(keepEqual(status, STATUSES.indexOf(filter.status)));
  if (filter.condition) sieves.push(keepEqual(condition, CONDITIONS.indexOf(filter.condition)));
  if (places) sieves.push(keepPlaced(rows, places, placedOn));
  if (asOf || age || attention) sieves.push(keepHeld(rows, day));
  if (age) {
    const band = AGE_BANDS.indexOf(age);
    sieves.push(keepIf((row) => ageBandAt(monthsElapsed(purchased[row]!, day)) === band));
  }
  if (tag !== undefined) sieves.push(keepEqualText(rows.tagKeys, identityKey(tag)));
  for (const word of searchWords(filter.q ?? '').sort((a, b) => b.length - a.length))
    sieves.push(rows.searchTexts.keepContaining(word));
  if (attention) {
    const needsIt = NEEDS_ATTENTION[attention];
    sieves.push(keepIf((row) => needsIt(rows.standingOn(row, day))));
  }
  return sieves;
}

async function sift({ live }: Register, sieves: Sieve[]): Promise<Uint8Array> {
  if (sieves.length === 0) return live;
  const marks = live.slice();
  await inSlices(marks.length, (from, to) => {
    for (const sieve of sieves) sieve(marks, from, to);
  });
  return marks;
}

/** Marks the rows that a filter matches. The list, its totals and every report select their assets here. */
export const select = (register: Register, filter: AssetFilter) => sift(register, sievesOf(register, filter));

/** Shared, since `selectAmong` never waits and sets each mark before it reads it. */
let scratch = new Uint8Array(0);

/** The same for a few rows, in the order given: the first `limit` of them that the filter matches. */
export function selectAmong(register: Register, filter: AssetFilter, candidates: Int32Array, limit: number) {
  const sieves = sievesOf(register, filter);
  if (scratch.length < register.live.length) scratch = new Uint8Array(register.live.length * 2);
  const marks = scratch;
  const matches: number[] = [];
  for (const row of candidates) {
    marks[row] = 1;
    for (const sieve of sieves) if (marks[row] === 1) sieve(marks, row, row + 1);
    if (marks[row] === 1 && matches.push(row) === limit) break;
  }
  return matches;
}

/** Marks the assets that lay in a scope on a day, held or not. */
export const selectPlaced = (register: Register, scope: Scope, day: Day) =>
  sift(register, sievesOf(register, scope, pack(day)));

/** Marks the assets bought in a period, held or not, by their place on its last day. */
export function selectAdditions(register: Register, scope: Scope, period: Period) {
  const { purchased } = register.rows.assets.of;
  const [from, to] = [pack(period.from), pack(period.to)];
  const bought = keepIf((row) => purchased[row]! >= from && purchased[row]! <= to);
  return sift(register, [bought, ...sievesOf(register, scope, to)]);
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
