import type { ReportQuery } from '@fam/domain/api/reports';
import { type Asset, CONDITION_LABELS, STATUS_LABELS, termsOf } from '@fam/domain/assets/asset';
import { formatReading } from '@fam/domain/assets/usage';
import { formatDay } from '@fam/domain/day';
import { formatMoney } from '@fam/domain/money';
import { Refusal } from '@fam/domain/refusal';
import { columnsFor, type RawFigure, type Report, type Value } from '@fam/domain/reports/report';
import type { CellType } from '@fam/domain/reports/table';
import { counted } from '@fam/domain/text';
import {
  fiscalYearLabel,
  fiscalYearSchedule,
  monthlySchedule,
  type SchedulePeriod,
} from '@fam/domain/value/schedule';
import { standingOn } from '@fam/domain/value/standing';
import { loadAsset } from '../../assets/load';
import type { Names } from '../../register/names';
import type { RecordsRequest } from './request';

const figures = (...entries: [label: string, type: CellType, value: Value][]): RawFigure[] =>
  entries
    .map(([label, type, value]) => ({ label, type, value }))
    .filter(({ value }) => value !== null && value !== '');

function particulars(asset: Asset, names: Names): RawFigure[] {
  const reading = asset.lastUsageReading && formatReading(asset.lastUsageReading, asset.usageUnit);
  return figures(
    ['Tag', 'text', asset.tag],
    ['Name', 'text', asset.name],
    ['Serial number', 'text', asset.serial],
    ['Category', 'text', names.category(asset.categoryId)],
    ['Location', 'text', names.location(asset.locationId)],
    ['Department', 'text', names.department(asset.departmentId)],
    ['Custodian', 'text', asset.custodian],
    ['Status', 'text', STATUS_LABELS[asset.status]],
    ['Condition', 'text', CONDITION_LABELS[asset.condition]],
    ['Last reading', 'text', reading],
    ['Supplier', 'text', asset.supplier],
    ['Invoice reference', 'text', asset.invoiceRef],
    ['Warranty end', 'date', asset.warrantyEnd],
    ['Purchase date', 'date', asset.purchaseDate],
    ['In-service date', 'date', asset.inServiceDate],
  );
}

const revisionFacts = ({ revisions }: Asset, currency: string): RawFigure[] =>
  revisions.map(({ effectiveDate, usefulLifeMonths, salvageValue, bookValue, reason }) => {
    const stated = bookValue === null ? '' : `, book value ${formatMoney(bookValue, currency)}`;
    const terms = `life ${counted(usefulLifeMonths, 'month')}, salvage ${formatMoney(salvageValue, currency)}${stated}`;
    return { label: `Revised on ${formatDay(effectiveDate)}`, type: 'text', value: `${reason}: ${terms}` };
  });

export async function assetSheet(
  { caller, names }: RecordsRequest,
  { assetId, by = 'year' }: ReportQuery,
): Promise<Report<SchedulePeriod>> {
  if (!assetId) throw new Refusal('invalid', 'Asset is required.', { field: 'assetId' });
  const { currency, today } = caller.books;
  const asset = await loadAsset(caller, assetId, 'assetId');
  const terms = termsOf(asset, currency);
  const standing = standingOn(terms, today);
  const { text, date, money } = columnsFor<SchedulePeriod>();
  return {
    heading: {
      scope: [`Asset: ${asset.tag}, ${asset.name}`],
      ...(by === 'month' && { rowNoun: { one: 'month', many: 'months' } }),
    },
    headline: () =>
      figures(
        [asset.disposalDate ? 'Book value at disposal' : 'Book value', 'money', standing.bookValue],
        ['Cost', 'money', terms.cost],
        ['Accumulated depreciation', 'money', standing.accumulatedDepreciation],
      ),
    facts: [
      ...particulars(asset, names),
      ...figures(
        ['Useful life', 'text', counted(standing.usefulLifeMonths, 'month')],
        ['Salvage value', 'money', standing.salvageValue],
        ['Fully depreciated on', 'date', asset.disposalDate ? null : standing.fullyDepreciatedOn],
        ['Disposal date', 'date', asset.disposalDate],
        ['Gain or loss', 'money', asset.gainLoss],
      ),
      ...revisionFacts(asset, currency),
      ...figures(['Notes', 'text', asset.notes]),
    ],
    batches: [
      by === 'year' ? fiscalYearSchedule(terms, caller.org.fiscalStartMonth) : monthlySchedule(terms),
    ],
    columns: [
      by === 'year'
        ? text('Fiscal year', fiscalYearLabel, { role: 'title' })
        : text('Month', ({ from }) => formatDay(from, 'MMM YYYY'), { role: 'title' }),
      date('From', ({ from }) => from, { role: 'csv' }),
      date('To', ({ to }) => to, { role: 'csv' }),
      money('Opening book value', ({ opening }) => opening, { summed: false }),
      money('Charge', ({ charge }) => charge),
      money('Adjustments', ({ adjustments }) => adjustments),
      money('Closing book value', ({ closing }) => closing, { role: 'figure', summed: false }),
    ],
  };
}
