import { type Day, pack, unpack } from '@fam/domain/day';
import { columnsFor, type Report } from '@fam/domain/reports/report';
import type { AssetRows } from '../../register/memory/asset-rows';
import { pacer } from '../../pacer';
import { BATCH } from '../../db/batches';
import type { RegisterRequest } from './request';

// What the reports with one line for each asset share. A line is a row of the index.

/** Stable, so that each category keeps the order given. */
function groupedByCategory(rows: AssetRows, ordered: Int32Array, categoryIds: string[]): Int32Array {
  const { category } = rows.assets.of;
  const next = new Int32Array(rows.categories.ids.length);
  for (const row of ordered) next[category[row]!]!++;
  let start = 0;
  for (const code of categoryIds.map((id) => rows.categories.find(id))) {
    const count = next[code]!;
    next[code] = start;
    start += count;
  }
  const grouped = new Int32Array(ordered.length);
  for (const row of ordered) grouped[next[category[row]!]!++] = row;
  return grouped;
}

/** The marked assets by category, and within one by tag or by purchase date. */
export function assetLines(
  { register, names }: RegisterRequest,
  marks: Uint8Array,
  order: 'tag' | 'purchaseDate',
): Pick<Report<number>, 'batches' | 'groups' | 'linkOf'> {
  const { rows } = register;
  async function* batches() {
    const ordered = (await register.sortedBy(order)).take(marks, marks.length);
    const lines = groupedByCategory(rows, ordered, names.categoriesInOrder(rows.categories.ids));
    const pause = pacer();
    for (let from = 0; from < lines.length; from += BATCH) {
      yield lines.subarray(from, from + BATCH);
      await pause();
    }
  }
  return {
    batches: batches(),
    groups: { keyOf: (row) => rows.categories.ids[rows.assets.of.category[row]!]!, labelOf: names.category },
    linkOf: (row) => ({ to: 'asset', id: rows.ids.get(row) }),
  };
}

/** Which asset it is, where it was on a day, and its terms then. */
export function assetColumns({ register: { rows }, names }: RegisterRequest, on: Day) {
  const { text, date, count, money } = columnsFor<number>();
  const { category, purchased, start } = rows.assets.of;
  const day = pack(on);
  let latest = { row: -1, tag: '', name: '', serial: '' };
  const labelsOf = (row: number) => (latest.row === row ? latest : (latest = { row, ...rows.labelsOf(row) }));
  return [
    text('Tag', (row) => labelsOf(row).tag, { role: 'title' }),
    text('Name', (row) => labelsOf(row).name, { role: 'subtitle' }),
    text('Serial', (row) => labelsOf(row).serial, { role: 'csv' }),
    text('Category', (row) => names.category(rows.categories.ids[category[row]!]!), { role: 'csv' }),
    text('Location', (row) => names.location(rows.placeIdsOn(row, day).locationId)),
    text('Department', (row) => names.department(rows.placeIdsOn(row, day).departmentId)),
    date('Purchase date', (row) => unpack(purchased[row]!)),
    date('Depreciation start', (row) => unpack(start[row]!), { role: 'csv' }),
    count('Life in months', (row) => rows.standingOn(row, day).life, { role: 'csv' }),
    money('Salvage value', (row) => rows.standingOn(row, day).salvage, { role: 'csv', summed: false }),
  ];
}
