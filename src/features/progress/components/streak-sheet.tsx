import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { ActivityHeatmap } from '@/components/activity-heatmap';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { addCalendarDays } from '@/utils/calendar-date';
import { formatCount, formatInteger } from '@/utils/format';

import type { Progress } from '../use-progress';
import { WeekStrip } from './week-strip';

interface StreakSheetProps {
  progress: Progress;
  visible: boolean;
  onClose: () => void;
}

function describeToday({ activityByDate, today, streak }: Progress): string {
  const activity = activityByDate[today];
  if (activity && activity.lessonCount > 0) {
    return `Today: ${formatCount(activity.lessonCount, 'lesson')} and ${formatInteger(activity.xp)} XP`;
  }
  return streak > 0 ? 'One lesson today keeps it going.' : 'Finish a lesson to start one.';
}

function StreakSummary({ progress }: Pick<StreakSheetProps, 'progress'>): ReactElement {
  const xpByDate = Object.fromEntries(
    Object.entries(progress.activityByDate).map(([date, activity]) => [date, activity.xp]),
  );
  return (
    <>
      <View className="flex-row items-center gap-4">
        <IconTile icon="fire" tone="streak" size={72} />
        <View className="flex-1">
          <Text variant="display" tone="streak">
            {formatCount(progress.streak, 'day')}
          </Text>
          <Text tone="muted">{describeToday(progress)}</Text>
        </View>
      </View>
      <Card padding="compact">
        <WeekStrip progress={progress} firstDate={addCalendarDays(progress.today, -6)} />
      </Card>
      <SectionLabel title={`Last 12 weeks · ${formatInteger(progress.xp)} XP all time`} />
      <ActivityHeatmap label="XP by day" valuesByDate={xpByDate} today={progress.today} />
    </>
  );
}

export function StreakSheet({ progress, visible, onClose }: StreakSheetProps): ReactElement {
  const navigation = useNavigation();
  const shouldOpenSavers = useRef(false);

  function requestSavers(): void {
    shouldOpenSavers.current = true;
    onClose();
  }

  function handleDismissed(): void {
    if (shouldOpenSavers.current) navigation.navigate('StreakSavers');
    shouldOpenSavers.current = false;
  }

  return (
    <Sheet visible={visible} title="Your streak" onClose={onClose} onDismissed={handleDismissed}>
      <StreakSummary progress={progress} />
      <ListRow
        icon="shield"
        title="Streak savers"
        subtitle={
          progress.savableDate
            ? 'You missed yesterday. A saver brings your streak back.'
            : 'Each one covers a missed day'
        }
        cardTone={progress.savableDate ? 'streak' : undefined}
        onPress={requestSavers}
      />
    </Sheet>
  );
}
