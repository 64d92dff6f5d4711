import { columnsFor, countFigure, type Report } from '@fam/domain/reports/report';
import { bookValueOn } from '@fam/domain/value/book-value';
import { termsOfRow } from '../../assets/rows';
import type { Tables } from '../../db/database';
import { BATCH, inBatches, pastPair } from '../../db/batches';
import { approvalColumns, identityColumns, recordLines, type WithAsset } from './record-lines';
import type { RecordsRequest } from './request';

type Line = WithAsset<Tables['transfers']>;

/** Only an approved transfer has a `movedOn`. */
export async function transfersReport(request: RecordsRequest): Promise<Report<Line>> {
  const { caller, names, period } = request;
  const transfers = inBatches<Tables['transfers']>((last) =>
    caller.db
      .selectFrom('transfers')
      .selectAll()
      .where('orgId', '=', caller.org.id)
      .where(pastPair('movedOn', last?.movedOn ?? period.from, last?.id))
      .where('movedOn', '<=', period.to)
      .orderBy('movedOn')
      .orderBy('id')
      .limit(BATCH)
      .execute(),
  );
  const { text, date, money } = columnsFor<Line>();
  return {
    ...recordLines(request, transfers),
    columns: [
      ...identityColumns(request),
      date('Date', (line) => line.movedOn, { role: 'figure' }),
      text('From location', (line) => names.location(line.fromLocationId)),
      text('To location', (line) => names.location(line.toLocationId)),
      text('From department', (line) => names.department(line.fromDeptId)),
      text('To department', (line) => names.department(line.toDeptId)),
      text('Reason', (line) => line.reason),
      // An asset can move twice, so its cost and value make no total.
      money('Cost', ({ asset }) => asset.cost, { role: 'csv', summed: false }),
      money(
        'Book value',
        ({ asset, movedOn }) => bookValueOn(termsOfRow(asset, caller.books.currency), movedOn!),
        { role: 'csv', summed: false },
      ),
      ...(await approvalColumns(request)),
    ],
    headline: ({ rowCount }) => [countFigure('Transfers', rowCount)],
  };
}
