import { getAccount, signOut as revokeToken } from '@fam/domain/api/auth';
import type { BodyOf } from '@fam/domain/api/endpoint';
import { editOrganization } from '@fam/domain/api/organizations';
import { call } from './api/call';
import { applyAccount, forgetSession, useSessionStore } from './session';
import { wipeDevice } from './sync/current';
import { submit } from './sync/submit';

let latestRefresh = 0;

/** Fetches the user's memberships, and opens `orgId` if given. An answer that was overtaken is dropped. */
export async function refreshAccount(orgId?: string): Promise<void> {
  const refresh = ++latestRefresh;
  const { token } = useSessionStore.getState();
  const account = await call(getAccount, {});
  const current = orgId !== undefined || refresh === latestRefresh;
  if (current && token === useSessionStore.getState().token) applyAccount(account, orgId);
}

export async function saveOrganization(id: string, body: BodyOf<typeof editOrganization>): Promise<void> {
  await submit(editOrganization, { params: { id }, body });
  await refreshAccount(id);
}

/** With no connection the token cannot be revoked; it is forgotten here and expires on the server. */
export async function signOut(): Promise<void> {
  await wipeDevice();
  const revoking = call(revokeToken, { body: {} }).catch(() => undefined);
  forgetSession();
  await revoking;
}
