import * as api from '@fam/domain/api/register';
import { toDecimal } from '@fam/domain/money';
import { readRoute, type Route } from '../http/route';
import { listAssets } from './list-assets';
import { loadTree } from './names';
import { keepIndexes, openRegister } from './open-register';
import { filterTotals, locationTallies } from './totals';

export const registerRoutes: Route[] = [
  keepIndexes,

  readRoute(api.listAssets, (scope, { query }) => listAssets(scope, query)),

  readRoute(api.assetTotals, async (scope, { query }) => {
    const { count, held } = await filterTotals(await openRegister(scope, query), query);
    const { totalCost, totalBookValue } = held.figuresIn(scope.books.currency);
    return { count, heldCount: held.assetCount, totalCost, totalBookValue };
  }),

  readRoute(api.locationTotals, async (scope) => {
    const tallies = await locationTallies(await openRegister(scope), await loadTree(scope));
    return {
      items: [...tallies].map(([locationId, { assetCount, bookValue }]) => ({
        locationId,
        assetCount,
        bookValue: toDecimal(bookValue, scope.books.currency),
      })),
    };
  }),
];
