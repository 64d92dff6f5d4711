import { Refusal } from '@fam/domain/refusal';
import { identityKey } from '@fam/domain/text';
import type { Scope } from '../scope';

export async function refuseTakenTag({ db, org }: Scope, tag: string, ownId?: string): Promise<void> {
  const holder = await db
    .selectFrom('assets')
    .select(['id', 'tag', 'name'])
    .where('orgId', '=', org.id)
    .where('tagKey', '=', identityKey(tag))
    .executeTakeFirst();
  if (holder && holder.id !== ownId)
    throw new Refusal('duplicate', `Tag ${holder.tag} is already used by ${holder.name}.`, { field: 'tag' });
}
