import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alert, AlertAccess } from './messages';

const channelId = 'tasks';

// Without a handler, an alert that comes while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function accessOf({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertAccess {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'refused' : 'blocked';
}

/** Android 13 shows no permission prompt until the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Tasks falling due',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// The two platforms hand a trigger back in different shapes, so an alert carries its own description.
const fingerprint = (alert: Alert) => JSON.stringify(alert);

async function post(alert: Alert): Promise<void> {
  const { id, taskId, title, body, at } = alert;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { taskId, fingerprint: fingerprint(alert) } },
    trigger:
      at === null
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
  });
}

/** The phone's local notifications. */
export const notifier = {
  async access(): Promise<AlertAccess> {
    await openChannel();
    return accessOf(await Notifications.getPermissionsAsync());
  },

  ask: async (): Promise<AlertAccess> => accessOf(await Notifications.requestPermissionsAsync()),

  post,

  /** Makes these the only scheduled alerts, touching just those that differ. */
  async schedule(alerts: readonly Alert[]): Promise<void> {
    const missing = new Map(alerts.map((alert) => [fingerprint(alert), alert]));
    for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync())
      if (!missing.delete(String(content.data?.fingerprint)))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    for (const alert of missing.values()) await post(alert);
  },

  async clear(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Reports each tapped alert once, the one that launched the app included. Returns a function that stops it. */
  onTap(open: (taskId: string) => void): () => void {
    const handle = (response: Notifications.NotificationResponse | null) => {
      const taskId = response?.notification.request.content.data?.taskId;
      if (typeof taskId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(taskId);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
