import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { formatCount, formatInteger } from '@/utils/format';

import { countLandings } from '../entry-fields';
import { formatHours, listFlights, sumFlights } from '../flights';
import type { ParsedLogbook } from '../import/parse-logbook-file';
import type { ImportPlan } from '../import/plan-import';
import type { LogAircraft } from '../types';
import { FlightRow } from './flight-row';

const SHOWN_REJECTION_COUNT = 50;
const SHOWN_FLIGHT_COUNT = 3;

interface ImportPreviewProps {
  parsed: ParsedLogbook;
  plan: ImportPlan;
  existingAircraft: readonly LogAircraft[];
}

export function ImportPreview({
  parsed,
  plan,
  existingAircraft,
}: ImportPreviewProps): ReactElement {
  const { rejectedRows, assumptions } = parsed;
  const flights = listFlights(
    plan.newEntries.map(({ id, fields }) => ({ ...fields, id })),
    [...existingAircraft, ...plan.newAircraft.map(({ id, fields }) => ({ ...fields, id }))],
  );

  return (
    <>
      <View className="flex-row gap-2">
        <StatTile label="Entries" value={formatInteger(flights.length)} tone="primary" />
        <StatTile
          label="Hours"
          value={formatHours(sumFlights(flights, ({ hours }) => hours))}
          tone="violet"
        />
        <StatTile
          label="Landings"
          value={formatInteger(sumFlights(flights, countLandings))}
          tone="success"
        />
      </View>
      {plan.duplicateCount > 0 && (
        <Notice
          tone="primary"
          message={`${formatCount(plan.duplicateCount, 'entry is', 'entries are')} already in your logbook and will be skipped.`}
        />
      )}
      {assumptions.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {rejectedRows.length > 0 && (
        <>
          <SectionLabel title={`${formatCount(rejectedRows.length, 'row')} left out`} />
          <ListGroup>
            {rejectedRows.slice(0, SHOWN_REJECTION_COUNT).map(({ rowNumber, cause }) => (
              <ListRow
                key={rowNumber}
                variant="plain"
                title={`Row ${rowNumber}`}
                subtitle={cause}
                icon="warning"
                tone="warning"
              />
            ))}
          </ListGroup>
          <Text variant="caption" tone="muted">
            {rejectedRows.length > SHOWN_REJECTION_COUNT &&
              `These are the first ${SHOWN_REJECTION_COUNT}. `}
            Fix them and import the file again. Nothing is added twice.
          </Text>
        </>
      )}
      {flights.length > 0 && <SectionLabel title="Latest in this file" />}
      {flights.slice(0, SHOWN_FLIGHT_COUNT).map((flight) => (
        <FlightRow key={flight.id} flight={flight} showsYear />
      ))}
    </>
  );
}
