import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { ListRow } from '@/components/list-row';

import { isMetarCurrent, isStationAtAirport } from '../decode-reports';
import { describeAge, describeWind } from '../describe-conditions';
import { useAirportWeather } from '../use-airport-weather';
import { useCurrentMinute } from '../use-current-minute';
import { CategoryPill } from './category-pill';

/** A one-line summary of an airport's weather that opens its reports. */
export function WeatherRow({ airportIdent }: { airportIdent: string }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const { isUnknownAirport, query } = useAirportWeather(airportIdent);
  const metar = query.data?.stations.find((station) =>
    isStationAtAirport(station, airportIdent),
  )?.metar;
  const conditions = isOnline && metar && isMetarCurrent(metar, now) ? metar.conditions : undefined;

  function describeStatus(): string {
    if (!isOnline) return 'Needs connection';
    if (conditions)
      return `${query.data?.isSample ? 'Sample · ' : ''}${describeWind(conditions.wind)}`;
    if (metar) return `Last report ${describeAge(metar.issuedAt, now)}`;
    if (query.isError) return 'Did not load. Tap to retry.';
    return query.data || isUnknownAirport ? 'No report here. See nearby stations.' : 'Loading…';
  }

  return (
    <ListRow
      title={`${airportIdent} weather`}
      subtitle={describeStatus()}
      icon="sun-behind-cloud"
      tone="teal"
      trailing={conditions && <CategoryPill conditions={conditions} />}
      onPress={() => navigation.navigate('Weather', { airport: airportIdent })}
    />
  );
}
