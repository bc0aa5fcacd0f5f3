import { memo, type ReactElement } from 'react';

import type { AnimatedNumber } from '../animated-number';
import { Dial, type DialArc, type DialBand } from './dial';

/** The markings that figureSchema documents for an airspeed figure. */
const DEFAULT_ARCS: DialArc[] = [
  { from: 40, to: 85, color: 'white' },
  { from: 48, to: 129, color: 'green' },
  { from: 129, to: 163, color: 'yellow' },
  { from: 163, to: 163, color: 'red' },
];

interface AirspeedIndicatorProps {
  size: number;
  airspeedKt: AnimatedNumber;
  minKt?: number;
  maxKt?: number;
  arcs?: readonly DialArc[];
  targetBand?: DialBand;
  caption?: string;
}

export const AirspeedIndicator = memo(function AirspeedIndicator({
  airspeedKt,
  minKt = 40,
  maxKt = 200,
  arcs = DEFAULT_ARCS,
  caption = 'KNOTS',
  ...dialProps
}: AirspeedIndicatorProps): ReactElement {
  const majorStep = maxKt - minKt > 200 ? 40 : 20;
  return (
    <Dial
      label="Airspeed indicator"
      value={airspeedKt}
      min={minKt}
      max={maxKt}
      majorStep={majorStep}
      minorStep={majorStep / 4}
      startDeg={22}
      endDeg={338}
      restDeg={0}
      caption={caption}
      arcs={arcs}
      {...dialProps}
    />
  );
});
