import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { createRange, createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { MovingLayer, StaticLayer } from './instrument-case';
import { useScaledReading } from './use-scaled-reading';

const cardinalLetters: Record<number, string> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };

/** A card prints a cardinal point as a letter, and any other bearing without its last zero. */
export function formatCardLabel(bearingDeg: number): string {
  return cardinalLetters[bearingDeg] ?? String(bearingDeg / 10);
}

interface CompassCardProps {
  /** The bearing at the top. */
  bearingDeg: AnimatedNumber;
  radius?: number;
}

export const CompassCard = memo(function CompassCard({
  bearingDeg,
  radius = 90,
}: CompassCardProps): ReactElement {
  const rotationDeg = useScaledReading(bearingDeg, { factor: -1 });
  return (
    <MovingLayer rotationDeg={rotationDeg}>
      <StaticLayer>
        <Path
          d={createTickPath(createRange(5, 355, 10), radius - 6, radius)}
          stroke={paint.white}
          strokeWidth={1.2}
        />
        <Path
          d={createTickPath(createRange(0, 350, 10), radius - 11, radius)}
          stroke={paint.white}
          strokeWidth={1.8}
        />
        {createRange(0, 330, 30).map((labelDeg) => (
          <G key={labelDeg} transform={`rotate(${labelDeg})`}>
            <SvgLabel y={21 - radius} size={16}>
              {formatCardLabel(labelDeg)}
            </SvgLabel>
          </G>
        ))}
      </StaticLayer>
    </MovingLayer>
  );
});
