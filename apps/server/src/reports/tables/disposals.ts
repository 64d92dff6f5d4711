import { METHOD_LABELS } from '@fam/domain/disposals/disposal';
import { columnsFor, countFigure, type Report, totalFigure } from '@fam/domain/reports/report';
import type { Tables } from '../../db/database';
import { BATCH, inBatches, pastPair } from '../../db/batches';
import { approvalColumns, identityColumns, recordLines, type WithAsset } from './record-lines';
import type { RecordsRequest } from './request';

type Line = WithAsset<Tables['disposals']>;

/** Its cost and accumulated depreciation are the roll-forward's disposed cost and disposed depreciation. */
export async function disposalsReport(request: RecordsRequest): Promise<Report<Line>> {
  const { caller, names, period } = request;
  const disposals = inBatches<Tables['disposals']>((last) =>
    caller.db
      .selectFrom('disposals')
      .selectAll()
      .where('orgId', '=', caller.org.id)
      .where('status', '=', 'approved')
      .where(pastPair('date', last?.date ?? period.from, last?.id))
      .where('date', '<=', period.to)
      .orderBy('date')
      .orderBy('id')
      .limit(BATCH)
      .execute(),
  );
  const { text, date, money } = columnsFor<Line>();
  const bookValue = money('Book value', (line) => line.bookValueAtDisposal);
  const proceeds = money('Proceeds', (line) => line.recoveredAmount);
  const gainLoss = money('Gain or loss', (line) => line.gainLoss, { role: 'figure' });
  return {
    ...recordLines(request, disposals, 'read'),
    columns: [
      ...identityColumns(request),
      text('Location', ({ asset }) => names.location(asset.locationId), { role: 'csv' }),
      text('Department', ({ asset }) => names.department(asset.departmentId), { role: 'csv' }),
      date('Purchase date', ({ asset }) => asset.purchaseDate, { role: 'csv' }),
      date('Disposal date', (line) => line.date),
      text('Method', (line) => METHOD_LABELS[line.method]),
      text('Buyer or recycler', (line) => line.counterparty, { role: 'csv' }),
      text('Compliance reference', (line) => line.complianceRef),
      money('Cost', ({ asset }) => asset.cost),
      money('Accumulated depreciation', (line) => line.asset.cost - line.bookValueAtDisposal),
      bookValue,
      proceeds,
      gainLoss,
      ...(await approvalColumns(request)),
      text('Notes', (line) => line.notes, { role: 'csv' }),
    ],
    headline: (totals) => [
      totalFigure(totals, gainLoss, totals.sumOf(gainLoss) < 0n ? 'Net loss' : 'Net gain'),
      totalFigure(totals, proceeds),
      totalFigure(totals, bookValue, 'Book value disposed of'),
      countFigure('Disposals', totals.rowCount),
    ],
  };
}
