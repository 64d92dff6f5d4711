import type { Membership } from '@fam/domain/people/records';
import { createStore } from 'zustand/vanilla';
import { currentCredentials, senderFor } from '../api/call';
import { isOnline } from '../api/connection';
import { forgetReads, refreshReads } from '../api/query-client';
import { discardScratchFiles } from '../documents/scratch';
import { messageOf } from '../errors';
import { newId } from '../ids';
import { type Session, useSessionStore } from '../session';
import { condemn, deleteCondemned, enter, noteUnsent, unsentOf } from '../store/catalogue';
import { oneAtATime } from '../store/database';
import { claimStores, openStore } from '../store/open-store';
import { Device, type DeviceState } from './device';
import { whenIdle } from './foreground';

export interface Current extends Partial<DeviceState> {
  device: Device | null;
  /** Why there is no store. The app then works online only, and a write fails while its form still holds it. */
  withoutStore: string | null;
}

/** The open organization's device state, for hooks. */
export const current = createStore<Current>(() => ({ device: null, withoutStore: null }));

/** After a reload, the page before holds the files for a moment longer. */
const CLAIM_PATIENCE_MS = 1_500;
const IN_ANOTHER_TAB = 'Another tab holds the offline copy. Use that tab, or close it.';

const inTurn = oneAtATime();
let opening: Promise<Device | null> = Promise.resolve(null);
let stopFollowing = () => {};
let openFor: string | undefined;

/** The open organization's device, once it has opened; null where there is none. */
export const currentDevice = () => opening;

const claimedSoon = () =>
  new Promise<boolean>((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), CLAIM_PATIENCE_MS);
    claimStores()
      .then(() => resolve(true), reject)
      .finally(() => clearTimeout(timer));
  });

async function open(opened: Membership, userId: string): Promise<Device> {
  await enter(opened.id, userId);
  // The session may move to another organization or user while a request of this one is on its way.
  const credentials = currentCredentials();
  let membership = opened;
  const device = await Device.open(await openStore(opened.id), {
    send: senderFor(() => credentials),
    membership() {
      const now = useSessionStore.getState().membership;
      return (membership = now?.id === opened.id ? now : membership);
    },
    isOnline,
    newId,
    onStale: (before) => void refreshReads(before),
  });
  let noted: number | undefined;
  const publish = (state: DeviceState) => {
    if (noted !== state.unsent.length) noteUnsent(opened.id, (noted = state.unsent.length));
    current.setState({ ...state, device, withoutStore: null });
  };
  publish(device.state.getState());
  stopFollowing = device.state.subscribe(publish);
  void device
    .flush()
    .then(whenIdle)
    .then(() => device.pull());
  return device;
}

/** Closes what is open, deletes what was signed out of, and opens the session's store. */
function reopen({
  token,
  user,
  membership,
}: Pick<Session, 'token' | 'user' | 'membership'>): Promise<Device | null> {
  const { device: closing } = current.getState();
  current.setState({ device: null, withoutStore: null }, true);
  const before = opening;
  const attempt: Promise<Device | null> = inTurn(async () => {
    const previous = closing ?? (await before);
    stopFollowing();
    current.setState({ device: null, withoutStore: null }, true);
    await previous?.close();
    if (!(await claimedSoon())) {
      void claimStores().then(async () => {
        if (opening === attempt && (await reopen({ token, user, membership }))) await refreshReads();
      });
      throw new Error(IN_ANOTHER_TAB);
    }
    await deleteCondemned();
    return token && user && membership ? open(membership, user.id) : null;
  }).catch((error: unknown) => {
    current.setState({ withoutStore: messageOf(error) });
    return null;
  });
  return (opening = attempt);
}

function follow(session: Session, before?: Session): void {
  const { token, user, membership, memberships } = session;
  if (token && before && memberships !== before.memberships)
    condemn(
      ({ name, userId, unsent }) =>
        userId === user?.id && unsent === 0 && !memberships.some(({ id }) => id === name),
    );
  const key = `${token} ${membership?.id}`;
  if (key === openFor) return;
  openFor = key;
  if (before) forgetReads();
  void reopen(session);
}

/** Keeps the right store open as the session changes. Returns the way to stop. */
export function followSession(): () => void {
  discardScratchFiles();
  follow(useSessionStore.getState());
  return useSessionStore.subscribe(follow);
}

/** The signed-in user's unsent changes, in all of their organizations and tabs. */
export const unsentOnDevice = () => unsentOf(useSessionStore.getState().user?.id);

/** Removes the signed-in user's data from this device, unsent changes included. */
export async function wipeDevice(): Promise<void> {
  const signedIn = useSessionStore.getState().user?.id;
  condemn(({ userId }) => userId === signedIn);
  discardScratchFiles();
  await reopen({ token: null, user: null, membership: null });
}
