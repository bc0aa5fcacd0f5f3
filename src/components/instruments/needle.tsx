import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { MovingLayer, StaticLayer } from './instrument-case';

interface NeedleProps {
  rotationDeg: AnimatedNumber;
  /** Outline of the needle when it points to the top. */
  path?: string;
}

export function Needle({
  rotationDeg,
  path = 'M0-82L4-20 3.5 14h-7L-4-20z',
}: NeedleProps): ReactElement {
  return (
    <MovingLayer rotationDeg={rotationDeg}>
      <StaticLayer>
        <Path d={path} fill={paint.white} stroke={paint.gauge} strokeWidth={1} />
        <Circle r={7} fill={paint.metal} />
      </StaticLayer>
    </MovingLayer>
  );
}
