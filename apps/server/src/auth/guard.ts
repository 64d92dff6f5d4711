import { booksOf, type Member } from '@fam/domain/people/records';
import { Refusal } from '@fam/domain/refusal';
import { can, type Permission, ROLE_LABELS } from '@fam/domain/roles';
import type { FastifyRequest } from 'fastify';
import type { Scope } from '../scope';
import type { Services } from '../services';
import { membershipsOf } from './account';
import { findSession, userIdBehind } from './sessions';

export interface SignedInUser {
  id: string;
  email: string;
  tokenHash: string;
}

function tokenOf(request: FastifyRequest): string {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token)
    throw new Refusal('unauthorized', 'Sign in first, and send the token as Authorization: Bearer TOKEN.');
  return token;
}

export async function authenticate(services: Services, request: FastifyRequest): Promise<SignedInUser> {
  const user = await findSession(services, tokenOf(request));
  if (!user) throw new Refusal('unauthorized', 'This session has ended. Sign in again.');
  return user;
}

export function requirePermission({ role }: Member, permission: Permission): void {
  if (!can(role, permission))
    throw new Refusal('forbidden', `Your role, ${ROLE_LABELS[role]}, does not allow this.`);
}

/** The organization that the path itself names, which then needs no `X-Org-Id`. */
const orgInPath = ({ routeOptions, params }: FastifyRequest) =>
  routeOptions.url?.startsWith('/organizations/:id')
    ? (params as { id: string }).id.toLowerCase()
    : undefined;

/** Reads the membership afresh, so that a removal or a new role holds from the next request. */
export async function authorize(
  services: Services,
  request: FastifyRequest,
  permission: Permission,
): Promise<Scope> {
  const { db } = services.database;
  const wanted = request.headers['x-org-id']?.toString().toLowerCase();
  const memberships = await membershipsOf(db, userIdBehind(services, tokenOf(request)));
  // Only a user with no membership needs a second query, which tells whether the session holds at all.
  if (memberships.length === 0) await authenticate(services, request);
  const membershipIn = (orgId?: string) => memberships.find(({ org }) => org.id === orgId);
  const membership = wanted ? membershipIn(wanted) : (membershipIn(orgInPath(request)) ?? memberships[0]);
  if (!membership)
    throw new Refusal(
      'no_organization',
      wanted
        ? 'You are not a member of this organization.'
        : 'Create an organization or ask for an invite first.',
    );
  const { member, org } = membership;
  requirePermission(member, permission);
  return { services, db, org, member, books: booksOf(org, services.now()) };
}
