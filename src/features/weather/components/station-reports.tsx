import type { ReactElement } from 'react';

import { formatDecimal } from '@/aviation';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';

import { isMetarCurrent, isStationAtAirport, type Station } from '../decode-reports';
import { describeSky } from '../describe-conditions';
import { useCurrentMinute } from '../use-current-minute';
import { CategoryPill } from './category-pill';
import { MetarCard } from './metar-card';
import { TafCard } from './taf-card';

const NEARBY_COUNT = 8;

interface StationReportsProps {
  airportIdent: string;
  stations: Station[];
  /** The station to show. By default, the nearest. */
  selectedIdent: string | undefined;
  onSelect: (ident: string) => void;
}

export function StationReports({
  airportIdent,
  stations,
  selectedIdent,
  onSelect,
}: StationReportsProps): ReactElement {
  const now = useCurrentMinute();
  const station = stations.find(({ ident }) => ident === selectedIdent) ?? stations[0];
  if (!station)
    return (
      <EmptyView
        title="No reports"
        message={`No station within 100 NM of ${airportIdent} is reporting.`}
      />
    );
  const forecastStation = station.taf ? station : stations.find(({ taf }) => taf);
  const otherStations = stations
    .filter((other) => other !== station && other.metar)
    .slice(0, NEARBY_COUNT);
  const describeOffset = ({ ident, distanceNm }: Station): string =>
    `${ident}, ${formatDecimal(distanceNm)} NM from ${airportIdent}`;

  return (
    <>
      {!isStationAtAirport(station, airportIdent) && (
        <Notice message={`Showing ${describeOffset(station)}.`} />
      )}
      {station.metar ? (
        <MetarCard ident={station.ident} metar={station.metar} now={now} />
      ) : (
        <Notice message={`${station.ident} has no METAR.`} />
      )}
      {!station.taf && (
        <Notice
          message={`${station.ident} has no TAF.${forecastStation ? ` The nearest is ${describeOffset(forecastStation)}.` : ''}`}
        />
      )}
      {forecastStation?.taf && (
        <TafCard ident={forecastStation.ident} taf={forecastStation.taf} now={now} />
      )}
      {otherStations.length > 0 && (
        <>
          <SectionLabel title={`Near ${airportIdent}`} />
          <ListGroup>
            {otherStations.map(({ ident, distanceNm, metar }) => (
              <ListRow
                key={ident}
                variant="plain"
                title={`${ident} · ${formatDecimal(distanceNm)} NM`}
                subtitle={metar?.conditions && describeSky(metar.conditions)}
                trailing={
                  metar && isMetarCurrent(metar, now) ? (
                    <CategoryPill conditions={metar.conditions} />
                  ) : (
                    <Pill label="Out of date" />
                  )
                }
                onPress={() => onSelect(ident)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
