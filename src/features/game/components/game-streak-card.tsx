import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ColorIcon } from '@/components/color-icon';
import { createRange } from '@/components/svg-geometry';
import { Text } from '@/components/text';
import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/utils/calendar-date';

import { computeGameStreak, countCorrectRounds, type PlaysByDate } from '../game-history';

/** The streak, over the score of each of the last seven days. */
export function GameStreakCard({
  plays,
  today,
}: {
  plays: PlaysByDate;
  today: CalendarDate;
}): ReactElement {
  const streak = computeGameStreak(plays, today);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <ColorIcon name="fire" size={28} />
        <Text variant="heading" tone="streak" className="flex-1">
          {streak > 0 ? `${streak}-day game streak` : 'Start a game streak'}
        </Text>
      </View>
      <View className="flex-row justify-between">
        {createRange(-6, 0, 1).map((dayOffset) => {
          const date = addCalendarDays(today, dayOffset);
          const play = plays[date];
          const status = play ? `${countCorrectRounds(play)} correct` : 'not played';
          return (
            <View
              key={date}
              accessible
              aria-label={`${formatCalendarDate(date, 'EEEE')}, ${status}`}
              className="items-center gap-1"
            >
              <Text variant="small" weight="extrabold" tone={dayOffset === 0 ? 'streak' : 'muted'}>
                {formatCalendarDate(date, 'EEEEE')}
              </Text>
              <View
                className={cx(
                  'h-9 w-9 items-center justify-center rounded-full',
                  play ? 'bg-streak' : 'bg-track',
                )}
              >
                {play && (
                  <Text variant="strong" onFill="streak">
                    {countCorrectRounds(play)}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
