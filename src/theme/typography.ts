/** Font family names by weight, for Tailwind and for text inside an SVG. */
export const fontFamilies = {
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

/** Upper bound of the system text scale; layouts are designed to hold up to this value. */
export const MAX_FONT_SCALE = 1.6;
