import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { AirspeedIndicator } from '@/components/instruments/airspeed-indicator';
import { Altimeter } from '@/components/instruments/altimeter';
import { AttitudeIndicator } from '@/components/instruments/attitude-indicator';
import { DeferredInstrument } from '@/components/instruments/deferred-instrument';
import { HeadingIndicator } from '@/components/instruments/heading-indicator';
import { formatHeading } from '@/aviation/angles';
import type { FlightAnimation } from '@/content/flight-schema';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { sampleFrames } from '../drawing/draw-frame';
import { LiveReadout } from './live-readout';

const INSTRUMENT_SIZE = 70;
const HELICOPTER_AIRSPEED_SCALE = { minKt: 0, maxKt: 120, arcs: [] };

function useSampledValue(values: number[], progress: SharedValue<number>): DerivedValue<number> {
  return useDerivedValue(() => sampleFrames(values, progress.get()));
}

interface ReadoutProps {
  label: string;
  text: DerivedValue<string>;
  children: ReactElement;
}

function Readout({ label, text, children }: ReadoutProps): ReactElement {
  return (
    <View className="flex-1 items-center gap-0.5">
      <DeferredInstrument size={INSTRUMENT_SIZE}>{children}</DeferredInstrument>
      <LiveReadout label={label} text={text} />
    </View>
  );
}

interface FlightInstrumentsProps {
  animation: FlightAnimation;
  progress: SharedValue<number>;
}

export const FlightInstruments = memo(function FlightInstruments({
  animation,
  progress,
}: FlightInstrumentsProps): ReactElement {
  const { frames, aircraft } = animation;
  const airspeedKt = useSampledValue(frames.airspeedKt, progress);
  const pitchDeg = useSampledValue(frames.pitchDeg, progress);
  const bankDeg = useSampledValue(frames.bankDeg, progress);
  const altitudeFt = useSampledValue(frames.altitudeFt, progress);
  const headingDeg = useSampledValue(frames.headingDeg, progress);

  const isBankShown = frames.bankDeg.some((value) => Math.abs(value) > 3);
  const airspeedText = useDerivedValue(() => `${Math.round(airspeedKt.get())} kt`);
  const attitudeText = useDerivedValue(() =>
    isBankShown
      ? `Bank ${Math.abs(Math.round(bankDeg.get()))}°`
      : `Pitch ${Math.round(pitchDeg.get())}°`,
  );
  const altitudeText = useDerivedValue(() => `${Math.round(altitudeFt.get())} AGL`);
  const headingText = useDerivedValue(() => `${formatHeading(headingDeg.get())}°`);

  return (
    <View className="flex-row px-1 pb-1.5 pt-2" style={{ backgroundColor: paint.panel }}>
      <Readout label="Airspeed" text={airspeedText}>
        <AirspeedIndicator
          size={INSTRUMENT_SIZE}
          airspeedKt={airspeedKt}
          {...(aircraft === 'helicopter' && HELICOPTER_AIRSPEED_SCALE)}
        />
      </Readout>
      <Readout label="Attitude" text={attitudeText}>
        <AttitudeIndicator size={INSTRUMENT_SIZE} pitchDeg={pitchDeg} bankDeg={bankDeg} />
      </Readout>
      <Readout label="Height in feet" text={altitudeText}>
        <Altimeter size={INSTRUMENT_SIZE} altitudeFt={altitudeFt} />
      </Readout>
      <Readout label="Heading" text={headingText}>
        <HeadingIndicator size={INSTRUMENT_SIZE} headingDeg={headingDeg} />
      </Readout>
    </View>
  );
});
