import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { AircraftSymbol } from '../aircraft-symbol';
import type { AnimatedNumber } from '../animated-number';
import { createRange, createTickPath } from '../svg-geometry';
import { CompassCard } from './compass-card';
import { InstrumentCase, StaticLayer } from './instrument-case';

interface HeadingIndicatorProps {
  size: number;
  headingDeg: AnimatedNumber;
}

export const HeadingIndicator = memo(function HeadingIndicator({
  size,
  headingDeg,
}: HeadingIndicatorProps): ReactElement {
  return (
    <InstrumentCase label="Heading indicator" size={size}>
      <CompassCard bearingDeg={headingDeg} />
      <StaticLayer>
        <Path
          d={createTickPath(createRange(45, 315, 45), 87, 95)}
          stroke={paint.yellow}
          strokeWidth={3}
        />
        <Path d="M0-80l-7-15H7zM-1-56h2v30h-2z" fill={paint.yellow} />
        <AircraftSymbol scale={2.2} color={paint.yellow} />
      </StaticLayer>
    </InstrumentCase>
  );
});
