import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { Backdrop } from './diagram-parts';
import type { FigureProps } from './figure-props';

const aircraftPositions = {
  A: '160 22',
  B: '70 108',
  C: '186 144',
  D: '270 168',
  E: '240 82',
  G: '127 186',
};

/** A schematic of AIM figure 3-2-1, not to scale. */
export function AirspaceProfile({ marked }: FigureProps<'airspace-profile'>): ReactElement {
  return (
    <G>
      <Backdrop color={paint.skyPale} />
      <Rect width={320} height={44} fill={paint.blueLight} />
      <Path d="M0 44H320" stroke={paint.chartBlue} strokeWidth={1.5} />
      <Rect y={172} width={320} height={28} fill={paint.field} />
      <G strokeWidth={2.5} strokeLinejoin="round">
        <Path
          d="M10 88H130v38H112v30H92v44H48V156H28V126H10z"
          fill={paint.sky}
          stroke={paint.chartBlue}
        />
        <Path
          d="M142 130h88v30H206v40H166V160H142z"
          fill={paint.puffinCheek}
          stroke={paint.chartMagenta}
        />
        <Rect
          x={246}
          y={146}
          width={48}
          height={54}
          fill={paint.cloud}
          stroke={paint.chartBlue}
          strokeDasharray="6 4"
        />
      </G>
      <Rect y={200} width={320} height={20} fill={paint.grassDark} />
      <Path d="M54 202h32M172 202h28M258 202h24" stroke={paint.asphalt} strokeWidth={5} />
      <G transform={`translate(${aircraftPositions[marked]})`}>
        <Circle r={12.5} fill={paint.white} stroke={paint.orange} strokeWidth={2.5} />
        <Path d="M-9-6h3l3 4H2L3-3H5L9 0V2Q2 5-8 1z" fill={paint.ink} />
        <Path d="M0-4h7" stroke={paint.ink} strokeWidth={1.5} />
      </G>
    </G>
  );
}
