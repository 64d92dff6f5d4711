import { getReferences, LIST_ENDPOINTS } from '@fam/domain/api/references';
import { type Department, ENTRY_NOUNS, type ListName } from '@fam/domain/references/records';
import { entryProblems, type Placed } from '@fam/domain/references/rules';
import type { Known } from '../../sync/known';
import { added, changed } from '../changes';
import { type Plan, queued } from './declaration';

function listWrites(list: ListName) {
  // The lists differ only in fields that pass through untouched.
  const { create, edit, remove } = LIST_ENDPOINTS[list] as (typeof LIST_ENDPOINTS)['departments'];
  const entriesOf = async (known: Known): Promise<Department[]> =>
    (await known.read(getReferences, {}))?.[list] ?? [];

  async function editPlan(verb: string, id: string, fields: Partial<Placed>, known: Known): Promise<Plan> {
    const entries = await entriesOf(known);
    const entry = entries.find((other) => other.id === id);
    const given = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
    return {
      label: `${verb} ${ENTRY_NOUNS[list]}`,
      subject: entry?.name,
      touches: [id],
      refersTo: [fields.parentId],
      problems: entry && entryProblems(list, entries, { ...entry, ...given }),
      changes: entry && [changed(list, entry, { ...entry, ...given })],
    };
  }

  return [
    queued(create, async ({ body }, known) => {
      const entry: Department & Placed = { ...body, orgId: known.member.orgId, archived: false };
      return {
        label: `Add ${ENTRY_NOUNS[list]}`,
        subject: entry.name,
        touches: [entry.id],
        refersTo: [entry.parentId],
        problems: entryProblems(list, await entriesOf(known), entry),
        changes: [added(list, entry)],
      };
    }),
    queued(edit, ({ params, body }, known) => editPlan('Edit', params.id, body, known)),
    // Only the server knows whether the entry was ever used, and so whether it is deleted or archived.
    queued(remove, ({ params }, known) => editPlan('Remove', params.id, { archived: true }, known)),
  ];
}

export const REFERENCE_WRITES = (Object.keys(LIST_ENDPOINTS) as ListName[]).flatMap(listWrites);
