import { alertWindow, fallenDue, firstAlertDay } from '@fam/domain/maintenance/alerts';
import type { Task } from '@fam/domain/maintenance/records';
import { create } from 'zustand';
import { secureStorage } from '@/lib/secure-storage';
import { useSessionStore } from '@/lib/session';
import { type AlertAccess, dayAlert, thresholdAlert } from './messages';
import { notifier } from './notifier';

const ANNOUNCED = 'announced-tasks';

interface AlertState {
  /** Null until the phone has said. `failed` when it would not take an alert. */
  access: AlertAccess | 'failed' | null;
  /** The first day whose 09:00 is still to come. */
  from: string;
}

export const useAlertState = create<AlertState>(() => ({ access: null, from: firstAlertDay(new Date()) }));

let last = Promise.resolve();

/** One at a time, so that a schedule under way cannot outlive the sign-out that follows it. */
const inTurn = (work: () => Promise<void>) =>
  (last = last.then(work).catch(() => useAlertState.setState({ access: 'failed' })));

/** The user may have changed the permission in the phone's settings, and time has passed. */
export const recheckAlerts = () =>
  inTurn(async () =>
    useAlertState.setState({ access: await notifier.access(), from: firstAlertDay(new Date()) }),
  );

export const askForAlerts = () =>
  inTurn(async () => useAlertState.setState({ access: await notifier.ask() }));

async function announce(tasks: readonly Task[]): Promise<void> {
  const before = secureStorage.getItem(ANNOUNCED) ?? '';
  for (const task of tasks) if (!before.includes(task.id)) await notifier.post(thresholdAlert(task));
  const now = tasks.map(({ id }) => id).join();
  if (now !== before) secureStorage.setItem(ANNOUNCED, now);
}

/** Brings the phone's alerts in line with these tasks, and announces the usage tasks that have newly fallen due. */
export const scheduleAlerts = (tasks: readonly Task[]) =>
  inTurn(async () => {
    const soonest = alertWindow(tasks, firstAlertDay(new Date()));
    await notifier.schedule(soonest.map(({ task, day }) => dayAlert(task, day)));
    await announce(fallenDue(tasks));
  });

export const clearAlerts = () =>
  inTurn(async () => {
    secureStorage.removeItem(ANNOUNCED);
    await notifier.clear();
  });

// Signing out or opening another organization ends the alerts. An expired session keeps them.
useSessionStore.subscribe((now, before) => {
  if (!before.membership || now.membership?.id === before.membership.id) return;
  useAlertState.setState({ access: null });
  void clearAlerts();
});
