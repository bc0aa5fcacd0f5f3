import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { computeDistanceNm, formatDecimal } from '@/aviation';
import type { ColorIconName } from '@/components/color-icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SearchField } from '@/components/search-field';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { LoadingView } from '@/components/state-views';
import { findNearestAirports } from '@/content/airport-search';

import type { Waypoint } from '../plan';
import { convertAirport, searchRoutePoints } from './find-waypoints';
import { useWaypointSources } from './use-waypoint-sources';

const NEARBY_COUNT = 10;
const KIND_ICONS: Record<Waypoint['kind'], ColorIconName> = {
  airport: 'small-airplane',
  navaid: 'satellite-antenna',
  fix: 'triangular-flag',
};

interface WaypointSearchProps {
  isAirportOnly: boolean;
  /** Distances and suggestions are from this point. */
  origin: Waypoint | undefined;
  onSelect: (waypoint: Waypoint) => void;
}

function WaypointSearch({ isAirportOnly, origin, onSelect }: WaypointSearchProps): ReactElement {
  const sources = useWaypointSources();
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query).trim();
  const matches = useMemo(() => {
    if (!sources) return [];
    if (searchText)
      return searchRoutePoints(
        isAirportOnly ? { ...sources, fixes: undefined } : sources,
        searchText,
        origin,
      );
    const nearbyAirports = origin
      ? findNearestAirports(sources.airports, origin, { limit: NEARBY_COUNT })
      : [];
    return nearbyAirports
      .filter(({ ident }) => ident !== origin?.ident)
      .map((airport) => ({ waypoint: convertAirport(airport), locality: airport.city }));
  }, [isAirportOnly, origin, searchText, sources]);

  return (
    <>
      <SearchField label="Identifier or name" value={query} onChangeText={setQuery} />
      {!sources && <LoadingView />}
      {sources && searchText !== '' && matches.length === 0 && (
        <Notice
          tone="warning"
          message={`Nothing matches “${searchText}”. Try an identifier or a city.`}
        />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ flex: 1 }}
      >
        {!searchText && matches.length > 0 && <SectionLabel title={`Near ${origin?.ident}`} />}
        {matches.map(({ waypoint, locality }, index) => (
          <ListRow
            key={index}
            variant="plain"
            icon={KIND_ICONS[waypoint.kind]}
            title={`${waypoint.ident} · ${waypoint.name}`}
            subtitle={[
              locality,
              origin && `${formatDecimal(computeDistanceNm(origin, waypoint))} NM away`,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onSelect(waypoint)}
          />
        ))}
      </ScrollView>
    </>
  );
}

export function WaypointSheet({
  visible,
  title,
  onClose,
  ...searchProps
}: WaypointSearchProps & { visible: boolean; title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet visible={visible} title={title} scroll={false} onClose={onClose}>
      <WaypointSearch {...searchProps} />
    </Sheet>
  );
}
