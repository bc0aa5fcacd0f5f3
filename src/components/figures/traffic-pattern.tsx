import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { AircraftSymbol } from '../aircraft-symbol';
import { Backdrop, CANVAS_CENTER } from './diagram-parts';
import type { FigureProps } from './figure-props';

// A left pattern for a landing towards the right edge; a right pattern is its mirror image.
const legPositions = {
  departure: { x: 88, y: 52, headingDeg: 90 },
  crosswind: { x: 128, y: -4, headingDeg: 0 },
  downwind: { x: 0, y: -60, headingDeg: 270 },
  base: { x: -128, y: -4, headingDeg: 180 },
  final: { x: -88, y: 52, headingDeg: 90 },
};

export function TrafficPattern({ pattern, leg }: FigureProps<'traffic-pattern'>): ReactElement {
  return (
    <G>
      <Backdrop color={paint.grassDark} />
      <G transform={`${CANVAS_CENTER} scale(1 ${pattern === 'left' ? 1 : -1})`}>
        <Rect
          x={-128}
          y={-60}
          width={256}
          height={112}
          rx={20}
          stroke={paint.white}
          strokeWidth={3}
          fill="none"
        />
        {Object.values(legPositions).map(({ x, y, headingDeg }) => (
          <Path
            key={`${x},${y}`}
            d="M0-8l7 14H-7z"
            transform={`translate(${x} ${y}) rotate(${headingDeg})`}
            fill={paint.white}
          />
        ))}
        <Rect x={-58} y={39} width={116} height={26} rx={2} fill={paint.asphalt} />
        <Path d="M-38 52H40" stroke={paint.white} strokeWidth={1.5} strokeDasharray="9 8" />
        <Path d="M-50 42v20M50 42v20" stroke={paint.white} strokeWidth={10} strokeDasharray="2.2" />
        <AircraftSymbol {...legPositions[leg]} scale={1.4} color={paint.yellow} />
      </G>
    </G>
  );
}
