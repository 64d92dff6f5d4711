import { getReferences, LIST_ENDPOINTS } from '@fam/domain/api/references';
import { type ListName, LISTS } from '@fam/domain/references/records';
import { answerWrite, readRoute, writeRoute } from '../http/route';
import { createEntry, editEntry, removeEntry } from './change-entry';
import { readList, readReferences } from './lists';
import { prepareUseCheck } from './usage';

function listRoutes(list: ListName) {
  // A department has only what every list has, so its types stand for all four.
  const api = LIST_ENDPOINTS[list] as typeof LIST_ENDPOINTS.departments;
  return [
    readRoute(api.list, async (scope) => ({ items: await readList(scope, list) })),
    writeRoute(api.create, (write, { body }) => createEntry(write, list, body)),
    writeRoute(api.edit, (write, { params, body }) => editEntry(write, list, params.id, body)),
    readRoute(api.remove, async (scope, input) => {
      const { id } = input.params;
      const isInUse = await prepareUseCheck(scope, list, id);
      return answerWrite(scope, input, async (write) => ({
        outcome: await removeEntry(write, list, id, isInUse),
      }));
    }),
  ];
}

export const referenceRoutes = [readRoute(getReferences, readReferences), ...LISTS.flatMap(listRoutes)];
