import { useMemo, type ReactElement } from 'react';

import type { AirportIndex } from '@/content/airport-schema';
import { findNearestAirports } from '@/content/airport-search';
import { useAirportIndex } from '@/content/airports';
import { ReadbackPractice, type ReadbackAirport } from '@/features/readbacks';
import type { ScreenProps } from '@/utils/navigation-types';

import type { AirportData } from '../airport-data';
import { AirportGate } from '../components/airport-gate';
import { isPracticeApproach } from '../practice-approach';

/** Far enough down the list of nearest towered airports to be worth an IFR flight. */
const DESTINATION_RANK = 12;

function createReadbackAirport(
  data: AirportData,
  index: AirportIndex | undefined,
): ReadbackAirport {
  const destinations = index
    ? findNearestAirports(index, data.airport, {
        limit: DESTINATION_RANK,
        filter: ({ ident, hasTower, isPublic }) =>
          hasTower && isPublic && ident !== data.airport.ident,
      })
    : [];
  const destination = destinations.at(-1);
  return {
    ...data,
    approaches: data.approaches.filter((approach) => !isPracticeApproach(approach)),
    destinationName: destination?.city,
  };
}

function AirportReadbacks({ data }: { data: AirportData }): ReactElement {
  const { data: index } = useAirportIndex();
  const site = useMemo(() => createReadbackAirport(data, index), [data, index]);
  return <ReadbackPractice site={site} />;
}

export function ReadbacksScreen({ route }: ScreenProps<'Readbacks'>): ReactElement {
  return (
    <AirportGate ident={route.params.airport} title="Readbacks">
      {(data) => <AirportReadbacks key={data.airport.ident} data={data} />}
    </AirportGate>
  );
}
