import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { useDeferredItems } from '@/components/deferred-content';
import { ListGroup } from '@/components/list-group';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { formatCalendarDate } from '@/utils/calendar-date';
import { formatInteger } from '@/utils/format';
import { useToday } from '@/utils/use-today';

import { LogbookGate } from '../components/logbook-gate';
import { PrivateProgress } from '../components/private-progress';
import { HOUR_FIELDS, HOUR_LABELS, countLandings } from '../entry-fields';
import { formatHours, type MonthlyHours, sumFlights } from '../flights';
import { summarizeLogbook } from '../summarize-logbook';
import type { Logbook } from '../use-logbook';

const FIRST_FRAME_MONTH_COUNT = 5;

function TotalRow({ label, total }: { label: string; total: string }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2">
      <Text variant="caption" weight="bold" className="flex-1">
        {label}
      </Text>
      <Text variant="strong" tone="violet" tabular>
        {total}
      </Text>
    </View>
  );
}

function MonthlyHoursCard({ months }: { months: MonthlyHours[] }): ReactElement {
  const shownMonths = useDeferredItems([...months].reverse(), FIRST_FRAME_MONTH_COUNT);
  const maximumHours = Math.max(1, ...months.map(({ hours }) => hours));
  return (
    <Card className="gap-2">
      {shownMonths.map(({ month, hours }) => (
        <View key={month} className="flex-row items-center gap-3">
          <Text variant="caption" tone="muted" className="min-w-20">
            {formatCalendarDate(`${month}-01`, 'MMM yyyy')}
          </Text>
          <ProgressBar
            label={month}
            value={hours / maximumHours}
            tone="violet"
            className="flex-1"
          />
          <Text variant="caption" weight="bold" tabular className="min-w-10 text-right">
            {formatHours(hours)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function TotalsView({ logbook }: { logbook: Logbook }): ReactElement {
  const { flights, isStudent } = logbook;
  const { totalHours, months } = summarizeLogbook(logbook, useToday());

  return (
    <Screen title="Totals">
      <View className="flex-row gap-2">
        <StatTile label="Hours" value={formatHours(totalHours)} tone="violet" />
        <StatTile
          label="Landings"
          value={formatInteger(sumFlights(flights, countLandings))}
          tone="success"
        />
        <StatTile label="Entries" value={formatInteger(flights.length)} tone="primary" />
      </View>
      {isStudent && <PrivateProgress flights={flights} />}
      <SectionLabel title="By kind" />
      <ListGroup>
        {HOUR_FIELDS.filter((field) => field !== 'hours').map((field) => (
          <TotalRow
            key={field}
            label={HOUR_LABELS[field]}
            total={formatHours(sumFlights(flights, (flight) => flight[field]))}
          />
        ))}
        <TotalRow
          label="Approaches"
          total={formatInteger(sumFlights(flights, ({ approaches }) => approaches))}
        />
      </ListGroup>
      <SectionLabel title="Hours by month" />
      <MonthlyHoursCard months={months} />
    </Screen>
  );
}

export function LogbookTotalsScreen(): ReactElement {
  return <LogbookGate title="Totals">{(logbook) => <TotalsView logbook={logbook} />}</LogbookGate>;
}
