import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { DateField } from '@/components/date-field';
import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { formatCalendarDate } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

import { AircraftChooser } from '../components/aircraft-chooser';
import { LogbookGate } from '../components/logbook-gate';
import { checkFlight } from '../currency/check-flight';
import type { Logbook } from '../use-logbook';

const VERDICT_STYLES = {
  pass: {
    title: 'Yes, you are current',
    tone: 'success',
    pose: 'celebrate',
    icon: 'check-mark-button',
  },
  fail: { title: 'Not yet', tone: 'danger', pose: 'sad', icon: 'cross-mark' },
  unknown: { title: 'Not enough to tell', tone: 'warning', pose: 'thinking', icon: 'warning' },
} as const;

const CONDITIONS = [
  { name: 'isNight', label: 'At night' },
  { name: 'hasPassengers', label: 'With passengers' },
  { name: 'isIfr', label: 'IFR' },
] as const;

function FlightCheckView({ logbook }: { logbook: Logbook }): ReactElement {
  const navigation = useNavigation();
  const [date, setDate] = useState(useToday());
  const [aircraftId, setAircraftId] = useState(
    logbook.flights[0]?.aircraftId ?? logbook.aircraft[0]?.id,
  );
  const [conditions, setConditions] = useState({
    isNight: false,
    hasPassengers: false,
    isIfr: false,
  });
  const aircraft = logbook.aircraft.find(({ id }) => id === aircraftId);
  const result = aircraft && checkFlight(logbook, { date, aircraft, ...conditions });
  const { title, tone, pose } = VERDICT_STYLES[result?.verdict ?? 'unknown'];

  return (
    <Screen title="Can I fly on…">
      <GradientBanner
        tone={tone}
        overline={formatCalendarDate(date, 'EEEE, MMM d')}
        title={title}
        subtitle={
          aircraft
            ? `As pilot in command of ${aircraft.registration}`
            : 'Add the aircraft that you plan to fly.'
        }
        illustration={<Mascot pose={pose} size={110} />}
      />
      <DateField label="Date" value={date} onChange={setDate} />
      <AircraftChooser logbook={logbook} selectedId={aircraftId} onSelect={setAircraftId} />
      <ChipGroup label="Conditions">
        {CONDITIONS.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            selected={conditions[name]}
            onPress={() => setConditions({ ...conditions, [name]: !conditions[name] })}
          />
        ))}
      </ChipGroup>
      {result && (
        <>
          <SectionLabel title="Why" />
          <ListGroup>
            {result.checks.map((check) => (
              <ListRow
                key={check.title}
                variant="plain"
                title={check.title}
                subtitle={check.detail}
                icon={VERDICT_STYLES[check.verdict].icon}
                tone={VERDICT_STYLES[check.verdict].tone}
              />
            ))}
          </ListGroup>
        </>
      )}
      <Button
        label="Edit ratings and medical"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('PilotCredentials')}
      />
      <Text variant="caption" tone="muted">
        This checks recency for private or student privileges. It does not check endorsements such
        as tailwheel or complex, the aircraft, the weather or you.
      </Text>
    </Screen>
  );
}

export function FlightCheckScreen(): ReactElement {
  return (
    <LogbookGate title="Can I fly on…">
      {(logbook) => <FlightCheckView logbook={logbook} />}
    </LogbookGate>
  );
}
