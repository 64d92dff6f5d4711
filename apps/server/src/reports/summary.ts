import type { QueryOf } from '@fam/domain/api/endpoint';
import type { Indicators, reportSummary, Summary, TrendPoint } from '@fam/domain/api/reports';
import { addDays, addMonths, type Day, monthEnd, monthStart } from '@fam/domain/day';
import { LIMITS } from '@fam/domain/limits';
import { toDecimal } from '@fam/domain/money';
import type { Balance } from '@fam/domain/reports/balances';
import { monthsOf, monthsSpanned, type Period, yearBefore } from '@fam/domain/reports/periods';
import { openRegister } from '../register/open-register';
import { isScoped } from '../register/selection';
import type { Scope } from '../scope';
import { firstPurchaseDate, ledgerBalances } from './ledger-balances';
import { scannedBalances } from './scanned-balances';
import { scopedWork, wholeWork, workIndicators } from './work-indicators';

const PROJECTED_MONTHS = 12;

function trendPoint(date: Day, balance: Balance, currency: string): TrendPoint {
  const money = (amount: bigint) => toDecimal(amount, currency);
  return {
    date,
    bookValue: money(balance.closingBookValue),
    cost: money(balance.closingCost),
    additions: money(balance.additions),
    charge: money(balance.charge),
    adjustments: money(balance.adjustments),
    disposals: money(balance.disposedCost - balance.disposedDepreciation),
  };
}

function monthsSince(first: Day | null, asOf: Day): number {
  const months = first === null ? 1 : monthsSpanned({ from: first, to: asOf });
  return Math.max(1, Math.min(months, LIMITS.trendMonths));
}

export async function summary(
  caller: Scope,
  { asOf = caller.books.today, months, ...scope }: QueryOf<typeof reportSummary>,
): Promise<Summary> {
  const { currency, today } = caller.books;
  const register = isScoped(scope) ? await openRegister(caller, scope) : null;
  const balancesOver = (...runs: Period[][]) =>
    register
      ? Promise.all(runs.map((run) => scannedBalances(register, scope, run)))
      : ledgerBalances(caller, runs);

  const first = await firstPurchaseDate(caller);
  const length = months === 'all' ? monthsSince(first, asOf) : months;
  const past = monthsOf({ from: addMonths(monthStart(asOf), 1 - length), to: asOf });
  const ahead = monthsOf({
    from: monthStart(addDays(asOf, 1)),
    to: monthEnd(addMonths(asOf, PROJECTED_MONTHS)),
  });
  const earlier = yearBefore(asOf);
  const workOn = async (day: Day) =>
    workIndicators(
      await (register ? scopedWork(caller, register, scope, day) : wholeWork(caller, day)),
      currency,
    );
  const [[balances = [], balancesAhead = [], [earlierBalance] = []], work, earlierWork] = await Promise.all([
    balancesOver(past, ahead, [{ from: earlier, to: earlier }]),
    workOn(asOf),
    workOn(earlier),
  ]);

  const held = (day: Day, balance: Balance): Omit<Indicators, keyof typeof work> => ({
    asOf: day,
    assetCount: balance.assetCount,
    totalCost: toDecimal(balance.closingCost, currency),
    totalBookValue: toDecimal(balance.closingBookValue, currency),
  });
  const points = (periods: Period[], found: Balance[]) =>
    periods.map(({ to }, at) => trendPoint(to, found[at]!, currency));
  return {
    ...held(asOf, balances[length - 1]!),
    ...work,
    projected: asOf > today,
    firstPurchaseDate: first,
    yearEarlier: { ...held(earlier, earlierBalance!), ...earlierWork },
    trend: points(past, balances),
    projection: points(ahead, balancesAhead),
  };
}
