import { MOVEMENT_KINDS } from '../value/movements';

/**
 * Besides its own movements, a period takes over balances: the first from all earlier days, and
 * any of them from assets that were transferred into its scope, or out of it.
 */
const FLOW_KINDS = [...MOVEMENT_KINDS, 'carriedCount', 'carriedCost', 'carriedDepreciation'] as const;

export type FlowKind = (typeof FLOW_KINDS)[number];
export type Flows<T = bigint> = Record<FlowKind, T>;

export const flowsFrom = <T>(valueOf: (kind: FlowKind) => T) =>
  Object.fromEntries(FLOW_KINDS.map((kind) => [kind, valueOf(kind)])) as Flows<T>;

/** The amounts of a roll-forward, in its order. */
export const BALANCE_LABELS = {
  openingCost: 'Opening cost',
  additions: 'Additions',
  disposedCost: 'Disposed cost',
  closingCost: 'Closing cost',
  openingDepreciation: 'Opening depreciation',
  charge: 'Charge',
  adjustments: 'Adjustments',
  disposedDepreciation: 'Disposed depreciation',
  closingDepreciation: 'Closing depreciation',
  openingBookValue: 'Opening book value',
  closingBookValue: 'Closing book value',
} as const;

export type BalanceAmount = keyof typeof BALANCE_LABELS;
export const BALANCE_AMOUNTS = Object.keys(BALANCE_LABELS) as BalanceAmount[];

/** One period rolled forward. `assetCount` is at its close. */
export type Balance = Record<BalanceAmount, bigint> & { assetCount: number };

/** Rolls consecutive periods forward, each opening with the close of the one before. */
export function balancesOf(periods: readonly Flows[]): Balance[] {
  let [count, closingCost, closingDepreciation] = [0n, 0n, 0n];
  return periods.map((flows) => {
    const { additions, disposedCost, charge, adjustments, disposedDepreciation } = flows;
    const openingCost = closingCost + flows.carriedCost;
    const openingDepreciation = closingDepreciation + flows.carriedDepreciation;
    count += flows.carriedCount + flows.assetCount;
    closingCost = openingCost + additions - disposedCost;
    closingDepreciation = openingDepreciation + charge + adjustments - disposedDepreciation;
    return {
      ...{ openingCost, additions, disposedCost, closingCost },
      ...{ openingDepreciation, charge, adjustments, disposedDepreciation, closingDepreciation },
      openingBookValue: openingCost - openingDepreciation,
      closingBookValue: closingCost - closingDepreciation,
      assetCount: Number(count),
    };
  });
}
