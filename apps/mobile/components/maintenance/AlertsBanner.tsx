import { Linking } from 'react-native';
import { Notice } from '@/components/kit/Notice';
import { askForAlerts, recheckAlerts, useAlertState } from '@/lib/alerts/alerts';

const TURN_ON = {
  title: 'Alerts are off',
  reason: 'Allow notifications to be reminded before tasks fall due.',
  action: { label: 'Turn on alerts', onPress: () => void askForAlerts() },
};

const BANNERS = {
  unasked: TURN_ON,
  refused: TURN_ON,
  blocked: { ...TURN_ON, action: { label: 'Open settings', onPress: () => void Linking.openSettings() } },
  failed: {
    title: 'Alerts could not be set',
    reason: 'This phone did not accept them.',
    action: { label: 'Try again', onPress: () => void recheckAlerts() },
  },
  unsupported: {
    title: 'Alerts are off',
    reason: 'Only the phone app can send reminders.',
    action: undefined,
  },
};

/** Says so whenever this device will not alert. */
export function AlertsBanner() {
  const access = useAlertState((state) => state.access);
  if (access === null || access === 'granted') return null;
  const { title, reason, action } = BANNERS[access];
  return (
    <Notice
      tone={action ? 'warning' : 'neutral'}
      icon="notifications-off-outline"
      title={title}
      message={`${reason} Badges here still show what is due.`}
      action={action}
    />
  );
}
