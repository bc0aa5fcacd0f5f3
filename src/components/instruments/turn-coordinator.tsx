import { memo, type ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import type { AnimatedNumber } from '../animated-number';
import { createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { InstrumentCase, MovingLayer, StaticLayer } from './instrument-case';
import { useScaledReading } from './use-scaled-reading';

const STANDARD_RATE_DEG_PER_SEC = 3;
const STANDARD_RATE_INDEX_DEG = 20;
const BALL_TRAVEL = 30;

interface TurnCoordinatorProps {
  size: number;
  /** Positive is a right turn. */
  turnRateDegPerSec: AnimatedNumber;
  /** From -1 (full left) to 1 (full right). */
  ballOffset?: AnimatedNumber;
}

export const TurnCoordinator = memo(function TurnCoordinator({
  size,
  turnRateDegPerSec,
  ballOffset = 0,
}: TurnCoordinatorProps): ReactElement {
  const wingDeg = useScaledReading(turnRateDegPerSec, {
    factor: STANDARD_RATE_INDEX_DEG / STANDARD_RATE_DEG_PER_SEC,
    min: -45,
    max: 45,
  });
  const ballX = useScaledReading(ballOffset, {
    factor: BALL_TRAVEL,
    min: -BALL_TRAVEL,
    max: BALL_TRAVEL,
  });
  const indexAnglesDeg = [-90 - STANDARD_RATE_INDEX_DEG, -90, 90, 90 + STANDARD_RATE_INDEX_DEG];
  return (
    <InstrumentCase label="Turn coordinator" size={size}>
      <StaticLayer>
        <Path d={createTickPath(indexAnglesDeg, 76, 93)} stroke={paint.white} strokeWidth={5} />
        <SvgLabel x={-67} y={46} size={16}>
          L
        </SvgLabel>
        <SvgLabel x={67} y={46} size={16}>
          R
        </SvgLabel>
        <SvgLabel y={75} size={10} color={paint.concrete}>
          2 MIN
        </SvgLabel>
        <Rect x={-42} y={39} width={84} height={22} rx={11} fill={paint.metalLight} />
        <Path d="M-11 39v22M11 39v22" stroke={paint.gauge} strokeWidth={1.6} />
      </StaticLayer>
      <MovingLayer offsetX={ballX}>
        <StaticLayer>
          <Circle cy={50} r={9} fill={paint.black} />
        </StaticLayer>
      </MovingLayer>
      <MovingLayer rotationDeg={wingDeg}>
        <StaticLayer>
          <Path
            d="M-71-2H71v3L0 6-71 1zM-22-13h44v3h-44zM-2.5-8L-1-28h2L2.5-8z"
            fill={paint.white}
          />
          <Circle r={11} fill={paint.white} />
        </StaticLayer>
      </MovingLayer>
    </InstrumentCase>
  );
});
