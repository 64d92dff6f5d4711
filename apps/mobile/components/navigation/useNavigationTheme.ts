import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '@/context/theme';

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.brand,
        background: colors.ground,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.destructive,
      },
    }),
    [scheme, colors],
  );
}
