import type { ReactElement } from 'react';

import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Text } from '@/components/text';
import { type CalendarDate, countDaysBetween, formatCalendarDate } from '@/utils/calendar-date';

const MASCOT_SIZE = 112;

export function CountdownBanner({
  date,
  today,
}: {
  date: CalendarDate | undefined;
  today: CalendarDate;
}): ReactElement {
  if (date === undefined) {
    return (
      <GradientBanner
        title="When is your checkride?"
        subtitle="Set a date and get a daily goal that finishes the course in time."
        illustration={<Mascot pose="wave" size={MASCOT_SIZE} />}
      />
    );
  }
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) {
    return (
      <GradientBanner
        tone="violet"
        overline={formatCalendarDate(date)}
        title="That date has passed"
        subtitle="Choose a new date to restart your countdown."
        illustration={<Mascot pose="thinking" size={MASCOT_SIZE} />}
      />
    );
  }
  return (
    <GradientBanner
      overline={dayCount === 0 ? 'Your checkride is' : 'Checkride in'}
      illustration={<Mascot pose={dayCount === 0 ? 'celebrate' : 'wave'} size={MASCOT_SIZE} />}
    >
      <Text variant="score" onFill="primary">
        {dayCount === 0 ? 'Today' : dayCount}
        {dayCount > 0 && (
          <Text variant="title" onFill="primary">
            {dayCount === 1 ? ' day' : ' days'}
          </Text>
        )}
      </Text>
      <Text variant="caption" weight="bold" onFill="primary">
        {formatCalendarDate(date, 'EEEE, MMMM d')}
      </Text>
    </GradientBanner>
  );
}
