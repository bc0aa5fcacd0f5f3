import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { illustrationColors } from '@/theme/illustration-colors';
import { fontFamilies } from '@/theme/typography';

const MAX_PANEL_FONT_SCALE = 1.15;
const LINE_HEIGHT_RATIO = 1.25;

interface PanelTextProps extends Omit<TextProps, 'style'> {
  size?: number;
  weight?: keyof typeof fontFamilies;
  color?: string;
}

/** Text on an instrument panel or a map, whose slots cannot grow with the system text size. */
export function PanelText({
  size = 12,
  weight = 'extrabold',
  color = illustrationColors.panelLabel,
  ...textProps
}: PanelTextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
      style={{
        color,
        fontFamily: fontFamilies[weight],
        fontSize: size,
        lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
        fontVariant: ['tabular-nums'],
      }}
      {...textProps}
    />
  );
}
