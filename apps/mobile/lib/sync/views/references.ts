import { getReferences } from '@fam/domain/api/references';
import type { ListName, References } from '@fam/domain/references/records';
import { fold } from '@fam/domain/text';
import type { Changes, Records } from '../../outbox/changes';
import { listOverlay } from './list-overlay';
import { type Dated, view } from './view';

export function referencesOverlay({ reply, asOf }: Dated<References | null>, changes: Changes): References {
  let changed = false;
  const listOf = <L extends ListName>(kind: L) => {
    const items = (reply?.[kind] ?? []) as Records[L][];
    if (changes.keysSince(kind, asOf).length === 0) return items;
    changed = true;
    const listing = { kind, matches: () => true, placeOf: ({ name }: Records[L]) => [fold(name)] };
    return listOverlay([{ reply: { items }, asOf }], changes, listing).items;
  };
  const references = {
    locations: listOf('locations'),
    departments: listOf('departments'),
    categories: listOf('categories'),
    providers: listOf('providers'),
    members: reply?.members ?? [],
  };
  return reply && !changed ? reply : references;
}

export const REFERENCE_VIEWS = [
  view(getReferences, {
    local: async (_, { copy }) => copy.references ?? undefined,
    overlay: ([page], _, { changes }) => page && referencesOverlay(page, changes),
  }),
];
