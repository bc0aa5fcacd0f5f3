import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { formatCalendarDate } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';

import { FLAG_LABELS, countLandings } from '../entry-fields';
import { formatHours } from '../flights';
import type { Flight } from '../types';

const MILESTONE_FIELDS = ['isCheckride', 'isFlightReview', 'isIpc', 'isBroughtForward'] as const;

interface FlightRowProps {
  flight: Flight;
  showsYear?: boolean;
  onPress?(): void;
}

function describeFlight(flight: Flight, showsYear: boolean): string {
  const landingCount = countLandings(flight);
  return [
    showsYear && flight.date.slice(0, 4),
    flight.aircraft?.type || flight.aircraft?.registration,
    landingCount > 0 && formatCount(landingCount, 'landing'),
    flight.approaches && formatCount(flight.approaches, 'approach', 'approaches'),
    ...MILESTONE_FIELDS.map((field) => flight[field] && FLAG_LABELS[field]),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function FlightRow({ flight, showsYear = false, onPress }: FlightRowProps): ReactElement {
  const untitledLabel = flight.aircraft ? flight.aircraft.registration : 'Ground session';
  return (
    <ListRow
      title={flight.route?.replaceAll(' ', ' → ') ?? untitledLabel}
      subtitle={describeFlight(flight, showsYear)}
      leading={
        <View className="min-w-10 items-center">
          <Text variant="label" tone="muted">
            {formatCalendarDate(flight.date, 'MMM')}
          </Text>
          <Text variant="heading">{Number(flight.date.slice(8))}</Text>
        </View>
      }
      trailing={
        <Text variant="heading" tabular>
          {formatHours(flight.hours || flight.simulatorHours || flight.groundHours || 0)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
