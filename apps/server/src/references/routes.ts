import { getReferences, LIST_ENDPOINTS } from '@fam/domain/api/references';
import { type ListName, LISTS } from '@fam/domain/references/records';
import { readRoute, writeRoute } from '../http/route';
import { createEntry, editEntry, removeEntry } from './change-entry';
import { readList, readReferences } from './lists';

function listRoutes(list: ListName) {
  // A department has only what every list has, so its types stand for all four.
  const api = LIST_ENDPOINTS[list] as typeof LIST_ENDPOINTS.departments;
  return [
    readRoute(api.list, async (scope) => ({ items: await readList(scope, list) })),
    writeRoute(api.create, (write, { body }) => createEntry(write, list, body)),
    writeRoute(api.edit, (write, { params, body }) => editEntry(write, list, params.id, body)),
    writeRoute(api.remove, async (write, { params }) => ({
      outcome: await removeEntry(write, list, params.id),
    })),
  ];
}

export const referenceRoutes = [readRoute(getReferences, readReferences), ...LISTS.flatMap(listRoutes)];
