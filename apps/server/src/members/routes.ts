import * as api from '@fam/domain/api/members';
import { readRoute, writeRoute } from '../http/route';
import { changeRole, removeMember } from './change-member';
import { inviteMember } from './invite-member';
import { MEMBER_COLUMNS } from './rows';

export const memberRoutes = [
  readRoute(api.listMembers, async ({ db, org }) => ({
    items: await db
      .selectFrom('members')
      .select(MEMBER_COLUMNS)
      .where('orgId', '=', org.id)
      .where('status', '!=', 'removed')
      .orderBy('email')
      .execute(),
  })),
  readRoute(api.inviteMember, inviteMember),
  writeRoute(api.changeMember, (write, { params, body }) => changeRole(write, params.id, body.role)),
  writeRoute(api.removeMember, (write, { params }) => removeMember(write, params.id)),
];
