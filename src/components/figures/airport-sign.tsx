import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { SvgLabel } from '../svg-label';
import { Backdrop } from './diagram-parts';
import type { FigureProps } from './figure-props';

type SignProps = FigureProps<'airport-sign'>;

const MAX_SIGN_WIDTH = 280;
const ARROW_WIDTH = 60;
/** Upper estimate of a capital's advance, as a fraction of the font size. */
const GLYPH_WIDTH = 0.7;

// AIM 2-3-8 to 2-3-13.
const signColors: Record<SignProps['kind'], { background: string; inscription: string }> = {
  mandatory: { background: paint.signRed, inscription: paint.white },
  'no-entry': { background: paint.signRed, inscription: paint.white },
  location: { background: paint.black, inscription: paint.taxiwayYellow },
  direction: { background: paint.taxiwayYellow, inscription: paint.black },
  'distance-remaining': { background: paint.black, inscription: paint.white },
  'runway-boundary': { background: paint.taxiwayYellow, inscription: paint.black },
  'ils-boundary': { background: paint.taxiwayYellow, inscription: paint.black },
};

const arrowAnglesDeg = { left: -90, 'up-left': -45, up: 0, 'up-right': 45, right: 90 };

const signGraphics: Partial<Record<SignProps['kind'], { width: number; graphic: ReactElement }>> = {
  'no-entry': {
    width: 110,
    graphic: (
      <G>
        <Circle r={37} strokeWidth={7} />
        <Path d="M-24 0h48" strokeWidth={12} />
      </G>
    ),
  },
  'runway-boundary': {
    width: 240,
    graphic: (
      <G strokeWidth={10}>
        <Path d="M-120-30h240M-120-10h240" />
        <Path d="M-105 10h210M-105 30h210" strokeDasharray="30 30" />
      </G>
    ),
  },
  'ils-boundary': {
    width: 200,
    graphic: (
      <Path
        d="M-100-28h200M-100 28h200M-72-28v56M-54-28v56M-9-28v56M9-28v56M54-28v56M72-28v56"
        strokeWidth={10}
      />
    ),
  },
};

export function AirportSign({ kind, text = '', arrow }: SignProps): ReactElement {
  const { background, inscription } = signColors[kind];
  const signGraphic = signGraphics[kind];
  const arrowWidth = arrow ? ARROW_WIDTH : 0;
  const fontSize = Math.min(68, (MAX_SIGN_WIDTH - 36 - arrowWidth) / (text.length * GLYPH_WIDTH));
  const textWidth = text.length * GLYPH_WIDTH * fontSize;
  const width = signGraphic?.width ?? Math.max(104, textWidth + arrowWidth + 36);
  // An arrow that points left is on the left of the inscription; any other is on its right.
  const arrowSide = arrow && arrowAnglesDeg[arrow] < 0 ? -1 : 1;

  return (
    <G>
      <Backdrop color={paint.skyPale} />
      <Rect y={160} width={320} height={60} fill={paint.grass} />
      <G transform="translate(160 98)">
        <Path d={`M${-width / 3} 50v34M${width / 3} 50v34`} stroke={paint.metal} strokeWidth={8} />
        <Rect
          x={-width / 2 - 5}
          y={-55}
          width={width + 10}
          height={110}
          rx={8}
          fill={paint.asphalt}
        />
        <Rect x={-width / 2} y={-50} width={width} height={100} rx={4} fill={background} />
        {kind === 'location' && (
          <Rect
            x={-width / 2 + 7}
            y={-43}
            width={width - 14}
            height={86}
            rx={3}
            stroke={inscription}
            strokeWidth={4}
            fill="none"
          />
        )}
        {signGraphic ? (
          <G stroke={inscription} fill="none">
            {signGraphic.graphic}
          </G>
        ) : (
          <SvgLabel x={(-arrowSide * arrowWidth) / 2} size={fontSize} color={inscription}>
            {text}
          </SvgLabel>
        )}
        {arrow && (
          <Path
            d="M0 22V-20M-15-6L0-22 15-6"
            transform={`translate(${arrowSide * (textWidth / 2 + 2)} 0) rotate(${arrowAnglesDeg[arrow]})`}
            stroke={inscription}
            strokeWidth={8}
            fill="none"
          />
        )}
      </G>
    </G>
  );
}
