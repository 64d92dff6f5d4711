const light = {
  ground: '#FFFFFF',
  card: '#F7F7F7',
  raised: '#ECECEC',
  ink: '#111B21',
  quiet: '#666666',
  line: '#DDE3EA',
  field: '#F8FAFC',
  /** Icons, charts and the add button. Too light for text: that takes `good`. */
  brand: '#2F9459',
  /** Filled buttons, under `onAction` text. */
  action: '#26784A',
  destructive: '#B91C1C',
  onAction: '#FFFFFF',
  good: '#26784A',
  goodTint: '#E6FFEE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  series2: '#F4B400',
  series3: '#34B7F1',
  series4: '#FF6D6D',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  ...light,
  ground: '#111B21',
  card: '#182229',
  raised: '#202C33',
  ink: '#EDEDED',
  quiet: '#BFBFBF',
  line: '#2E3C46',
  field: '#24323B',
  good: '#4CB87A',
  goodTint: '#0A3325',
  warning: '#F4C430',
  warningTint: '#3A2A05',
  danger: '#FF5C5C',
  dangerTint: '#450A0A',
  info: '#5B9BF8',
  infoTint: '#111B3C',
  series2: '#F4C430',
  series3: '#7A5CFA',
  series4: '#FF4F6D',
};

/** Every colour of the app. Tailwind's classes and the CSS variables are both made from this. */
export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const FONTS = {
  normal: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  black: 'Inter_900Black',
};

export const APP_NAME = 'Fixed Assets';

/** `goodTint` is `good-tint` in class names and CSS. */
export const tokenName = (role: string) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

export const cssVariables = (scheme: Scheme): Record<string, string> =>
  Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([role, hex]) => [`--${tokenName(role)}`, channels(hex)]),
  );

/** An asset tag that carries falling bars, on a square of 100. The icons in assets/ are drawn from it too. */
export function logoSvg({ radius = 26, scale = 1, ground = true } = {}): string {
  const bar = (x: number, top: number) => `M${x} ${top}h8v${64 - top}h-8z`;
  const tag =
    'M35 28h43a6 6 0 0 1 6 6v32a6 6 0 0 1-6 6H35a6 6 0 0 1-4.6-2.1L16 53.9a6 6 0 0 1 0-7.8l14.4-16A6 6 0 0 1 35 28z';
  const hole = 'M29 45.5a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9z';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${radius}" fill="${light.brand}"/>` : ''}
    <path transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${light.onAction}" fill-rule="evenodd"
      d="${tag}${hole}${bar(42, 36)}${bar(54.5, 45)}${bar(67, 54)}"/>
  </svg>`;
}
