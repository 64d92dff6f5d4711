import {
  IMPORT_FIELD_NAMES,
  type ImportField,
  headerKey,
  isImportField,
  type MappingChoices,
} from '@fam/domain/csv/columns';
import type { DateOrder } from '@fam/domain/csv/dates';
import { decodeFile, UnreadableFile } from '@fam/domain/csv/decode';
import type { Gap } from '@fam/domain/csv/mapping';
import type { DecimalMark } from '@fam/domain/csv/numbers';
import { readAssets, type Reading, withColumns } from '@fam/domain/csv/reader';
import { readSheet, type Sheet } from '@fam/domain/csv/sheet';
import { dayIn } from '@fam/domain/day';
import { planImport } from '@fam/domain/exchange/plan-import';
import { LIMITS } from '@fam/domain/limits';
import { isCurrency } from '@fam/domain/money';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export interface CheckImportOptions {
  map?: string[];
  default?: string[];
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
  encoding?: string;
  currency?: string;
}

function pairsOf(option: string, texts: string[] = []): [ImportField, string][] {
  return texts.map((text) => {
    const [, field = '', value] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
    if (value === undefined || !isImportField(field))
      throw new Error(
        `${option} takes field=..., not "${text}". The fields are ${IMPORT_FIELD_NAMES.join(', ')}.`,
      );
    return [field, value];
  });
}

/** An empty name keeps the field away from every column. */
function columnNamed(name: string, { headers }: Sheet): number | null {
  if (name === '') return null;
  const alike = (header: string) => headerKey(header) === headerKey(name);
  const column = headers.includes(name) ? headers.indexOf(name) : headers.findIndex(alike);
  if (column < 0) throw new Error(`The file has no column "${name}". Its columns are ${headers.join(', ')}.`);
  return column;
}

async function openSheet(file: string, encoding: string | undefined, headers: string[]): Promise<Sheet> {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(file, { end: LIMITS.importBytes })).catch((error: Error) => {
    throw new Error(`Cannot read ${file}: ${error.message}`);
  });
  try {
    return readSheet(decodeFile(bytes, encoding), headers);
  } catch (error) {
    if (error instanceof UnreadableFile && error.fault === 'encoding')
      error.message += ' Use --encoding NAME.';
    throw error;
  }
}

/** What the preview would ask, each with the option that answers it. */
function questionsOf({ gaps, dateOrder, decimal }: Reading, { headers }: Sheet): string[] {
  const answerTo = ({ field, lifeColumn }: Gap) =>
    lifeColumn === undefined
      ? `--map ${field}=COLUMN or --default ${field}=VALUE`
      : `--map "usefulLifeMonths=${headers[lifeColumn]}" or --map "usefulLifeYears=${headers[lifeColumn]}"`;
  return [
    ...gaps.map((gap) => `${gap.message} Use ${answerTo(gap)}.`),
    ...(dateOrder.question ? [`${dateOrder.question} Use --date-order dmy, mdy or ymd.`] : []),
    ...(decimal.question ? [`${decimal.question} Use --decimal point or comma.`] : []),
  ];
}

/** Reads a file as the app's preview does, against an empty register. */
export async function readImportFile(file: string, options: CheckImportOptions) {
  const currency = (options.currency ?? 'USD').toUpperCase();
  if (!isCurrency(currency)) throw new Error(`${currency} is not an ISO 4217 currency code.`);
  const today = dayIn(Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC', new Date());
  const books = { currency, today, closedThrough: null };
  const mapped = pairsOf('--map', options.map);
  const values = Object.fromEntries(pairsOf('--default', options.default));

  const sheet = await openSheet(
    file,
    options.encoding,
    mapped.map(([, name]) => name),
  );
  const mapping: MappingChoices = Object.fromEntries(
    mapped.map(([field, name]) => [field, columnNamed(name, sheet)]),
  );
  const { dateOrder, decimal } = options;
  const reading = readAssets(sheet, { mapping, values, dateOrder, decimal }, books);
  if (!reading.result) throw new Error(questionsOf(reading, sheet).join(' '));

  const plan = planImport(reading.result.drafts, {
    books,
    lists: null,
    takenTags: new Set(),
    newId: randomUUID,
  });
  return {
    rows: plan.accepted.map(({ row }) =>
      Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)),
    ),
    errors: withColumns([...reading.result.errors, ...plan.errors], sheet, reading.mapping),
  };
}

export const checkImport = async (file: string, options: CheckImportOptions) =>
  console.log(JSON.stringify(await readImportFile(file, options), null, 2));
