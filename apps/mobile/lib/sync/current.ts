import type { Membership } from '@fam/domain/people/records';
import { createStore } from 'zustand/vanilla';
import { currentCredentials, senderFor } from '../api/call';
import { isOnline } from '../api/connection';
import { forgetReads, refreshPatchedLists, refreshReads } from '../api/query-client';
import { discardScratchFiles } from '../documents/scratch';
import { messageOf } from '../errors';
import { newId } from '../ids';
import { type Session, useSessionStore } from '../session';
import { condemn, deleteCondemned, enter, noteUnsent, unsentOf } from '../store/catalogue';
import { oneAtATime } from '../store/database';
import { claimStores, openStore, protectStores } from '../store/open-store';
import { Device, type DeviceState } from './device';
import { whenIdle } from './foreground';

interface Current extends Partial<DeviceState> {
  device: Device | null;
  /** Why there is no store. The app then works online only, and a write fails while its form still holds it. */
  withoutStore: string | null;
}

/** The open organization's device state, for hooks. */
export const current = createStore<Current>(() => ({ device: null, withoutStore: null }));

/** After a reload, the page before holds the files for a moment longer. */
const CLAIM_PATIENCE_MS = 1_500;
/** In a browser, SQLite itself may still have to be downloaded. */
const OPEN_PATIENCE_MS = 10_000;
const IN_ANOTHER_TAB = 'Another tab holds the offline copy. Use that tab, or close it.';
const NOT_OPENING = 'The offline copy has not opened. Reload when you have a connection.';

const inTurn = oneAtATime();
let opening: Promise<Device | null> = Promise.resolve(null);
let close = async () => {};
let attempts = 0;
let hasClaim = false;
let openFor: string | undefined;

/** The open organization's device, once it has opened; null where there is none. */
export const currentDevice = () => opening;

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
    onLostTrack: () => void refreshPatchedLists(),
  });
  close = () => device.close();
  return device;
}

/** Shows a device to the screens for as long as it is the one asked for, and sets it to work. */
function adopt(device: Device, isWanted: () => boolean): void {
  let noted: number | undefined;
  const publish = (state: DeviceState) => {
    // With those that a form still waits for, as the tab may be closed before they are answered.
    const { length } = device.outbox.unsent;
    if (noted !== length) noteUnsent(state.known.member.id, (noted = length));
    if (state.unsent.length > 0) protectStores();
    if (isWanted()) current.setState({ ...state, device, withoutStore: null });
  };
  publish(device.state.getState());
  device.state.subscribe(publish);
  void device
    .flush()
    .then(whenIdle)
    .then(() => device.pull());
}

/** Closes what is open, deletes what was signed out of, and opens the session's store. */
function reopen({
  token,
  user,
  membership,
}: Pick<Session, 'token' | 'user' | 'membership'>): Promise<Device | null> {
  const attempt = ++attempts;
  const isWanted = () => attempt === attempts;
  current.setState({ device: null, withoutStore: null }, true);

  return (opening = new Promise((resolve) => {
    // The app goes on without the store, and takes it up if it opens after all.
    const goOnWithout = (withoutStore: string) => {
      if (isWanted()) current.setState({ withoutStore });
      resolve(null);
    };
    let timer = setTimeout(
      goOnWithout,
      hasClaim ? OPEN_PATIENCE_MS : CLAIM_PATIENCE_MS,
      hasClaim ? NOT_OPENING : IN_ANOTHER_TAB,
    );
    inTurn(async () => {
      await close();
      close = async () => {};
      await claimStores();
      hasClaim = true;
      clearTimeout(timer);
      timer = setTimeout(goOnWithout, OPEN_PATIENCE_MS, NOT_OPENING);
      await deleteCondemned();
      if (!isWanted() || !token || !user || !membership) return resolve(null);

      const device = await open(membership, user.id);
      const late = current.getState().withoutStore !== null;
      adopt(device, isWanted);
      resolve(isWanted() ? device : null);
      if (!late || !isWanted()) return;
      opening = Promise.resolve(device);
      void refreshReads();
    })
      .catch((error: unknown) => goOnWithout(messageOf(error)))
      .finally(() => clearTimeout(timer));
  }));
}

/** Tries again to open a store that would not, as the cause may have been the connection. */
export function reopenIfFailed(): void {
  const { withoutStore } = current.getState();
  if (withoutStore && hasClaim) void reopen(useSessionStore.getState()).then(() => refreshReads());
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
