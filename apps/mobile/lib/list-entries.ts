import type { InputOf } from '@fam/domain/api/endpoint';
import { LIST_ENDPOINTS } from '@fam/domain/api/references';
import type { ListName } from '@fam/domain/references/records';
import { newId } from './ids';
import { submit } from './sync/submit';

/** The fields of an entry in any list. Each list takes the name and its own. */
export interface EntryFields {
  name: string;
  parentId?: string | null;
  defaultLifeMonths?: number;
  contact?: string;
  services?: string[];
}

type Endpoints = (typeof LIST_ENDPOINTS)[ListName];

/** Resolves to the new entry's id. */
export async function addEntry(list: ListName, fields: EntryFields): Promise<string> {
  const id = newId();
  await submit(LIST_ENDPOINTS[list].create, { body: { ...fields, id } } as InputOf<Endpoints['create']>);
  return id;
}

export const editEntry = (list: ListName, id: string, body: Partial<EntryFields> & { archived?: boolean }) =>
  submit(LIST_ENDPOINTS[list].edit, { params: { id }, body });

/** Only the server knows whether an entry is in use, and so whether it is deleted or archived. */
export async function removeEntry(list: ListName, id: string) {
  const removal = await submit(LIST_ENDPOINTS[list].remove, { params: { id } });
  return removal.status === 'saved' ? removal.reply.outcome : 'removed';
}
