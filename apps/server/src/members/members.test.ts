import { randomUUID } from 'node:crypto';
import { listActivity } from '@fam/domain/api/activity';
import { getAccount } from '@fam/domain/api/auth';
import * as api from '@fam/domain/api/members';
import { createOrganization } from '@fam/domain/api/organizations';
import { beforeEach, expect, test } from 'vitest';
import { signInByCode } from '../auth/testing/sign-in';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer('members', (server) => {
  let company: Company, email: string;
  beforeEach(async () => {
    company = await server.company();
    email = `${randomUUID()}@example.com`;
  });

  const invite = (address = email, role = 'auditor') =>
    company.admin.attempt(api.inviteMember, { body: { email: address, role } });
  const setRole = (by, { member }, role) => by.attempt(api.changeMember, { params: member, body: { role } });
  const remove = (by, { member }) => by.attempt(api.removeMember, { params: member });
  const events = async () => (await company.admin.call(listActivity, { query: { kind: 'member' } })).items;

  test('an invitation is matched by e-mail in any letter case, at sign-in', async () => {
    const invited = await invite(email.toUpperCase());
    expect(invited).toMatchObject({
      status: 201,
      body: { email, status: 'invited', userId: null, emailed: false },
    });
    const { user, members } = await signInByCode(server, email.replace('example', 'Example'));
    expect(members).toMatchObject([
      { id: invited.body.id, userId: user.id, role: 'auditor', status: 'active', orgId: company.org.id },
    ]);
    expect(await events()).toMatchObject([
      { type: 'member.joined', actorEmail: email },
      { type: 'member.invited', actorEmail: company.admin.email, subject: email, after: { role: 'auditor' } },
    ]);
  });

  test('someone already signed in joins once, and keeps their first organization as the default', async () => {
    const { client } = await signInByCode(server, email);
    await invite();
    const own = await client.call(createOrganization, {
      body: { name: 'Own', currency: 'EUR', fiscalStartMonth: 1 },
    });
    const [{ members }] = await Promise.all([client.call(getAccount), client.call(getAccount)]);
    expect(members.map(({ orgId }) => orgId)).toEqual([own.id, company.org.id]);
    expect((await events()).filter(({ type }) => type === 'member.joined')).toHaveLength(1);
    expect((await client.attempt(api.listMembers)).status).toBe(200);
    expect((await client.attempt(api.listMembers, {}, { 'x-org-id': company.org.id })).status).toBe(403);
  });

  test('nobody is invited twice, and a withdrawn invitation lets nobody in', async () => {
    const { body: member } = await invite();
    expect(await invite()).toMatchObject({ status: 409, body: { field: 'email' } });
    expect((await invite(company.viewer.email)).status).toBe(409);
    await remove(company.admin, { member });
    expect((await signInByCode(server, email)).members).toEqual([]);
  });

  test('a new role and a removal hold from the next request', async () => {
    const { admin, viewer } = company;
    expect((await viewer.attempt(listActivity)).status).toBe(403);
    await setRole(admin, viewer, 'auditor');
    expect((await viewer.attempt(listActivity)).status).toBe(200);
    await remove(admin, viewer);
    expect((await viewer.attempt(listActivity)).body.code).toBe('no_organization');
    expect((await admin.call(api.listMembers)).items.map(({ id }) => id)).not.toContain(viewer.member.id);
    expect((await setRole(admin, viewer, 'admin')).status).toBe(409);
    expect(await events()).toMatchObject([
      { type: 'member.removed' },
      { type: 'member.changed', before: { role: 'viewer' }, after: { role: 'auditor' } },
    ]);
  });

  test('someone invited back is the same member', async () => {
    await remove(company.admin, company.viewer);
    await invite(company.viewer.email, 'manager');
    expect((await company.viewer.call(getAccount)).members).toMatchObject([
      { id: company.viewer.member.id, role: 'manager' },
    ]);
  });

  test('the last admin stays, even when two step down at once', async () => {
    const { admin } = company;
    await invite(email, 'admin');
    expect((await setRole(admin, admin, 'viewer')).body.message).toContain('only administrator');
    expect((await remove(admin, admin)).status).toBe(409);

    const second = await company.addMember('admin', 'second');
    const answers = await Promise.all([setRole(admin, admin, 'viewer'), remove(second, second)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
