import { CONDITION_LABELS, STATUS_LABELS } from '../assets/asset';
import { formatReading } from '../assets/usage';
import { RESULT_LABELS } from '../audits/records';
import { formatDay, isDay } from '../day';
import { METHOD_LABELS } from '../disposals/disposal';
import { amountFault, canonical, formatMoney, groupDigits } from '../money';
import { monthName } from '../people/months';
import { ROLE_LABELS } from '../roles';
import { counted } from '../text';
import type { ActivityEvent, EventValues } from './events';

/** One value of an event. With no `before` it is a plain fact. */
export interface Change {
  label: string;
  before: string | null;
  after: string;
}

type Format = (value: string, context: { currency: string; values: EventValues }) => string;

// An unsent change holds an amount as it was typed, which may not be a valid one.
const money: Format = (amount, { currency }) =>
  formatMoney(amountFault(amount, currency) ? amount : canonical(amount, currency), currency);
const day: Format = (value) => (isDay(value) ? formatDay(value) : value);
const count: Format = (value) => groupDigits(value);
const months: Format = (value) => counted(Number(value), 'month');
const days: Format = (value) => counted(Number(value), 'day');
const meter: Format = (value, { values }) => formatReading(value, String(values.unit ?? 'none'));
const month: Format = (value) => monthName(Number(value));
const labelled =
  (labels: Record<string, string>): Format =>
  (value) =>
    labels[value] ?? value;

/** The values worth showing, in the order shown. Ids and bookkeeping are not among them. */
const FIELDS: Record<string, [label: string, format?: Format]> = {
  tag: ['Tag'],
  name: ['Name'],
  title: ['Title'],
  description: ['Description'],
  audit: ['Audit'],
  result: ['Result', labelled(RESULT_LABELS)],
  role: ['Role', labelled(ROLE_LABELS)],
  method: ['Method', labelled(METHOD_LABELS)],
  reading: ['Reading', meter],
  cost: ['Cost', money],
  category: ['Category'],
  location: ['Location'],
  locations: ['Locations'],
  parent: ['Inside'],
  department: ['Department'],
  provider: ['Provider'],
  assignee: ['Assigned to'],
  condition: ['Condition', labelled(CONDITION_LABELS)],
  conditionAfter: ['Condition', labelled(CONDITION_LABELS)],
  status: ['Status', labelled(STATUS_LABELS)],
  date: ['Date', day],
  purchaseDate: ['Purchase date', day],
  inServiceDate: ['In-service date', day],
  effectiveDate: ['Effective', day],
  scheduledDate: ['Scheduled for', day],
  completedOn: ['Completed', day],
  nextDue: ['Next due', day],
  bookValue: ['Book value', money],
  salvageValue: ['Salvage value', money],
  usefulLifeMonths: ['Useful life', months],
  openingDate: ['Opening balance date', day],
  openingBookValue: ['Opening book value', money],
  remainingLifeMonths: ['Remaining life', months],
  defaultLifeMonths: ['Default life', months],
  recoveredAmount: ['Recovered', money],
  bookValueAtDisposal: ['Book value', money],
  gainLoss: ['Gain or loss', money],
  estCost: ['Estimated cost', money],
  actualCost: ['Actual cost', money],
  intervalDays: ['Every', days],
  intervalUsage: ['Usage interval', meter],
  leadDays: ['Alert ahead', days],
  counterparty: ['Buyer or recycler'],
  complianceRef: ['Compliance reference'],
  serial: ['Serial number'],
  supplier: ['Supplier'],
  invoiceRef: ['Invoice'],
  warrantyEnd: ['Warranty ends', day],
  custodian: ['Custodian'],
  usageUnit: ['Usage unit', labelled({ none: 'None' })],
  contact: ['Contact'],
  services: ['Services'],
  archived: ['Archived', labelled({ true: 'Yes', false: 'No' })],
  currency: ['Currency'],
  fiscalStartMonth: ['Fiscal year starts', month],
  timeZone: ['Time zone'],
  closedThrough: ['Closed through', day],
  expected: ['Expected', count],
  found: ['Found', count],
  missing: ['Missing', count],
  unexpected: ['Unexpected', count],
  created: ['Created', count],
  skipped: ['Skipped', count],
  totalCost: ['Total cost', money],
  reason: ['Reason'],
  note: ['Note'],
  notes: ['Notes'],
};

const NONE = 'None';

export const fieldLabel = (key: string): string | undefined => FIELDS[key]?.[0];

/** One of a record's values in words; null when it is absent or blank. */
export function fieldText(key: string, values: EventValues, currency: string): string | null {
  const text = [values[key] ?? []].flat().join(', ');
  return text === '' ? null : (FIELDS[key]?.[1]?.(text, { currency, values }) ?? text);
}

export function changesOf(
  { subject, before, after }: Pick<ActivityEvent, 'subject' | 'before' | 'after'>,
  currency: string,
): Change[] {
  return Object.entries(FIELDS).flatMap(([key, [label]]): Change[] => {
    const [was, is] = [before, after].map(
      (values) => values && fieldText(key, { unit: after?.unit, ...values }, currency),
    );
    const changed = before && after && key in before && key in after && was !== is;
    if (changed) return [{ label, before: was ?? NONE, after: is ?? NONE }];
    const fact = is ?? was;
    const saysNothing =
      !fact ||
      (fact === subject && (key === 'tag' || key === 'name')) ||
      key === 'archived' ||
      key === 'status';
    return saysNothing ? [] : [{ label, before: null, after: fact }];
  });
}
