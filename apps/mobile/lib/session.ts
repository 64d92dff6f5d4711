import type { Account } from '@fam/domain/api/auth';
import type { Membership } from '@fam/domain/people/records';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from './secure-storage';

export interface Session {
  /** Empty on a phone until it is given. */
  serverUrl: string;
  token: string | null;
  /** Outlives an expired token, so that sign-in can say whose unsent changes are waiting. */
  user: Account['user'] | null;
  memberships: Membership[];
  /** The organization that is open. */
  membership: Membership | null;
}

const STORAGE_KEY = 'session';
const SIGNED_OUT = { token: null, user: null, memberships: [], membership: null };

const builtInServer = (): string =>
  Platform.OS === 'web' ? location.origin : (Constants.expoConfig?.extra?.serverUrl ?? '');

/** Saved on the device, so that the app opens signed in with no connection. */
export const useSessionStore = create<Session>()(
  persist((): Session => ({ serverUrl: builtInServer(), ...SIGNED_OUT }), {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => secureStorage),
    // A keychain entry must stay small, so the other memberships are fetched again at launch.
    partialize: ({ memberships, ...saved }) => saved,
  }),
);

// Browser tabs sign in and out together, but each keeps the organization that it has open.
secureStorage.watch(STORAGE_KEY, () => {
  const saved = JSON.parse(secureStorage.getItem(STORAGE_KEY) ?? '{}') as { state?: Partial<Session> };
  if (saved.state?.token !== useSessionStore.getState().token) void useSessionStore.persist.rehydrate();
});

/** Takes the server's word on who the user is. The open organization stays open while they belong to it. */
export function applyAccount({ user, members, token }: Account & { token?: string }, orgId?: string): void {
  useSessionStore.setState((session) => {
    const wanted = orgId ?? session.membership?.orgId;
    const membership = members.find((member) => member.orgId === wanted) ?? members[0] ?? null;
    const unchanged = JSON.stringify(membership) === JSON.stringify(session.membership);
    return {
      token: token ?? session.token,
      user,
      memberships: members,
      membership: unchanged ? session.membership : membership,
    };
  });
}

export const switchOrganization = (membership: Membership) => useSessionStore.setState({ membership });

/** The server no longer knows the token. The device's copy and its outbox stay for the same user. */
export const expireSession = () => useSessionStore.setState({ token: null });

export const forgetSession = () => useSessionStore.setState(SIGNED_OUT);

export function chooseServer(serverUrl: string): void {
  if (serverUrl !== useSessionStore.getState().serverUrl)
    useSessionStore.setState({ ...SIGNED_OUT, serverUrl });
}
