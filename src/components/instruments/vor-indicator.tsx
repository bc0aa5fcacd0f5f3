import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { SvgLabel } from '../svg-label';
import { CompassCard } from './compass-card';
import {
  DeviationScale,
  OffFlag,
  useNeedleOffset,
  type CourseDeviationProps,
} from './course-deviation';
import { InstrumentCase, MovingLayer, StaticLayer } from './instrument-case';

const flagSymbols = {
  to: (
    <G>
      <Path d="M24-40l8 12H16z" fill={paint.white} />
      <SvgLabel x={24} y={-18}>
        TO
      </SvgLabel>
    </G>
  ),
  from: (
    <G>
      <Path d="M24 40l8-12H16z" fill={paint.white} />
      <SvgLabel x={24} y={18}>
        FR
      </SvgLabel>
    </G>
  ),
  off: <OffFlag />,
};

export const VorIndicator = memo(function VorIndicator({
  size,
  courseDeg,
  deflectionDots,
  flag,
  glideslopeDots,
}: CourseDeviationProps): ReactElement {
  const courseOffset = useNeedleOffset(deflectionDots, 'horizontal');
  const glideslopeOffset = useNeedleOffset(glideslopeDots ?? 0, 'vertical');
  const hasGlideslope = glideslopeDots !== undefined;
  return (
    <InstrumentCase label="VOR indicator" size={size}>
      <CompassCard bearingDeg={courseDeg} />
      <StaticLayer>
        <Circle r={58} fill={paint.panelInset} stroke={paint.metal} />
        <Path d="M0-80l-7-15H7zM0 84l-4 11h8z" fill={paint.yellow} />
        <DeviationScale />
        {hasGlideslope && <DeviationScale transform="rotate(90)" />}
        {flagSymbols[flag]}
      </StaticLayer>
      {hasGlideslope && (
        <MovingLayer offsetY={glideslopeOffset}>
          <StaticLayer>
            <Path d="M-42 0h84" stroke={paint.yellow} strokeWidth={3} strokeLinecap="round" />
          </StaticLayer>
        </MovingLayer>
      )}
      <MovingLayer offsetX={courseOffset}>
        <StaticLayer>
          <Path d="M0-42v84" stroke={paint.yellow} strokeWidth={3} strokeLinecap="round" />
        </StaticLayer>
      </MovingLayer>
    </InstrumentCase>
  );
});
