import { type Minor } from '../money';
import { type Terms, valuationOf } from './book-value';

export type RevisionFault =
  | { kind: 'out_of_order' }
  | { kind: 'above_cost' }
  | { kind: 'below_salvage'; value: Minor }
  | { kind: 'no_life_left'; elapsed: number };

/** The first revision that breaks `salvage <= value <= cost`, has value left but no life, or is out of order. */
export function revisionFault(terms: Terms): (RevisionFault & { index: number }) | null {
  const [first, ...revised] = valuationOf(terms).stretches;
  let earliest = first.from;
  for (const [index, { from, base, baseMonths, salvage, life }] of revised.entries()) {
    if (from < earliest) return { kind: 'out_of_order', index };
    if (base > terms.cost) return { kind: 'above_cost', index };
    if (base < salvage) return { kind: 'below_salvage', value: base, index };
    if (base > salvage && life <= baseMonths) return { kind: 'no_life_left', elapsed: baseMonths, index };
    earliest = from + 1;
  }
  return null;
}
