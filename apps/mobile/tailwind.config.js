const { FONTS, PALETTES, tokenName } = require('./theme');

const colors = Object.keys(PALETTES.light).map((role) => [
  tokenName(role),
  `rgb(var(--${tokenName(role)}) / <alpha-value>)`,
]);

module.exports = {
  content: ['./App.tsx', './{app,components,context}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A bundled font has one family per weight, so font-bold and its kin choose a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...Object.fromEntries(colors), white: '#FFFFFF', black: '#000000', transparent: 'transparent' },
    extend: {
      fontFamily: FONTS,
      keyframes: { fade: { from: { opacity: 0 } }, rise: { from: { transform: 'translateY(24px)' } } },
      animation: { fade: 'fade 120ms ease-out', rise: 'rise 160ms ease-out' },
    },
  },
};
