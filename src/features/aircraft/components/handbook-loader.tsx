import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, ErrorView, LoadingView } from '@/components/state-views';
import type { Handbook } from '@/content/aircraft-schema';

import { findAircraft, type Aircraft } from '../catalog';
import { useHandbook } from '../queries';

interface HandbookLoaderProps {
  aircraftId: string;
  children: (aircraft: Aircraft, handbook: Handbook) => ReactElement;
}

/** Renders a whole screen for the loading, error and unknown-aircraft states. */
export function HandbookLoader({ aircraftId, children }: HandbookLoaderProps): ReactElement {
  const navigation = useNavigation();
  const aircraft = findAircraft(aircraftId);
  const { data: handbook, isError, refetch } = useHandbook(aircraft?.id);

  if (!aircraft) {
    return (
      <Screen>
        <EmptyView
          pose="thinking"
          title="Aircraft not found"
          message="This version of Runup doesn't have that aircraft."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (handbook) return children(aircraft, handbook);
  return (
    <Screen title={aircraft.name}>
      {isError ? (
        <ErrorView message="This aircraft couldn't be opened." onRetry={() => void refetch()} />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
