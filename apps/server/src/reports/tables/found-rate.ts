import { foundRateOf } from '@fam/domain/audits/records';
import { twelveMonthsEnding } from '@fam/domain/reports/periods';
import { columnsFor, countFigure, type Report, totalFigure } from '@fam/domain/reports/report';
import { isScoped } from '../../register/selection';
import { type ClosedAudit, closedAudits, countedAssets } from '../work-records';
import type { RecordsRequest } from './request';

/** In a scope, each audit counts only its lines on assets there, and one with none is left out. */
async function* auditsInScope({ caller, within }: RecordsRequest, audits: ClosedAudit[]) {
  for (const audit of audits) {
    const counts = { found: 0, missing: 0 };
    for await (const batch of countedAssets(caller, audit.id))
      for (const { result } of within(batch)) counts[result]++;
    if (counts.found + counts.missing > 0) yield [{ ...audit, ...counts }];
  }
}

export async function foundRateReport(request: RecordsRequest): Promise<Report<ClosedAudit>> {
  const period = twelveMonthsEnding(request.period.to);
  const audits = await closedAudits(request.caller, period);
  const { text, date, count, percent } = columnsFor<ClosedAudit>();
  const found = count('Found', (audit) => audit.found, { summed: true });
  const missing = count('Missing', (audit) => audit.missing, { summed: true });
  return {
    heading: { period },
    batches: isScoped(request.scope) ? auditsInScope(request, audits) : [audits],
    linkOf: ({ id }) => ({ to: 'audit', id }),
    columns: [
      text('Audit', (audit) => audit.name, { role: 'title' }),
      date('Closed', (audit) => audit.closedOn, { role: 'subtitle' }),
      percent('Found-rate', foundRateOf, { role: 'figure' }),
      found,
      missing,
    ],
    headline: (totals) => [
      {
        label: 'Found-rate',
        type: 'percent',
        value: foundRateOf({ found: Number(totals.sumOf(found)), missing: Number(totals.sumOf(missing)) }),
      },
      totalFigure(totals, found),
      totalFigure(totals, missing),
      countFigure('Audits', totals.rowCount),
    ],
  };
}
