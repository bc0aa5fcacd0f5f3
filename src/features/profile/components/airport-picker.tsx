import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { OptionCard } from '@/components/option-card';
import { SearchField } from '@/components/search-field';
import { ErrorView, LoadingView } from '@/components/state-views';
import type { Airport } from '@/content/airport-schema';
import { findAirport, findNearestAirports, searchAirports } from '@/content/airport-search';
import { useAirportIndex } from '@/content/airports';
import { useServices } from '@/services/services-context';

const RESULT_LIMIT = 6;

type ListedAirport = Airport & { distanceNm?: number };

interface AirportPickerProps {
  selectedIdent?: string;
  onSelect(airport: Airport): void;
}

function describeLocation({ city, state, distanceNm }: ListedAirport): string {
  const locality = `${city}, ${state}`;
  return distanceNm === undefined ? locality : `${locality} · ${Math.round(distanceNm)} NM away`;
}

/** Finds an airport by search or by the device's location. The parent provides the scrolling. */
export function AirportPicker({ selectedIdent, onSelect }: AirportPickerProps): ReactElement {
  const { location } = useServices();
  const { data: index, isError, refetch } = useAirportIndex();
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query).trim();
  const positionRequest = useMutation({
    mutationFn: location.getPosition,
    onMutate: () => setQuery(''),
  });
  const position = positionRequest.data === 'denied' ? undefined : positionRequest.data;

  const airports = useMemo((): ListedAirport[] => {
    if (!index) return [];
    if (searchText) return searchAirports(index, searchText, RESULT_LIMIT);
    if (position) return findNearestAirports(index, position, { limit: RESULT_LIMIT });
    const selectedAirport = selectedIdent && findAirport(index, selectedIdent);
    return selectedAirport ? [selectedAirport] : [];
  }, [index, position, searchText, selectedIdent]);

  function getNotice(): string | undefined {
    if (!index || airports.length > 0) return undefined;
    if (searchText) return `No US airport matches “${searchText}”. Try its identifier or city.`;
    if (positionRequest.data === 'denied')
      return 'Location is off for Runup. Search for your airport instead.';
    if (positionRequest.isError)
      return 'Your location could not be found. Search for your airport instead.';
    return position && 'No US airport is near you. Search for one instead.';
  }

  if (isError)
    return <ErrorView message="The airport list did not open." onRetry={() => void refetch()} />;
  const notice = getNotice();
  return (
    <View className="gap-2">
      <SearchField label="Identifier, name or city" value={query} onChangeText={setQuery} />
      {!searchText && !position && (
        <Button
          label="Use my location"
          icon={LocateFixed}
          variant="outline"
          size="small"
          loading={positionRequest.isPending}
          onPress={() => positionRequest.mutate()}
        />
      )}
      {notice && <Notice tone="warning" message={notice} />}
      {!index && searchText !== '' && <LoadingView />}
      {airports.map((airport) => (
        <OptionCard
          key={airport.ident}
          title={`${airport.ident} · ${airport.name}`}
          subtitle={describeLocation(airport)}
          icon={airport.kind === 'heliport' ? 'helicopter' : 'round-pushpin'}
          selected={airport.ident === selectedIdent}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(airport);
          }}
        />
      ))}
    </View>
  );
}
