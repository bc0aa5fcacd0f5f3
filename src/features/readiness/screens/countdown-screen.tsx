import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DateField } from '@/components/date-field';
import { GradientBanner } from '@/components/gradient-banner';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import type { Course } from '@/content/course-schema';
import { useDailyGoal } from '@/features/path';
import { useProfile, useUpdateProfile } from '@/features/profile';
import { CourseLoader } from '@/features/questions';
import { type CalendarDate, countDaysBetween, formatCalendarDate } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

import { ReadinessCard } from '../components/readiness-card';

const MASCOT_SIZE = 112;

function CountdownBanner({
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

function Countdown({ course }: { course: Course }): ReactElement {
  const navigation = useNavigation();
  const { checkrideDate } = useProfile();
  const updateProfile = useUpdateProfile();
  const today = useToday();
  const goal = useDailyGoal(course);
  const hasPassed = checkrideDate !== undefined && checkrideDate < today;

  function saveDate(date: string): void {
    updateProfile({ checkrideDate: date === '' ? undefined : date }).catch(() =>
      showToast({ message: "Couldn't save the date. Try again.", tone: 'danger' }),
    );
  }

  return (
    <Screen
      title="Checkride countdown"
      footer={<Button label="Start a mock oral" onPress={() => navigation.navigate('MockOral')} />}
    >
      <CountdownBanner date={checkrideDate} today={today} />
      <DateField
        clearable
        label={hasPassed ? 'New checkride date' : 'Checkride date'}
        value={checkrideDate ?? ''}
        minimumDate={parseISO(today)}
        onChange={saveDate}
      />
      <SectionLabel title="Lessons" />
      {goal && (
        <View className="flex-row gap-2">
          <StatTile
            label="Daily goal"
            tone="warning"
            value={String(goal.goalCount)}
            icon="bullseye"
          />
          <StatTile label="Today" tone="success" value={String(goal.finishedCount)} icon="fire" />
          <StatTile label="To go" value={String(goal.remainingLessonCount)} icon="books" />
        </View>
      )}
      <ReadinessCard course={course} />
      <ListRow
        icon="pilot"
        tone="violet"
        title="Practice checkride"
        subtitle="Every ACS area · timed"
        onPress={() => navigation.navigate('TestBriefing', { kind: 'checkride' })}
      />
    </Screen>
  );
}

export function CountdownScreen(): ReactElement {
  return (
    <CourseLoader title="Checkride countdown">
      {({ course }) => <Countdown course={course} />}
    </CourseLoader>
  );
}
