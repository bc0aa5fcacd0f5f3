/** Paint and materials of the aircraft, which keep their colours in both themes. */
export const DRAWING_COLORS = {
  body: '#FFFFFF',
  shade: '#D5DDEA',
  outline: '#33415C',
  glass: '#8FD0FA',
  tire: '#222C3F',
  metal: '#7C8AA3',
} as const;

export const LIVERIES = {
  blue: '#146FE6',
  navy: '#2F4B94',
  red: '#E0403A',
  green: '#1E9A4A',
  yellow: '#FFC533',
  orange: '#FF7A1A',
  teal: '#12A0AB',
  violet: '#7449DB',
  magenta: '#C42B7E',
} as const;
