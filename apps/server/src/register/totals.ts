import type { AssetFilter } from '@fam/domain/api/register';
import { pack } from '@fam/domain/day';
import type { AssetRows } from './memory/asset-rows';
import type { Tree } from './names';
import { eachMarked, type Register, select } from './selection';
import { tallies, Tally } from './tally';

/** How many assets match, and a tally of those among them that are held on the filter's day. */
export async function filterTotals(register: Register, filter: AssetFilter) {
  const { rows } = register;
  const { cost } = rows.assets.of;
  const day = pack(filter.asOf ?? register.today);
  const held = new Tally();
  let count = 0;
  await eachMarked(await select(register, filter), (row) => {
    count++;
    if (rows.isHeld(row, day)) held.add(cost[row]!, rows.valueOn(row, day));
  });
  return { count, held };
}

/** From a tally for each location's code, one for each location with its descendants. */
export function subtreeTallies(rows: AssetRows, tree: Tree, direct: readonly Tally[]) {
  const within = new Map<string, Tally>();
  const gather = ({ id }: { id: string }): Tally => {
    const tally = Tally.of([direct[rows.locations.find(id)], ...tree.childrenOf(id).map(gather)]);
    within.set(id, tally);
    return tally;
  };
  tree.childrenOf(null).forEach(gather);
  return within;
}

export async function locationTallies(register: Register, tree: Tree) {
  const { rows, live } = register;
  const { cost } = rows.assets.of;
  const { location } = rows.places.of;
  const today = pack(register.today);
  const direct = tallies(rows.locations.ids.length);
  await eachMarked(live, (row) => {
    if (rows.isHeld(row, today))
      direct[location[rows.placeOn(row, today)]!]!.add(cost[row]!, rows.valueOn(row, today));
  });
  return subtreeTallies(rows, tree, direct);
}
