import type { BodyOf } from '@fam/domain/api/endpoint';
import type * as api from '@fam/domain/api/organizations';
import { booksOf, type Organization } from '@fam/domain/people/records';
import { closingProblems } from '@fam/domain/people/rules';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { toOrganization } from '../auth/account';
import type { Write } from '../writes/write';

type Edit = BodyOf<typeof api.editOrganization>;

export async function editOrganization(write: Write, edit: Edit): Promise<Organization> {
  const { db } = write;
  const current = toOrganization(write.org);
  const names = (Object.keys(edit) as (keyof Edit)[]).filter((name) => edit[name] !== current[name]);
  if (names.length === 0) return current;
  const changedIn = (values: Edit): Edit => Object.fromEntries(names.map((name) => [name, values[name]]));
  const edited = { ...current, ...edit };

  refuseAny(closingProblems(edited.closedThrough, booksOf(edited, new Date(write.at)).today));
  if (names.includes('currency')) {
    const asset = await db
      .selectFrom('assets')
      .select('id')
      .where('orgId', '=', current.id)
      .limit(1)
      .executeTakeFirst();
    if (asset)
      throw new Refusal(
        'wrong_state',
        `The currency stays ${current.currency}, because assets are recorded in it.`,
        { field: 'currency' },
      );
  }

  await db.updateTable('organizations').set(changedIn(edit)).where('id', '=', current.id).execute();
  write.record({
    type: 'organization.edited',
    subject: edited.name,
    before: changedIn(current),
    after: changedIn(edit),
  });
  write.touchReferences();
  return edited;
}
