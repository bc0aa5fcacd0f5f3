import type { Config } from 'tailwindcss';

import { flattenColors, lightColors } from './src/theme/colors';
import { fontFamilies, textSizes } from './src/theme/typography';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
const nativeWindPreset = require('nativewind/preset') as Config;

const colors = Object.fromEntries(
  Object.keys(flattenColors(lightColors)).map((name) => [name, `var(--color-${name})`]),
);

// Sizes are in px because NativeWind resolves 1rem to 14 on a device, not to 16.
const spacingSteps = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 97 }, (_, step) => step)];
const spacing = Object.fromEntries(spacingSteps.map((step) => [step, `${step * 4}px`]));

// Each of these plugins sets CSS variables on every element, which slows style resolution.
const UNUSED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  content: {
    relative: true,
    files: ['./src/**/*.{ts,tsx}', './dev/*.tsx', './dev/!(node_modules)/**/*.tsx'],
  },
  darkMode: 'class',
  presets: [nativeWindPreset],
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: { ...spacing, px: '1px' },
    // Each weight is a separate font family, so `font-bold` selects a family.
    fontFamily: fontFamilies,
    fontWeight: {},
    fontSize: Object.fromEntries(
      Object.entries(textSizes).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
    borderRadius: {
      none: '0px',
      sm: '2px',
      DEFAULT: '4px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      button: '14px',
      card: '18px',
      banner: '24px',
      full: '9999px',
    },
    extend: { maxWidth: { content: '720px' }, letterSpacing: { label: '0.7px' } },
  },
} satisfies Config;
