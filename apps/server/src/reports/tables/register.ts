import { pack } from '@fam/domain/day';
import { columnsFor, countFigure, type Report, totalFigure } from '@fam/domain/reports/report';
import { select } from '../../register/selection';
import { assetColumns, assetLines } from './asset-lines';
import type { RegisterRequest } from './request';

export async function registerReport(request: RegisterRequest): Promise<Report<number>> {
  const { register, scope, period } = request;
  const { rows } = register;
  const costs = rows.assets.of.cost;
  const day = pack(period.to);
  const { money } = columnsFor<number>();
  const cost = money('Cost', (row) => costs[row]!);
  const depreciation = money('Accumulated depreciation', (row) => costs[row]! - rows.valueOn(row, day));
  const bookValue = money('Book value', (row) => rows.valueOn(row, day), { role: 'figure' });
  return {
    ...assetLines(request, await select(register, { ...scope, asOf: period.to }), 'tag'),
    columns: [...assetColumns(request, period.to), cost, depreciation, bookValue],
    headline: (totals) => [
      ...[bookValue, cost, depreciation].map((column) => totalFigure(totals, column)),
      countFigure('Assets', totals.rowCount),
    ],
  };
}
