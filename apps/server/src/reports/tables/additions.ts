import { columnsFor, countFigure, type Report, totalFigure } from '@fam/domain/reports/report';
import { selectAdditions } from '../../register/selection';
import { assetColumns, assetLines } from './asset-lines';
import type { RegisterRequest } from './request';

export async function additionsReport(request: RegisterRequest): Promise<Report<number>> {
  const { register, scope, period } = request;
  const costs = register.rows.assets.of.cost;
  const cost = columnsFor<number>().money('Cost', (row) => costs[row]!, { role: 'figure' });
  return {
    ...assetLines(request, await selectAdditions(register, scope, period), 'purchaseDate'),
    columns: [...assetColumns(request, period.to), cost],
    headline: (totals) => [totalFigure(totals, cost, 'Additions'), countFigure('Assets', totals.rowCount)],
  };
}
