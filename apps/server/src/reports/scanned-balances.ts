import type { Scope } from '@fam/domain/api/register';
import { addDays, pack, type PackedDay } from '@fam/domain/day';
import { Sum } from '@fam/domain/money';
import { type Balance, balancesOf, type Flows, flowsFrom } from '@fam/domain/reports/balances';
import type { Period } from '@fam/domain/reports/periods';
import type { AssetRows } from '../register/memory/asset-rows';
import { eachMarked, placeTest, type Register, select } from '../register/selection';

/**
 * Adds one asset's flows to consecutive periods, where period `n` runs from after `ends[n]` through
 * `ends[n + 1]`. The asset counts in a period when its place on the period's last day passes `inPlace`.
 */
function addFlows(
  rows: AssetRows,
  row: number,
  ends: readonly PackedDay[],
  inPlace: ((place: number) => boolean) | null,
  periods: readonly Flows<Sum>[],
): void {
  const cost = rows.assets.of.cost[row]!;
  const purchased = rows.assets.of.purchased[row]!;
  const disposed = rows.assets.of.disposed[row]!;
  if (disposed <= ends[0]!) return;
  const settled = rows.settledOn(row);
  let value = purchased <= ends[0]! ? rows.valueOn(row, ends[0]!) : cost;
  let wasInScope = false;

  for (let at = 0; at < periods.length; at++) {
    const after = ends[at]!;
    const end = ends[at + 1]!;
    if (end < purchased) continue;
    const flows = periods[at]!;
    const inScope = !inPlace || inPlace(rows.placeOn(row, end));
    if (inScope !== wasInScope && purchased <= after) {
      const sign = inScope ? 1 : -1;
      flows.carriedCount.add(sign);
      flows.carriedCost.add(sign * cost);
      flows.carriedDepreciation.add(sign * (cost - value));
    }
    wasInScope = inScope;

    const last = Math.min(end, disposed);
    const closing = rows.valueOn(row, last);
    if (inScope) {
      const adjustments = rows.adjustmentsBetween(row, after, last);
      if (adjustments !== 0) flows.adjustments.add(adjustments);
      flows.charge.add(value - closing - adjustments);
      if (purchased > after) {
        flows.assetCount.add(1);
        flows.additions.add(cost);
      }
      if (disposed <= end) {
        flows.assetCount.add(-1);
        flows.disposedCost.add(cost);
        flows.disposedDepreciation.add(cost - closing);
      }
    }
    if (settled <= end) return;
    value = closing;
  }
}

const emptyFlows = (periods: readonly Period[]) => periods.map(() => flowsFrom(() => new Sum()));

const rolled = (periods: readonly Flows<Sum>[]) =>
  balancesOf(periods.map((sums) => flowsFrom((kind) => sums[kind].total)));

async function scan(
  register: Register,
  scope: Scope,
  periods: readonly Period[],
  flowsOf: (row: number) => readonly Flows<Sum>[],
): Promise<void> {
  const { rows } = register;
  const ends = [addDays(periods[0]!.from, -1), ...periods.map(({ to }) => to)].map(pack);
  const inPlace = placeTest(register, scope);
  await eachMarked(await select(register, { categoryId: scope.categoryId }), (row) => {
    // Most assets stay put, and one look at their place settles every period.
    const place = rows.placeOn(row, ends[1]!);
    const moves = inPlace !== null && rows.places.of.until[place]! <= ends[periods.length]!;
    if (moves) addFlows(rows, row, ends, inPlace, flowsOf(row));
    else if (!inPlace || inPlace(place)) addFlows(rows, row, ends, null, flowsOf(row));
  });
}

/** The balances of a scope over consecutive periods, from its assets. */
export async function scannedBalances(register: Register, scope: Scope, periods: readonly Period[]) {
  const flows = emptyFlows(periods);
  await scan(register, scope, periods, () => flows);
  return rolled(flows);
}

/** The same for each category that has an asset in the scope, by the category's id. */
export async function balancesByCategory(register: Register, scope: Scope, periods: readonly Period[]) {
  const { categories, assets } = register.rows;
  const flows: Flows<Sum>[][] = [];
  await scan(register, scope, periods, (row) => (flows[assets.of.category[row]!] ??= emptyFlows(periods)));
  const balances = new Map<string, Balance[]>();
  flows.forEach((ofCategory, code) => balances.set(categories.ids[code]!, rolled(ofCategory)));
  return balances;
}
