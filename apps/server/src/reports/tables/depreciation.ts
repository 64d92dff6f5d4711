import { formatDay } from '@fam/domain/day';
import { LIMITS } from '@fam/domain/limits';
import { Refusal } from '@fam/domain/refusal';
import type { Balance } from '@fam/domain/reports/balances';
import { monthsOf, monthsSpanned, type Period } from '@fam/domain/reports/periods';
import { columnsFor, countFigure, type Report, totalFigure } from '@fam/domain/reports/report';
import { balancesByCategory } from '../scanned-balances';
import type { RegisterRequest } from './request';

interface Line {
  month: Period;
  category: string;
  balance: Balance;
}

export async function depreciationReport({
  register,
  names,
  scope,
  period,
}: RegisterRequest): Promise<Report<Line>> {
  if (monthsSpanned(period) > LIMITS.trendMonths)
    throw new Refusal('invalid', `This report covers at most ${LIMITS.trendMonths} months.`, {
      field: 'from',
    });
  const months = monthsOf(period);
  const balances = await balancesByCategory(register, scope, months);
  const categoryIds = names.categoriesInOrder(balances.keys());
  const { text, date, money } = columnsFor<Line>();
  const charge = money('Charge', ({ balance }) => balance.charge, { role: 'figure' });
  const adjustments = money('Adjustments', ({ balance }) => balance.adjustments);
  return {
    batches: months.map((month, at) =>
      categoryIds
        .map((id) => ({ month, category: names.category(id), balance: balances.get(id)![at]! }))
        .filter(({ balance }) => balance.charge !== 0n || balance.adjustments !== 0n),
    ),
    columns: [
      date('From', ({ month }) => month.from, { role: 'csv' }),
      date('To', ({ month }) => month.to, { role: 'csv' }),
      text('Category', (line) => line.category, { role: 'title' }),
      adjustments,
      charge,
    ],
    groups: { keyOf: ({ month }) => month.to, labelOf: (end) => formatDay(end, 'MMMM YYYY') },
    headline: (totals) => [
      totalFigure(totals, charge, 'Depreciation charge'),
      totalFigure(totals, adjustments),
      countFigure('Months', months.length),
    ],
  };
}
