import * as api from '@fam/domain/api/organizations';
import { Refusal } from '@fam/domain/refusal';
import { readRoute, userRoute, writeRoute } from '../http/route';
import type { Scope } from '../scope';
import { blockedRequests } from './blocked-requests';
import { createOrganization } from './create-organization';
import { editOrganization } from './edit-organization';

function own<S extends Scope>(scope: S, id: string): S {
  if (id !== scope.org.id) throw new Refusal('not_found', 'This organization does not exist.');
  return scope;
}

export const organizationRoutes = [
  userRoute(api.createOrganization, createOrganization),
  writeRoute(api.editOrganization, async (write, { params, body }) =>
    editOrganization(own(write, params.id), body),
  ),
  readRoute(api.blockedRequests, async (scope, { params, query }) => ({
    items: await blockedRequests(own(scope, params.id), query.closedThrough),
  })),
];
