import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Altimeter } from '@/components/instruments/altimeter';
import { AttitudeIndicator } from '@/components/instruments/attitude-indicator';
import { DeferredInstrument } from '@/components/instruments/deferred-instrument';
import { Dial } from '@/components/instruments/dial';
import type { Handbook, Range } from '@/content/aircraft-schema';
import { AirspeedGauge } from '@/features/aircraft';

import { BandReadout } from './band-readout';
import type { Attitude } from './use-attitude';
import type { Flight } from './use-flight';

const ROTOR_SCALES = {
  '%': { min: 60, max: 120, majorStep: 10, minorStep: 5 },
  RPM: { min: 300, max: 700, majorStep: 100, minorStep: 25 },
};

interface GaugeClusterProps {
  handbook: Handbook;
  flight: Flight;
  attitude: Attitude;
  band?: Range;
  /** The diameter of the gauge that the pilot has to hold. */
  size: number;
}

export function GaugeCluster({
  handbook,
  flight,
  attitude,
  band,
  size,
}: GaugeClusterProps): ReactElement {
  const { state } = flight;
  const { rotor } = handbook;
  const value = useDerivedValue(() => state.get().value);
  const secondarySize = Math.round(size * 0.68);

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <DeferredInstrument size={size}>
        {rotor ? (
          <Dial
            label="Rotor tachometer"
            caption={rotor.unit === '%' ? 'ROTOR %' : 'ROTOR'}
            value={value}
            size={size}
            {...ROTOR_SCALES[rotor.unit]}
            arcs={rotor.powerOffRange.map((limit) => ({ color: 'red', from: limit, to: limit }))}
            targetBand={band && { from: band[0], to: band[1] }}
          />
        ) : (
          <AirspeedGauge handbook={handbook} value={value} band={band} size={size} />
        )}
      </DeferredInstrument>
      <View className="gap-1.5" style={{ width: secondarySize * 2 + 6 }}>
        <View className="flex-row gap-1.5">
          <DeferredInstrument size={secondarySize}>
            <AttitudeIndicator
              pitchDeg={attitude.pitchDeg}
              bankDeg={attitude.bankDeg}
              size={secondarySize}
            />
          </DeferredInstrument>
          <DeferredInstrument size={secondarySize}>
            <Altimeter altitudeFt={attitude.altitudeFt} size={secondarySize} />
          </DeferredInstrument>
        </View>
        <BandReadout handbook={handbook} flight={flight} />
      </View>
    </View>
  );
}
