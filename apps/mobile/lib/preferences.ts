import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/theme';
import { secureStorage } from './secure-storage';

export type ThemeChoice = Scheme | 'system';

interface Preferences {
  theme: ThemeChoice;
  appLock: boolean;
}

/** Choices that belong to this device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', appLock: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => secureStorage),
  }),
);
