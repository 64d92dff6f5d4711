import { z } from 'zod';
import * as field from '../fields';
import { memberRecord } from '../people/records';
import { ROLES } from '../roles';
import { endpoint } from './endpoint';

export const memberFields = z.strictObject({ email: field.email, role: field.oneOf('Role', ROLES) });

export const listMembers = endpoint({
  method: 'GET',
  path: '/members',
  summary: 'List the active and invited members',
  access: 'administer',
  reply: z.object({ items: z.array(memberRecord) }),
});

export const inviteMember = endpoint({
  method: 'POST',
  path: '/members',
  summary: 'Invite someone by e-mail; they join when they next sign in',
  access: 'administer',
  body: memberFields.extend({ id: field.id().optional() }),
  reply: memberRecord.extend({
    emailed: z.boolean().describe('False when no mail went out. The invitation stands all the same.'),
  }),
  creates: true,
});

export const changeMember = endpoint({
  method: 'PATCH',
  path: '/members/:id',
  summary: "Change a member's role",
  access: 'administer',
  body: memberFields.pick({ role: true }),
  reply: memberRecord,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/members/:id',
  summary: 'Remove a member, or withdraw an invitation',
  access: 'administer',
  reply: memberRecord,
});
