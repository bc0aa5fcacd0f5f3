import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { DateField } from '@/components/date-field';
import { DeferredContent } from '@/components/deferred-content';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { showSaveError } from '@/components/show-save-error';
import type { Course } from '@/content/course-schema';
import { useDailyGoal } from '@/features/path';
import { useProfile, useUpdateProfile } from '@/features/profile';
import { CourseLoader } from '@/features/questions';
import { useToday } from '@/utils/use-today';

import { CountdownBanner } from '../components/countdown-banner';
import { ReadinessCard } from '../components/readiness-card';

function Countdown({ course }: { course: Course }): ReactElement {
  const navigation = useNavigation();
  const { checkrideDate } = useProfile();
  const updateProfile = useUpdateProfile();
  const today = useToday();
  const goal = useDailyGoal(course);
  const hasPassed = checkrideDate !== undefined && checkrideDate < today;

  function saveDate(date: string): void {
    updateProfile({ checkrideDate: date === '' ? undefined : date }).catch(showSaveError);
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
      <SectionLabel title="Daily lessons" />
      {goal && (
        <View className="flex-row gap-2">
          <StatTile label="Goal" tone="warning" value={String(goal.goalCount)} icon="bullseye" />
          <StatTile label="Today" tone="success" value={String(goal.finishedCount)} icon="fire" />
          <StatTile label="To go" value={String(goal.remainingLessonCount)} icon="books" />
        </View>
      )}
      <ReadinessCard course={course} />
      <DeferredContent>
        <ListRow
          icon="pilot"
          tone="violet"
          title="Practice checkride"
          subtitle="Every ACS area · timed"
          onPress={() => navigation.navigate('TestBriefing', { kind: 'checkride' })}
        />
      </DeferredContent>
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
