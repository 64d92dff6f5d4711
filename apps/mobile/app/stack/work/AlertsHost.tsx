import { listAlertTasks } from '@fam/domain/api/tasks';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { navigationRef } from '@/app/navigation';
import { useOrganization } from '@/context/organization';
import { useRead } from '@/hooks/useRead';
import { askForAlerts, clearAlerts, recheckAlerts, scheduleAlerts, useAlertState } from '@/lib/alerts/alerts';
import { notifier } from '@/lib/alerts/notifier';

function openTask(id: string): void {
  const open = () => navigationRef.navigate('Task', { id });
  if (navigationRef.isReady()) return open();
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    open();
  });
}

/** Keeps the phone's alerts in step with the member's tasks. Mounted once, while an organization is open. */
export function AlertsHost() {
  const { can, today } = useOrganization();
  const hasTasks = can('doTasks');
  const { access, from } = useAlertState();
  // Every sync and every write refreshes this read, and unsent changes are laid over it.
  const tasks = useRead(
    listAlertTasks,
    { query: { from } },
    { enabled: hasTasks && (access === 'granted' || access === 'unasked') },
  ).data?.items;

  useEffect(() => notifier.onTap(openTask), []);

  useEffect(() => {
    void recheckAlerts();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheckAlerts();
    });
    return () => foreground.remove();
  }, [today]);

  useEffect(() => {
    if (!hasTasks) void clearAlerts();
    else if (tasks && access === 'granted') void scheduleAlerts(tasks);
    // The phone asks only once, so the question waits until there is something to be alerted to.
    else if (tasks?.length && access === 'unasked') void askForAlerts();
  }, [hasTasks, tasks, access]);

  return null;
}
