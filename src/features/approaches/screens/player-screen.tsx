import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';
import type { ScreenProps } from '@/utils/navigation-types';

import { AirportGate } from '../components/airport-gate';
import { ApproachPlayer } from '../components/approach-player';

export function PlayerScreen({ route, navigation }: ScreenProps<'ApproachPlayer'>): ReactElement {
  const { airport, approach: approachId } = route.params;
  return (
    <AirportGate ident={airport} title="Approach">
      {(data) => {
        const approach = data.approaches.find(({ id }) => id === approachId);
        return approach ? (
          <ApproachPlayer key={`${airport} ${approachId}`} data={data} approach={approach} />
        ) : (
          <Screen title={data.airport.ident}>
            <EmptyView
              pose="thinking"
              title="Approach not found"
              message="It is not in this data cycle."
              action={{
                label: 'See the approaches',
                onPress: () => navigation.replace('ApproachAirport', { airport }),
              }}
            />
          </Screen>
        );
      }}
    </AirportGate>
  );
}
