import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import type { ScreenProps } from '@/utils/navigation-types';

import { AircraftPicker } from '../components/aircraft-picker';

export function AircraftPickerScreen({ navigation }: ScreenProps<'AircraftPicker'>): ReactElement {
  return (
    <Screen title="Your aircraft">
      <AircraftPicker onChosen={navigation.goBack} />
    </Screen>
  );
}
