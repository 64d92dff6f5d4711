import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES, type Scheme } from '@/theme';
import type { ThemeChoice } from './preferences';

/** Colours what the system draws for the app: alerts, pickers, the keyboard and the window behind. */
export function applyPlatformTheme(scheme: Scheme, choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(PALETTES[scheme].ground);
}
