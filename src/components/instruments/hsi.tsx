import { memo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { AircraftSymbol } from '../aircraft-symbol';
import { useAnimatedNumber, type AnimatedNumber } from '../animated-number';
import { CompassCard } from './compass-card';
import {
  DeviationScale,
  OffFlag,
  useNeedleOffset,
  type CourseDeviationProps,
} from './course-deviation';
import { InstrumentCase, MovingLayer, StaticLayer } from './instrument-case';
import { useScaledReading } from './use-scaled-reading';

/** The glideslope scale is shortened to fit between the card and the bezel. */
const GLIDESLOPE_SCALE = 0.7;

interface HsiProps extends CourseDeviationProps {
  headingDeg: AnimatedNumber;
}

export const Hsi = memo(function Hsi({
  size,
  headingDeg,
  courseDeg,
  deflectionDots,
  flag,
  glideslopeDots,
}: HsiProps): ReactElement {
  const heading = useAnimatedNumber(headingDeg);
  const course = useAnimatedNumber(courseDeg);
  const arrowDeg = useDerivedValue(() => course.get() - heading.get());
  const barOffset = useNeedleOffset(deflectionDots, 'horizontal');
  const glideslopeOffset = useScaledReading(useNeedleOffset(glideslopeDots ?? 0, 'vertical'), {
    factor: GLIDESLOPE_SCALE,
  });
  const hasGlideslope = glideslopeDots !== undefined;
  const cardRadius = hasGlideslope ? 77 : 88;
  const tipRadius = cardRadius - 10;

  return (
    <InstrumentCase label="Horizontal situation indicator" size={size}>
      <CompassCard bearingDeg={headingDeg} radius={cardRadius} />
      <MovingLayer rotationDeg={arrowDeg}>
        <StaticLayer>
          <DeviationScale />
          <Path
            d={`M0 ${-tipRadius}l6 14H2V-32h-4V${14 - tipRadius}h-4zM-2 32h4V${tipRadius - 6}h-4z`}
            fill={paint.green}
          />
          {flag === 'to' && <Path d="M16-32l8 14H8z" fill={paint.white} />}
          {flag === 'from' && <Path d="M16 32l8-14H8z" fill={paint.white} />}
        </StaticLayer>
        <MovingLayer offsetX={barOffset}>
          <StaticLayer>
            <Path d="M0-30v60" stroke={paint.green} strokeWidth={4} />
          </StaticLayer>
        </MovingLayer>
      </MovingLayer>
      <StaticLayer>
        <Path d={`M0 ${9 - cardRadius}l-7-16H7z`} fill={paint.yellow} />
        <AircraftSymbol scale={0.7} color={paint.yellow} />
        {hasGlideslope && (
          <DeviationScale transform={`translate(85 0) rotate(90) scale(${GLIDESLOPE_SCALE})`} />
        )}
        {flag === 'off' && <OffFlag />}
      </StaticLayer>
      {hasGlideslope && (
        <MovingLayer offsetY={glideslopeOffset}>
          <StaticLayer>
            <Path d="M85-7l6 7-6 7-6-7z" fill={paint.green} />
          </StaticLayer>
        </MovingLayer>
      )}
    </InstrumentCase>
  );
});
