import type { Scope } from '@fam/domain/api/register';
import { pack, type PackedDay } from '@fam/domain/day';
import { Sum } from '@fam/domain/money';
import { type Balance, balancesOf, type Flows, flowsFrom } from '@fam/domain/reports/balances';
import { type Period, periodEnds } from '@fam/domain/reports/periods';
import type { AssetRows } from '../register/memory/asset-rows';
import { allowedPlaces, eachMarked, type Register, select, selectPlaced } from '../register/selection';
import { type AllowedPlaces, markOfPlace } from '../register/sieves';

const isAllowed = ({ places }: AssetRows, allowed: AllowedPlaces, place: number) =>
  markOfPlace(allowed, places.of.location[place]!, places.of.department[place]!) === 1;

/**
 * Adds one asset's flows to consecutive periods, where period `n` runs from after `ends[n]` through
 * `ends[n + 1]`. The asset counts in a period when its place on the period's last day is among `places`.
 */
function addFlows(
  rows: AssetRows,
  row: number,
  ends: readonly PackedDay[],
  places: AllowedPlaces | null,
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
    const inScope = !places || isAllowed(rows, places, rows.placeOn(row, end));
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

/** A scope's balances over consecutive periods. Each period has the assets that lay in the scope on its own last day. */
export async function scannedBalances(register: Register, scope: Scope, periods: readonly Period[]) {
  const { rows } = register;
  const ends = periodEnds(periods).map(pack);
  const flows = emptyFlows(periods);
  const places = allowedPlaces(register, scope);
  await eachMarked(await select(register, { categoryId: scope.categoryId }), (row) => {
    // Most assets stay put, and one look at their place settles every period.
    const place = rows.placeOn(row, ends[1]!);
    const moves = places !== null && rows.places.of.until[place]! <= ends[periods.length]!;
    if (moves) addFlows(rows, row, ends, places, flows);
    else if (!places || isAllowed(rows, places, place)) addFlows(rows, row, ends, null, flows);
  });
  return rolled(flows);
}

/**
 * Balances by category id. All periods have the same assets, those in the scope on the very last day,
 * so that the months of a year add up to the year.
 */
export async function balancesByCategory(register: Register, scope: Scope, periods: readonly Period[]) {
  const { rows } = register;
  const { category } = rows.assets.of;
  const ends = periodEnds(periods).map(pack);
  const flows: Flows<Sum>[][] = [];
  await eachMarked(await selectPlaced(register, scope, periods.at(-1)!.to), (row) =>
    addFlows(rows, row, ends, null, (flows[category[row]!] ??= emptyFlows(periods))),
  );
  const balances = new Map<string, Balance[]>();
  flows.forEach((ofCategory, code) => balances.set(rows.categories.ids[code]!, rolled(ofCategory)));
  return balances;
}
