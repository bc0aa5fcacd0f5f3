import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { Circle, G, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { SvgLabel } from '../svg-label';
import { useScaledReading } from './use-scaled-reading';

const UNITS_PER_DOT = 9;
const FULL_SCALE_OFFSET = 5 * UNITS_PER_DOT;

export interface CourseDeviationProps {
  size: number;
  courseDeg: AnimatedNumber;
  /** Positive is right; 5 is full scale. */
  deflectionDots: AnimatedNumber;
  flag: 'to' | 'from' | 'off';
  /** Positive is up. Without it, the instrument has no glideslope scale. */
  glideslopeDots?: AnimatedNumber;
}

export function useNeedleOffset(
  dots: AnimatedNumber,
  axis: 'horizontal' | 'vertical',
): DerivedValue<number> {
  const factor = axis === 'horizontal' ? UNITS_PER_DOT : -UNITS_PER_DOT;
  return useScaledReading(dots, { factor, min: -FULL_SCALE_OFFSET, max: FULL_SCALE_OFFSET });
}

/** Five dots on each side of the centre. */
export function DeviationScale({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={4} stroke={paint.white} strokeWidth={1.3} fill="none" />
      {[-5, -4, -3, -2, -1, 1, 2, 3, 4, 5].map((dot) => (
        <Circle key={dot} cx={dot * UNITS_PER_DOT} r={2} fill={paint.white} />
      ))}
    </G>
  );
}

export function OffFlag(): ReactElement {
  return (
    <G transform="translate(24 -22)">
      <Rect x={-15} y={-8} width={30} height={16} rx={2} fill={paint.signRed} />
      <SvgLabel size={12}>OFF</SvgLabel>
    </G>
  );
}
