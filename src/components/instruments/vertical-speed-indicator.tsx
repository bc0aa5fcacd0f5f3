import { memo, type ReactElement } from 'react';

import type { AnimatedNumber } from '../animated-number';
import { Dial } from './dial';

interface VerticalSpeedIndicatorProps {
  size: number;
  verticalSpeedFpm: AnimatedNumber;
}

/** Zero is at nine o'clock, and a climb turns the needle clockwise. */
export const VerticalSpeedIndicator = memo(function VerticalSpeedIndicator({
  size,
  verticalSpeedFpm,
}: VerticalSpeedIndicatorProps): ReactElement {
  return (
    <Dial
      label="Vertical speed indicator"
      size={size}
      value={verticalSpeedFpm}
      min={-2000}
      max={2000}
      majorStep={500}
      minorStep={100}
      startDeg={100}
      endDeg={440}
      title="UP"
      caption="DN · 100 FPM"
      formatLabel={(feetPerMinute) => String(Math.abs(feetPerMinute) / 100)}
    />
  );
});
