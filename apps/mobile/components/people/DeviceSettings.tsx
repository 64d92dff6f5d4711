import { Platform, View } from 'react-native';
import { Segmented } from '@/components/kit/Segmented';
import { Toggle } from '@/components/kit/Toggle';
import { useAction } from '@/hooks/useAction';
import { deviceHasLock, proveOwner } from '@/lib/device-lock';
import { usePreferences } from '@/lib/preferences';

const THEMES = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'system', label: 'System', icon: 'contrast-outline' },
] as const;

export function ThemeSwitch() {
  const chosen = usePreferences((preferences) => preferences.theme);
  return (
    <View className="py-3">
      <Segmented
        label="Theme"
        options={THEMES}
        value={chosen}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
    </View>
  );
}

/** Turning the lock off takes the same proof as opening it. */
async function setAppLock(appLock: boolean) {
  const lockable = await deviceHasLock();
  if (appLock && !lockable) throw new Error("Set a passcode in this device's settings first.");
  if (!lockable || (await proveOwner(`Turn the app lock ${appLock ? 'on' : 'off'}`)))
    usePreferences.setState({ appLock });
}

export function AppLockToggle() {
  const enabled = usePreferences((preferences) => preferences.appLock);
  const { busy, run } = useAction();
  const inBrowser = Platform.OS === 'web';
  return (
    <Toggle
      icon="lock-closed-outline"
      label="App lock"
      description={inBrowser ? 'Available in the phone app' : 'Ask for biometrics or the passcode on opening'}
      value={enabled}
      disabled={inBrowser || busy}
      onChange={(value) => run(() => setAppLock(value))}
    />
  );
}
