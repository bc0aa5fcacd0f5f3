import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { illustrationColors } from '@/theme/illustration-colors';
import { fontFamilies } from '@/theme/typography';

/** Half of Nunito's cap height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

interface SvgLabelProps {
  x?: number;
  y?: number;
  size?: number;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
  children: string | number | undefined;
}

/** SVG text that is vertically centred on `y`. */
export function SvgLabel({
  x = 0,
  y = 0,
  size = 13,
  color = illustrationColors.white,
  anchor = 'middle',
  children,
}: SvgLabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + size * BASELINE_OFFSET}
      fontSize={size}
      fontFamily={fontFamilies.extrabold}
      fill={color}
      textAnchor={anchor}
    >
      {children}
    </SvgText>
  );
}
