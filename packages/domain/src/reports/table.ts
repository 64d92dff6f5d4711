import { z } from 'zod';
import { formatDay } from '../day';
import { formatMoney, groupDigits } from '../money';

/** Money is a decimal string, a date `YYYY-MM-DD`, a count a number, and a percent a fraction of 1. */
export const CELL_TYPES = ['text', 'date', 'money', 'count', 'percent'] as const;
export type CellType = (typeof CELL_TYPES)[number];

const cell = z.union([z.string(), z.number(), z.null()]);
const figure = z.object({ label: z.string(), type: z.enum(CELL_TYPES), value: cell });

const column = z.object({
  label: z.string(),
  type: z.enum(CELL_TYPES),
  role: z
    .enum(['title', 'subtitle', 'figure', 'csv'])
    .optional()
    .describe('A narrow screen leads with title, subtitle and figure. A csv column is in the CSV alone.'),
  section: z.string().optional().describe('Neighbours with one section stay together when a table is split.'),
  summed: z.boolean().optional().describe('Subtotals and the total add it up.'),
});

const row = z.object({
  cells: z.array(cell).describe('One for each column.'),
  group: z.string().optional().describe("Its subtotal's key. The rows of a group are adjacent."),
  link: z.object({ to: z.enum(['asset', 'task', 'audit']), id: z.string() }).optional(),
});

const subtotal = z.object({
  key: z.string(),
  label: z.string(),
  rowCount: z.number(),
  cells: z.array(cell).describe('One for each column; null where it is not summed.'),
});

/** The one description of a report, from which its screen, its HTML and its CSV come. */
export const reportTable = z.object({
  title: z.string(),
  organization: z.string(),
  currency: z.string(),
  period: z.object({ from: z.string().nullable(), to: z.string() }).describe('No `from`: as of `to`.'),
  projected: z.boolean().describe('The period ends after today.'),
  scope: z.array(z.string()).describe('Such as `Category: Vehicles`; empty for the whole organization.'),
  madeAt: z.string(),
  headline: z.array(figure).describe('The first is the figure that the report opens on.'),
  facts: z.array(figure).describe('Particulars of a report on one record.'),
  columns: z.array(column),
  rows: z.array(row),
  rowCount: z.number().describe('On all pages.'),
  rowNoun: z.object({ one: z.string(), many: z.string() }),
  groupedBy: z.string().nullable().describe('What the subtotals are of.'),
  nextCursor: z.string().nullable(),
  subtotals: z.array(subtotal).describe('Of all pages, in the order of the rows.'),
  total: z.array(cell).nullable(),
});

export type Cell = z.output<typeof cell>;
export type Figure = z.output<typeof figure>;
export type Column = z.output<typeof column>;
export type Row = z.output<typeof row>;
export type Subtotal = z.output<typeof subtotal>;
export type ReportTable = z.output<typeof reportTable>;

export const isNumeric = (type: CellType) => type !== 'text' && type !== 'date';

/** A cell for people to read. Money shows its currency only when given one. */
export function formatCell(value: Cell, type: CellType, currency?: string): string {
  if (value === null) return type === 'percent' ? '–' : '';
  const text = String(value);
  if (type === 'date') return formatDay(text);
  if (type === 'percent') return `${Math.round(Number(value) * 100)}%`;
  if (type === 'money' && currency) return formatMoney(text, currency);
  return type === 'text' ? text : groupDigits(text);
}

/** `As of 31 Dec 2025` or `1 Jan 2025 to 31 Dec 2025`. */
export const formatPeriod = ({ from, to }: ReportTable['period']) =>
  from === null ? `As of ${formatDay(to)}` : `${formatDay(from)} to ${formatDay(to)}`;
