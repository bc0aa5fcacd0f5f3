export const tones = [
  'primary',
  'success',
  'danger',
  'warning',
  'streak',
  'teal',
  'violet',
  'magenta',
  'neutral',
] as const;

export type Tone = (typeof tones)[number];

export interface ToneColors {
  fill: string;
  /** Bottom border of a filled surface. */
  edge: string;
  tint: string;
  /** Text on the tint, the page or a card. */
  text: string;
  /** Text on the fill. */
  onFill: string;
}

export interface ThemeColors extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  border: string;
  edge: string;
  /** Unfilled part of a progress bar, slider or segmented control. */
  track: string;
  foreground: string;
  muted: string;
  scrim: string;
}

const WHITE = '#FFFFFF';
const INK = '#1B2433';

export const lightColors: ThemeColors = {
  page: '#F5F7FB',
  card: WHITE,
  border: '#E1E6EF',
  edge: '#CBD3E1',
  track: '#E4E9F2',
  foreground: INK,
  muted: '#5A6577',
  scrim: '#0F162299',
  primary: { fill: '#146FE6', edge: '#0D4FA8', tint: '#E3F0FF', text: '#0F5CC2', onFill: WHITE },
  success: { fill: '#17853B', edge: '#0F5F29', tint: '#E1F7E4', text: '#136F31', onFill: WHITE },
  danger: { fill: '#D6302B', edge: '#9C1C18', tint: '#FFE9E7', text: '#B3211D', onFill: WHITE },
  warning: { fill: '#FFC533', edge: '#D49A00', tint: '#FFF4D6', text: '#8A5A00', onFill: INK },
  streak: { fill: '#FF7A1A', edge: '#C94F00', tint: '#FFEFE0', text: '#A84400', onFill: INK },
  teal: { fill: '#0B8089', edge: '#075B62', tint: '#DCF6F6', text: '#096A72', onFill: WHITE },
  violet: { fill: '#7449DB', edge: '#4E2BA8', tint: '#EFE9FF', text: '#6237C9', onFill: WHITE },
  magenta: { fill: '#C42B7E', edge: '#8E1B59', tint: '#FDE7F3', text: '#A81F69', onFill: WHITE },
  neutral: { fill: '#5A6577', edge: '#3D4655', tint: '#EAEEF5', text: '#4A5567', onFill: WHITE },
};

export const darkColors: ThemeColors = {
  page: '#0F1622',
  card: '#182233',
  border: '#2A374D',
  edge: '#0A0F18',
  track: '#2A374D',
  foreground: '#EEF2F8',
  muted: '#A7B2C5',
  scrim: '#000000B3',
  primary: { ...lightColors.primary, tint: '#142F57', text: '#8FC1FF' },
  success: { ...lightColors.success, tint: '#143524', text: '#74DE94' },
  danger: { ...lightColors.danger, tint: '#431D22', text: '#FF9D97' },
  warning: { ...lightColors.warning, tint: '#3B3014', text: '#FFD466' },
  streak: { ...lightColors.streak, tint: '#402715', text: '#FFB076' },
  teal: { ...lightColors.teal, tint: '#10363D', text: '#68D8DF' },
  violet: { ...lightColors.violet, tint: '#2C2455', text: '#C3AEFF' },
  magenta: { ...lightColors.magenta, tint: '#421B36', text: '#FF9CCE' },
  neutral: { ...lightColors.neutral, tint: '#243044', text: '#C3CCDB' },
};

/** Maps each Tailwind colour name (`page`, `primary`, `primary-tint`) to its value. */
export function flattenColors(colors: ThemeColors): Record<string, string> {
  const { page, card, border, edge, track, foreground, muted, scrim } = colors;
  const colorsByName: Record<string, string> = {
    page,
    card,
    border,
    edge,
    track,
    foreground,
    muted,
    scrim,
  };
  for (const tone of tones) {
    colorsByName[tone] = colors[tone].fill;
    colorsByName[`${tone}-edge`] = colors[tone].edge;
    colorsByName[`${tone}-tint`] = colors[tone].tint;
    colorsByName[`${tone}-text`] = colors[tone].text;
    colorsByName[`on-${tone}`] = colors[tone].onFill;
  }
  return colorsByName;
}
