import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findAircraft } from '@/features/aircraft';

export function AircraftIllustration({ aircraftId }: { aircraftId: string }): ReactElement | null {
  const aircraft = findAircraft(aircraftId);
  if (!aircraft) return null;
  return (
    <View className="items-center rounded-xl bg-primary-tint py-3">
      <aircraft.Drawing width={220} />
    </View>
  );
}
