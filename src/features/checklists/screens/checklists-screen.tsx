import type { ReactElement } from 'react';

import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';
import { AircraftPicker, useChosenAircraft } from '@/features/aircraft';

import { AircraftHub } from '../components/aircraft-hub';

export function ChecklistsScreen({ footer }: { footer?: ReactElement }): ReactElement {
  const { aircraft } = useChosenAircraft();
  return (
    // The key resets the scroll position and the open groups when the aircraft changes.
    <Screen key={aircraft?.id} header="large" title="Checklists">
      {aircraft === undefined && <LoadingView />}
      {aircraft === null && (
        <>
          <GradientBanner
            title="What do you fly?"
            subtitle="Read its emergencies, recall them, then fly them in the cockpit."
            illustration={<Mascot pose="reading" size={104} />}
          />
          <AircraftPicker />
        </>
      )}
      {aircraft && <AircraftHub aircraft={aircraft} />}
      {footer}
    </Screen>
  );
}
