import { readFileSync } from 'node:fs';
import { planImport, type Register } from '../../exchange/plan-import';
import { decodeFile } from '../decode';
import { readAssets, type ReadingChoices, withColumns } from '../reader';
import { readSheet } from '../sheet';

export const fixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

export const BOOKS = { currency: 'USD', today: '2026-06-15', closedThrough: null };

type Options = ReadingChoices & Partial<Register> & { encoding?: string };

/** The whole path of the preview, from bytes to the plan. */
export function readFile(file: string | Uint8Array, { encoding, ...options }: Options = {}) {
  let ids = 0;
  const register = {
    books: BOOKS,
    lists: null,
    takenTags: new Set<string>(),
    newId: () => `id-${++ids}`,
    ...options,
  };
  const sheet = readSheet(decodeFile(typeof file === 'string' ? Buffer.from(file) : file, encoding));
  const reading = readAssets(sheet, options, register.books);
  const plan = planImport(reading.result?.drafts ?? [], register);
  const errors = withColumns([...(reading.result?.errors ?? []), ...plan.errors], sheet, reading.mapping);
  return { reading, plan, errors, rows: plan.accepted.map(({ row }) => row) };
}

/** A file of valid assets, with the given columns added or replaced. */
export function fileWith(columns: Record<string, string[]>): string {
  const count = Object.values(columns)[0].length;
  const filled = (cell: (index: number) => string) =>
    Array.from({ length: count }, (_, index) => cell(index));
  const all = {
    Tag: filled((index) => `T-${index + 1}`),
    Name: filled(() => 'Lathe'),
    'Purchase date': filled(() => '2020-01-15'),
    Cost: filled(() => '12000'),
    ...(Object.keys(columns).some((header) => /^(useful )?life/i.test(header))
      ? {}
      : { 'Life (months)': filled(() => '60') }),
    ...columns,
  };
  const rows = filled(() => '').map((_, index) => Object.values(all).map((cells) => cells[index]));
  return [Object.keys(all), ...rows]
    .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join())
    .join('\n');
}
