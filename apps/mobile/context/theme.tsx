import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, type ReactNode, use, useLayoutEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { applyPlatformTheme } from '@/lib/platform-theme';
import { usePreferences } from '@/lib/preferences';
import { cssVariables, PALETTES, type Scheme } from '@/theme';

const themeOf = (scheme: Scheme) => ({ scheme, colors: PALETTES[scheme] });
const THEMES = { light: themeOf('light'), dark: themeOf('dark') };
const VARIABLES = { light: vars(cssVariables('light')), dark: vars(cssVariables('dark')) };

const ThemeContext = createContext(THEMES.light);

/** The colours as values, for what class names cannot reach: icons, charts and native controls. */
export const useTheme = () => use(ThemeContext);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  useLayoutEffect(() => applyPlatformTheme(scheme, choice), [scheme, choice]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-ground" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
