import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { EmptyView, ErrorView, LoadingView, LockedView } from '@/components/state-views';
import { TrainingBanner } from '@/components/training-banner';
import { FREE_AIRPORT_RADIUS_SM } from '@/features/pro';

import { computeHomeDistanceSm, formatMiles } from '../airport-list';
import type { AirportData } from '../airport-data';
import { useAirportData, useHomeAirport } from '../queries';
import { useAirportAccess } from '../use-airport-access';
import { RunwayDiagram } from './runway-diagram';

interface AirportGateProps {
  ident: string;
  /** The title while the airport is loading, missing or locked. */
  title: string;
  children: (data: AirportData) => ReactElement;
}

/** Every airport screen is behind this, so a deep link meets the same free radius as the list. */
export function AirportGate({ ident, title, children }: AirportGateProps): ReactElement {
  const navigation = useNavigation();
  const { data, isLoading, isError, retry } = useAirportData(ident);
  const home = useHomeAirport();
  const distanceSm = data && computeHomeDistanceSm(home, data.airport);
  const { isLocked, requireAccess } = useAirportAccess(distanceSm);
  if (data && !isError && !isLocked) return children(data);

  function renderState(): ReactElement {
    if (isError)
      return <ErrorView message="The airport's data could not be read." onRetry={retry} />;
    if (isLoading) return <LoadingView />;
    if (!data) {
      return (
        <EmptyView
          pose="thinking"
          title="Airport not found"
          message="Search for it by name or city."
          action={{ label: 'Search airports', onPress: () => navigation.navigate('Approaches') }}
        />
      );
    }
    return (
      <LockedView
        title={
          distanceSm === undefined
            ? data.airport.name
            : `${data.airport.ident} is ${formatMiles(distanceSm)} from home`
        }
        message={`Airports within ${FREE_AIRPORT_RADIUS_SM} miles of home are free. Pro opens every airport.`}
        preview={
          <View className="items-center">
            <RunwayDiagram site={data} size={180} />
          </View>
        }
        onUnlock={() => requireAccess()}
      />
    );
  }

  return (
    <Screen title={title}>
      <TrainingBanner />
      {renderState()}
    </Screen>
  );
}
