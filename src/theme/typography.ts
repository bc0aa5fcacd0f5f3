/** Font family names by weight, for Tailwind and for text inside an SVG. */
export const fontFamilies = {
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

/** The sizes of Tailwind's `text-*` classes, in points. */
export const textSizes = {
  xs: { fontSize: 12, lineHeight: 16 },
  sm: { fontSize: 14, lineHeight: 20 },
  base: { fontSize: 16, lineHeight: 22 },
  lg: { fontSize: 18, lineHeight: 24 },
  xl: { fontSize: 20, lineHeight: 27 },
  '2xl': { fontSize: 24, lineHeight: 32 },
  '3xl': { fontSize: 32, lineHeight: 42 },
  '5xl': { fontSize: 48, lineHeight: 62 },
};

/** Upper bound of the system text scale; layouts are designed to hold up to this value. */
export const MAX_FONT_SCALE = 1.6;

/** The bound for text in a narrow column, where a larger scale would break long words. */
export const NARROW_MAX_FONT_SCALE = 1.25;
