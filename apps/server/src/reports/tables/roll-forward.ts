import {
  type Balance,
  BALANCE_AMOUNTS,
  BALANCE_LABELS,
  type BalanceAmount,
} from '@fam/domain/reports/balances';
import { columnsFor, type Report } from '@fam/domain/reports/report';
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
    // The opening and the movements after it add up to the closing, so a reader can check it at a glance.
    headline: (totals) => {
      const sum = (name: BalanceAmount) => totals.sumOf(amounts[BALANCE_AMOUNTS.indexOf(name)]!);
      return Object.entries({
        [BALANCE_LABELS.closingBookValue]: sum('closingBookValue'),
        [BALANCE_LABELS.openingBookValue]: sum('openingBookValue'),
        Additions: sum('additions'),
        Charge: -sum('charge'),
        ...(sum('adjustments') !== 0n && { Adjustments: -sum('adjustments') }),
        Disposals: sum('disposedDepreciation') - sum('disposedCost'),
      }).map(([label, value]) => ({ label, type: 'money', value }));
    },
  };
}
