import { memo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { useAnimatedNumber, type AnimatedNumber } from '../animated-number';
import { createRange } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { formatCardLabel } from './compass-card';
import { InstrumentCase, MovingLayer, StaticLayer } from './instrument-case';

const UNITS_PER_DEG = 1.7;
/** The strip runs past both ends of the circle, so the window is full on any heading. */
const OVERLAP_DEG = 60;

// The pilot sees the rear of the card, so bearings increase to the left.
function computeStripX(bearingDeg: number): number {
  return (180 - bearingDeg) * UNITS_PER_DEG;
}

function createStripTickPath(stepDeg: number, length: number): string {
  return createRange(-OVERLAP_DEG, 360 + OVERLAP_DEG, stepDeg)
    .map((bearingDeg) => `M${computeStripX(bearingDeg)} 28v${-length}`)
    .join('');
}

interface MagneticCompassProps {
  size: number;
  headingDeg: AnimatedNumber;
}

export const MagneticCompass = memo(function MagneticCompass({
  size,
  headingDeg,
}: MagneticCompassProps): ReactElement {
  const heading = useAnimatedNumber(headingDeg);
  const stripOffset = useDerivedValue(
    () => ((((heading.get() % 360) + 360) % 360) - 180) * UNITS_PER_DEG,
  );
  return (
    <InstrumentCase label="Magnetic compass" size={size}>
      <MovingLayer offsetX={stripOffset}>
        <StaticLayer width={(360 + 2 * OVERLAP_DEG) * UNITS_PER_DEG} height={80}>
          <Path d={createStripTickPath(5, 12)} stroke={paint.white} strokeWidth={1.4} />
          <Path d={createStripTickPath(10, 22)} stroke={paint.white} strokeWidth={2} />
          {createRange(-OVERLAP_DEG, 360 + OVERLAP_DEG, 30).map((bearingDeg) => (
            <SvgLabel key={bearingDeg} x={computeStripX(bearingDeg)} y={-12} size={24}>
              {formatCardLabel((bearingDeg + 360) % 360)}
            </SvgLabel>
          ))}
        </StaticLayer>
      </MovingLayer>
      <StaticLayer>
        <Path d="M-100-100H100V100H-100zM-76-38V38H76V-38z" fillRule="evenodd" fill={paint.panel} />
        <Rect
          x={-76}
          y={-38}
          width={152}
          height={76}
          rx={6}
          stroke={paint.metal}
          strokeWidth={4}
          fill="none"
        />
        <Path d="M0-36V36" stroke={paint.yellow} strokeWidth={2} />
      </StaticLayer>
    </InstrumentCase>
  );
});
