import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { Course } from '@/content/course-schema';
import { formatCount } from '@/utils/format';

import { type DailyGoal, useDailyGoal } from '../use-daily-goal';

function describeCheckride({ daysToCheckride }: DailyGoal): string {
  if (daysToCheckride === undefined) return 'Daily goal';
  if (daysToCheckride < 0) return 'Update checkride date';
  if (daysToCheckride === 0) return 'Checkride today';
  return `Checkride in ${formatCount(daysToCheckride, 'day')}`;
}

function describeGoal({ goalCount, finishedCount }: DailyGoal): string {
  const remainingCount = goalCount - finishedCount;
  if (remainingCount <= 0) return 'Goal reached!';
  return `${formatCount(remainingCount, 'lesson')} to go`;
}

export function GoalBanner({ course }: { course: Course }): ReactElement | null {
  const navigation = useNavigation();
  const goal = useDailyGoal(course);
  if (!goal) return null;

  const overline = describeCheckride(goal);
  const title = describeGoal(goal);
  const finishedCount = Math.min(goal.finishedCount, goal.goalCount);
  return (
    <Pressable
      role="button"
      aria-label={`${overline}, ${title}`}
      accessibilityHint="Opens the checkride countdown"
      className="active:opacity-80"
      onPress={() => navigation.navigate('Countdown')}
    >
      <GradientBanner
        overline={overline}
        title={title}
        illustration={
          <Mascot pose={finishedCount === goal.goalCount ? 'celebrate' : 'wave'} size={108} />
        }
      >
        <View className="mt-1 flex-row items-center gap-2">
          <ProgressBar
            onFill
            label="Daily goal"
            tone="warning"
            className="flex-1"
            value={finishedCount / goal.goalCount}
          />
          <Text variant="caption" weight="extrabold" onFill="primary">
            {finishedCount} of {goal.goalCount}
          </Text>
        </View>
      </GradientBanner>
    </Pressable>
  );
}
