import * as api from '@fam/domain/api/reports';
import { toDecimal } from '@fam/domain/money';
import { BALANCE_AMOUNTS, type BalanceAmount } from '@fam/domain/reports/balances';
import { readRoute, type Route } from '../http/route';
import { breakdowns } from './breakdowns';
import { summary } from './summary';
import { tableRoutes } from './table-routes';
import { registerRequest } from './tables/request';
import { rollForwardLines } from './tables/roll-forward';

export const reportRoutes: Route[] = [
  readRoute(api.reportSummary, (caller, { query }) => summary(caller, query)),

  readRoute(api.reportBreakdowns, async (caller, { query }) =>
    breakdowns(await registerRequest(caller, query), caller.books.currency),
  ),

  readRoute(api.rollForward, async (caller, { query }) => {
    const request = await registerRequest(caller, query);
    const lines = await rollForwardLines(request);
    const amounts = (of: (amount: BalanceAmount) => bigint) =>
      Object.fromEntries(
        BALANCE_AMOUNTS.map((amount) => [amount, toDecimal(of(amount), caller.books.currency)]),
      ) as api.RollForwardLine;
    return {
      ...request.period,
      rows: lines.map(({ balance, ...category }) => ({
        ...category,
        ...amounts((amount) => balance[amount]),
      })),
      total: amounts((amount) => lines.reduce((sum, { balance }) => sum + balance[amount], 0n)),
    };
  }),

  ...tableRoutes,
];
