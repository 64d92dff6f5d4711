import { expect, test } from 'vitest';
import { PALETTES } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ['good', 'warning', 'danger', 'info'];
const PAIRS = [
  ...['ink', 'quiet'].flatMap((text) =>
    ['ground', 'card', 'raised', 'field', ...TONES.map((tone) => `${tone}Tint`)].map((ground) => [
      text,
      ground,
    ]),
  ),
  ...TONES.flatMap((tone) => ['ground', 'card', `${tone}Tint`].map((ground) => [tone, ground])),
  ['onAction', 'action'],
  ['onAction', 'destructive'],
];

test.each(Object.entries(PALETTES))(
  'text in the %s palette has a contrast of 4.5 on its grounds',
  (_, palette) => {
    const faint = PAIRS.filter((pair) => {
      const levels = pair.map((role) => luminance(palette[role]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(faint).toEqual([]);
  },
);
