import { cssVariables, PALETTES, type Scheme } from '@/theme';

/** Dialogs render outside the app's root element, so the page itself carries the colours. */
export function applyPlatformTheme(scheme: Scheme): void {
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(cssVariables(scheme))) style.setProperty(name, value);
  style.colorScheme = scheme;
  style.backgroundColor = PALETTES[scheme].ground;
}
