export const REPORT_KINDS = [
  'register',
  'roll-forward',
  'depreciation',
  'additions',
  'disposals',
  'transfers',
  'asset-sheet',
  'overdue-tasks',
  'maintenance-cost',
  'found-rate',
  'audit',
] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export interface ReportDefinition {
  title: string;
  description: string;
  /** An as-of date and a scope, a period and a scope, one asset or one audit. */
  takes: 'asOf' | 'period' | 'asset' | 'audit';
  /** In the list of reports; the others open from an indicator or a record. */
  listed: boolean;
  /** What one row is, and several. */
  rowNoun: { one: string; many: string };
  /** What the subtotals are of. A `Category` subtotal's key is the category's id. */
  groupedBy?: string;
  /** Its figures go on changing after today, as depreciation does. */
  projects?: boolean;
}

const noun = (one: string, many = `${one}s`) => ({ one, many });

export const REPORTS: Record<ReportKind, ReportDefinition> = {
  register: {
    title: 'Asset register',
    description: 'Cost, depreciation and book value of each asset on a date',
    takes: 'asOf',
    listed: true,
    rowNoun: noun('asset'),
    groupedBy: 'Category',
  },
  'roll-forward': {
    title: 'Roll-forward',
    description: 'From opening to closing balances, by category',
    takes: 'period',
    listed: true,
    rowNoun: noun('category', 'categories'),
    projects: true,
  },
  depreciation: {
    title: 'Depreciation',
    description: 'The charge by month and category, past or projected',
    takes: 'period',
    listed: true,
    rowNoun: noun('line'),
    groupedBy: 'Month',
    projects: true,
  },
  additions: {
    title: 'Additions',
    description: 'Assets bought in a period',
    takes: 'period',
    listed: true,
    rowNoun: noun('asset'),
    groupedBy: 'Category',
  },
  disposals: {
    title: 'Disposals',
    description: 'Assets disposed of, with proceeds and gain or loss',
    takes: 'period',
    listed: true,
    rowNoun: noun('disposal'),
  },
  transfers: {
    title: 'Transfers',
    description: 'Moves between locations and departments',
    takes: 'period',
    listed: true,
    rowNoun: noun('transfer'),
  },
  'asset-sheet': {
    title: 'Asset record sheet',
    description: "One asset's particulars and depreciation schedule",
    takes: 'asset',
    listed: false,
    rowNoun: noun('fiscal year'),
  },
  'overdue-tasks': {
    title: 'Overdue tasks',
    description: 'Tasks past their due date and still open on a date',
    takes: 'asOf',
    listed: false,
    rowNoun: noun('task'),
  },
  'maintenance-cost': {
    title: 'Maintenance cost',
    description: 'Maintenance and service completed in the 12 months to a date',
    takes: 'asOf',
    listed: false,
    rowNoun: noun('task'),
  },
  'found-rate': {
    title: 'Audits',
    description: 'Audits closed in the 12 months to a date, each with its report',
    takes: 'asOf',
    listed: true,
    rowNoun: noun('audit'),
  },
  audit: {
    title: 'Audit report',
    description: 'What one audit found and missed',
    takes: 'audit',
    listed: false,
    rowNoun: noun('line'),
    groupedBy: 'Result',
  },
};
