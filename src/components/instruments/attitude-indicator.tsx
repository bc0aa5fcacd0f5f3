import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { createArcPath, createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { InstrumentCase, MovingLayer, StaticLayer } from './instrument-case';
import { useScaledReading } from './use-scaled-reading';

const UNITS_PER_PITCH_DEG = 2.2;
const MAX_HORIZON_OFFSET = 66;

interface AttitudeIndicatorProps {
  size: number;
  /** Positive is nose up. */
  pitchDeg: AnimatedNumber;
  /** Positive is right wing down. */
  bankDeg: AnimatedNumber;
}

export const AttitudeIndicator = memo(function AttitudeIndicator({
  size,
  pitchDeg,
  bankDeg,
}: AttitudeIndicatorProps): ReactElement {
  // The horizon moves opposite to the aircraft.
  const horizonDeg = useScaledReading(bankDeg, { factor: -1 });
  const horizonOffset = useScaledReading(pitchDeg, {
    factor: UNITS_PER_PITCH_DEG,
    min: -MAX_HORIZON_OFFSET,
    max: MAX_HORIZON_OFFSET,
  });
  return (
    <InstrumentCase label="Attitude indicator" size={size}>
      <MovingLayer rotationDeg={horizonDeg} offsetY={horizonOffset}>
        <StaticLayer height={320}>
          <Rect x={-100} y={-160} width={200} height={160} fill={paint.sky} />
          <Rect x={-100} y={0} width={200} height={160} fill={paint.ground} />
          <Path d="M-100 0H100" stroke={paint.white} strokeWidth={2.5} />
          {[-15, -5, 5, 15].map((markDeg) => (
            <Path
              key={markDeg}
              d={`M-9 ${markDeg * UNITS_PER_PITCH_DEG}h18`}
              stroke={paint.white}
              strokeWidth={1.5}
            />
          ))}
          {[-20, -10, 10, 20].map((markDeg) => (
            <G key={markDeg} transform={`translate(0 ${markDeg * UNITS_PER_PITCH_DEG})`}>
              <Path d="M-20 0h40" stroke={paint.white} strokeWidth={2} />
              <SvgLabel x={-30} size={11}>
                {Math.abs(markDeg)}
              </SvgLabel>
              <SvgLabel x={30} size={11}>
                {Math.abs(markDeg)}
              </SvgLabel>
            </G>
          ))}
        </StaticLayer>
      </MovingLayer>
      <MovingLayer rotationDeg={horizonDeg}>
        <StaticLayer>
          <Path
            d={createArcPath(-90, 90, 86)}
            stroke={paint.skyDeep}
            strokeWidth={20}
            fill="none"
          />
          <Path d={createArcPath(90, 270, 86)} stroke={paint.ground} strokeWidth={20} fill="none" />
          <Circle r={76} stroke={paint.gauge} strokeOpacity={0.4} fill="none" />
          <Path
            d={createTickPath([-90, -60, -30, 30, 60, 90], 76, 94)}
            stroke={paint.white}
            strokeWidth={3}
          />
          <Path
            d={createTickPath([-20, -10, 10, 20], 76, 87)}
            stroke={paint.white}
            strokeWidth={2}
          />
          <Path d="M0-76l-8-17H8z" fill={paint.white} />
        </StaticLayer>
      </MovingLayer>
      <StaticLayer>
        <G fill={paint.yellow} stroke={paint.gauge} strokeWidth={1}>
          <Path d="M0-76l-7 14H7z" />
          <Path d="M-58-2.5h44V10h-5V2.5h-39zM58-2.5H14V10h5V2.5h39z" />
          <Circle r={3.5} />
        </G>
      </StaticLayer>
    </InstrumentCase>
  );
});
