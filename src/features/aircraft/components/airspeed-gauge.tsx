import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { Dial } from '@/components/instruments/dial';
import type { Handbook, Range } from '@/content/aircraft-schema';

const SCALE_STEP = 20;
const UNMARKED_SCALE_MAXIMUM = 180;

interface AirspeedGaugeProps {
  handbook: Handbook;
  value: number | SharedValue<number>;
  band?: Range;
  size: number;
}

/** An airspeed indicator with the aircraft's own unit and markings. */
export function AirspeedGauge({ handbook, value, band, size }: AirspeedGaugeProps): ReactElement {
  const { unit, arcs, redline } = handbook.airspeed;
  const markings = arcs.map(({ color, range }) => ({ color, from: range[0], to: range[1] }));
  return (
    <Dial
      label="Airspeed indicator"
      caption={unit}
      value={value}
      size={size}
      min={handbook.rotor ? 0 : SCALE_STEP}
      max={redline ? (Math.floor(redline / SCALE_STEP) + 1) * SCALE_STEP : UNMARKED_SCALE_MAXIMUM}
      majorStep={SCALE_STEP}
      minorStep={SCALE_STEP / 2}
      arcs={redline ? [...markings, { color: 'red', from: redline, to: redline }] : markings}
      targetBand={band && { from: band[0], to: band[1] }}
    />
  );
}
