import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { REPORT_KINDS, type ReportKind, REPORTS } from '../reports/registry';
import { reportTable } from '../reports/table';
import { endpoint, pageQuery } from './endpoint';
import { assetFilter, scopeFields } from './register';

const asOfFields = { asOf: field.day('As-of date').optional().describe('Default: today.'), ...scopeFields };

const periodFields = {
  from: field.day('From').optional().describe('Included. Default: the start of the fiscal year of `to`.'),
  to: field.day('To').optional().describe('Included. Default: today.'),
  ...scopeFields,
};

const indicators = z.object({
  asOf: z.string(),
  assetCount: z.number(),
  totalCost: z.string(),
  totalBookValue: z.string(),
  overdueTasks: z.number(),
  maintenanceCost12m: z.string(),
  auditFoundRate: z.number().nullable().describe('From 0 to 1; null when no audit counted anything.'),
});

/** The balances on `date`, and the movements of its calendar month up to it. */
const trendPoint = z.object({
  date: z.string(),
  bookValue: z.string(),
  cost: z.string(),
  additions: z.string(),
  charge: z.string(),
  adjustments: z.string(),
  disposals: z.string().describe('The book value disposed of.'),
});

export const reportSummary = endpoint({
  method: 'GET',
  path: '/reports/summary',
  summary: 'Read the indicators and the monthly book-value trend',
  access: 'readReports',
  query: z.strictObject({
    ...asOfFields,
    months: z
      .union([z.literal('all'), field.queryNumber('Months', 1, LIMITS.trendMonths)], {
        error: `Months must be a whole number from 1 to ${LIMITS.trendMonths}, or all.`,
      })
      .default(12)
      .describe(`Points in the trend. \`all\` starts at the first purchase, ${LIMITS.trendMonths} at most.`),
  }),
  reply: indicators.extend({
    projected: z.boolean().describe('The as-of date is after today.'),
    firstPurchaseDate: z
      .string()
      .nullable()
      .describe('In the whole organization; null while it has no assets.'),
    yearEarlier: indicators,
    trend: z.array(trendPoint).describe('Month ends, then the as-of date.'),
    projection: z
      .array(trendPoint)
      .describe('Month ends after the as-of date, through the 12th month after its own.'),
  }),
});

const share = z.object({
  key: z.string(),
  label: z.string(),
  assetCount: z.number(),
  totalCost: z.string(),
  totalBookValue: z.string(),
  filter: assetFilter.describe('The query of `GET /assets` that lists exactly these assets.'),
});

export const reportBreakdowns = endpoint({
  method: 'GET',
  path: '/reports/breakdowns',
  summary: 'Divide the assets held on a date by category, place, condition and age, and flag some',
  access: 'readReports',
  query: z.strictObject(asOfFields),
  reply: z.object({
    asOf: z.string(),
    byCategory: z.array(share).describe('Highest book value first, as are locations and departments.'),
    byLocation: z.array(share).describe('The highest level of the tree that divides the assets.'),
    byDepartment: z.array(share),
    byCondition: z.array(share).describe('By present condition; every condition is listed.'),
    byAge: z.array(share).describe('Every band is listed.'),
    attention: z.array(share).describe('Every kind is listed. An asset can be in two.'),
  }),
});

const rollForwardLine = z.object({
  openingCost: z.string(),
  additions: z.string(),
  disposedCost: z.string(),
  closingCost: z.string(),
  openingDepreciation: z.string(),
  charge: z.string(),
  adjustments: z.string(),
  disposedDepreciation: z.string(),
  closingDepreciation: z.string(),
  openingBookValue: z.string(),
  closingBookValue: z.string(),
});

export const rollForward = endpoint({
  method: 'GET',
  path: '/reports/roll-forward',
  summary: 'Roll cost and depreciation forward over a period, by category',
  access: 'readReports',
  query: z.strictObject(periodFields),
  reply: z.object({
    from: z.string(),
    to: z.string(),
    rows: z.array(rollForwardLine.extend({ categoryId: z.string(), category: z.string() })),
    total: rollForwardLine,
  }),
});

const assetFields = {
  assetId: field.id('Asset').optional().describe('Required.'),
  by: field.oneOf('Schedule', ['year', 'month']).optional().describe('Default: by fiscal year.'),
};

const auditFields = { auditId: field.id('Audit').optional().describe('Required.') };

const FIELDS_TAKEN = { asOf: asOfFields, period: periodFields, asset: assetFields, audit: auditFields };

type AnyReportFields = typeof asOfFields & typeof periodFields & typeof assetFields & typeof auditFields;

/** Typed as one query for all kinds, so that one screen serves them; each route accepts only its own fields. */
function endpointsOf(kind: ReportKind) {
  const { title, takes } = REPORTS[kind];
  const query = z.strictObject(FIELDS_TAKEN[takes] as AnyReportFields);
  const rows = field
    .oneOf('Rows', ['page', 'print'])
    .default('page')
    .describe(`\`print\` gives every row, or none when there are more than ${LIMITS.pdfRows}.`);
  return {
    table: endpoint({
      method: 'GET',
      path: `/reports/${kind}/table`,
      summary: `${title}, as a table`,
      access: 'readReports',
      query: query.extend({ ...pageQuery, rows }),
      reply: reportTable,
    }),
    csv: endpoint({
      method: 'GET',
      path: `/reports/${kind}.csv`,
      summary: `${title}, as CSV`,
      access: 'readReports',
      query,
      download: 'text/csv',
    }),
  };
}

export const REPORT_ENDPOINTS = Object.fromEntries(
  REPORT_KINDS.map((kind) => [kind, endpointsOf(kind)]),
) as Record<ReportKind, ReturnType<typeof endpointsOf>>;

export type ReportQuery = z.output<z.ZodObject<AnyReportFields>>;

/** The part of a query that a kind of report takes. */
export const queryFor = (kind: ReportKind, query: ReportQuery): ReportQuery =>
  Object.fromEntries(Object.entries(query).filter(([name]) => name in FIELDS_TAKEN[REPORTS[kind].takes]));

export type Summary = z.output<typeof reportSummary.reply>;
export type Indicators = z.output<typeof indicators>;
export type TrendPoint = z.output<typeof trendPoint>;
export type Breakdowns = z.output<typeof reportBreakdowns.reply>;
export type Share = z.output<typeof share>;
export type RollForwardLine = z.output<typeof rollForwardLine>;
