import { useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { deviceHasLock, proveOwner } from '@/lib/device-lock';
import { usePreferences } from '@/lib/preferences';
import { APP_NAME } from '@/theme';

/** Long enough to take a photo or pick a file without being locked out. */
export const LOCK_AFTER_MS = 60_000;

export function useAppLock() {
  const enabled = usePreferences((preferences) => preferences.appLock);
  const [locked, setLocked] = useState(enabled);
  const [away, setAway] = useState(false);

  const unlock = useCallback(async () => {
    // Taking the passcode off a device needs that passcode, so a device with none has nothing left to prove.
    if (!(await deviceHasLock()) || (await proveOwner(`Unlock ${APP_NAME}`))) setLocked(false);
  }, []);

  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    void unlock();
  }, [locked, unlock]);

  useEffect(() => {
    if (!enabled) return;
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      setAway(state !== 'active');
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      // A clock that was set back counts as time away too.
      const elapsed = Date.now() - leftAt;
      if (elapsed >= LOCK_AFTER_MS || elapsed < 0) setLocked(true);
      leftAt = null;
    });
    return () => subscription.remove();
  }, [enabled]);

  return { locked, covered: locked || (enabled && away), unlock };
}
