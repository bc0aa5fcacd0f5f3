import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { LiveText } from '@/components/live-text';
import type { Handbook } from '@/content/aircraft-schema';
import { illustrationColors } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';

import { formatUnitSuffix } from '../format-band';
import type { Flight } from './use-flight';

const AIRSPEED_LABELS = { low: 'too slow', inside: 'in the band', high: 'too fast' };
const ROTOR_LABELS = { low: 'rotor low', inside: 'in the band', high: 'rotor high' };

export function BandReadout({
  handbook,
  flight: { state, task },
}: {
  handbook: Handbook;
  flight: Flight;
}): ReactElement {
  const { success, danger } = useThemeColors();
  const unitSuffix = formatUnitSuffix(handbook);
  const labels = handbook.rotor ? ROTOR_LABELS : AIRSPEED_LABELS;

  const status = useDerivedValue(() => {
    const { band } = task.get();
    if (!band) return null;
    if (state.get().value < band[0]) return 'low';
    return state.get().value > band[1] ? 'high' : 'inside';
  });
  const text = useDerivedValue(() => {
    const currentStatus = status.get();
    if (!currentStatus) return 'No band to hold';
    // Rounded away from the band, so that a limit is never shown as outside itself.
    const { value } = state.get();
    const readings = { low: Math.floor(value), inside: Math.round(value), high: Math.ceil(value) };
    return `${readings[currentStatus]}${unitSuffix} · ${labels[currentStatus]}`;
  });
  const backgroundStyle = useAnimatedStyle(() => {
    if (!status.get()) return { backgroundColor: illustrationColors.metal };
    return { backgroundColor: status.get() === 'inside' ? success.edge : danger.fill };
  });

  return (
    <Animated.View style={[{ borderRadius: 14 }, backgroundStyle]}>
      <LiveText
        label={handbook.rotor ? 'Rotor speed' : 'Airspeed'}
        text={text}
        style={{ width: '100%', height: 28, fontSize: 14, textAlign: 'center' }}
      />
    </Animated.View>
  );
}
