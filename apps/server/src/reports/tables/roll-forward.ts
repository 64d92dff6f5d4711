import {
  type Balance,
  BALANCE_AMOUNTS,
  BALANCE_LABELS,
  type BalanceAmount,
} from '@fam/domain/reports/balances';
import { columnsFor, type Report, totalFigure } from '@fam/domain/reports/report';
import { balancesByCategory } from '../scanned-balances';
import type { RegisterRequest } from './request';

interface Line {
  categoryId: string;
  category: string;
  balance: Balance;
}

/** The categories that held or moved anything in the period, by name. */
export async function rollForwardLines({ register, names, scope, period }: RegisterRequest): Promise<Line[]> {
  const balances = await balancesByCategory(register, scope, [period]);
  return names
    .categoriesInOrder(balances.keys())
    .map((id) => ({ categoryId: id, category: names.category(id), balance: balances.get(id)![0]! }))
    .filter(({ balance }) => Object.values(balance).some(Boolean));
}

const sectionOf = (position: number) =>
  position < 4 ? 'Cost' : position < 9 ? 'Depreciation' : 'Book value';

const HEADLINE: BalanceAmount[] = ['closingBookValue', 'openingBookValue', 'additions', 'charge'];

export async function rollForwardReport(request: RegisterRequest): Promise<Report<Line>> {
  const { text, money } = columnsFor<Line>();
  const amounts = BALANCE_AMOUNTS.map((amount, position) =>
    money(BALANCE_LABELS[amount], (line) => line.balance[amount], {
      section: sectionOf(position),
      role: amount === 'closingBookValue' ? 'figure' : undefined,
    }),
  );
  return {
    batches: [await rollForwardLines(request)],
    columns: [text('Category', (line) => line.category, { role: 'title' }), ...amounts],
    headline: (totals) =>
      HEADLINE.map((name) => totalFigure(totals, amounts[BALANCE_AMOUNTS.indexOf(name)]!)),
  };
}
