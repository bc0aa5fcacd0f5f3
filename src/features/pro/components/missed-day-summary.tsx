import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { Progress } from '@/features/progress';
import { useThemeColors } from '@/theme/theme-provider';
import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/utils/calendar-date';

import { computeStreakAtRisk } from '../savers';
import { SaverShield } from './saver-shield';

const DAY_OFFSETS = [-4, -3, -2, -1, 0];

function DayMarker({ progress, date }: { progress: Progress; date: CalendarDate }): ReactElement {
  const { streak } = useThemeColors();
  if (progress.activeDates.has(date)) {
    return (
      <View className="h-10 w-10 items-center justify-center rounded-full bg-streak">
        <Icon icon={Check} size={20} color={streak.onFill} />
      </View>
    );
  }
  if (progress.saverDates.has(date)) return <SaverShield size={40} />;
  if (date === progress.savableDate) {
    return (
      <View className="h-10 w-10 rounded-full border-2 border-dashed border-primary bg-primary-tint" />
    );
  }
  return <View className="h-10 w-10 rounded-full bg-track" />;
}

/** The streak at risk, and the last five days with the gap that a saver would fill. */
export function MissedDaySummary({ progress }: { progress: Progress }): ReactElement {
  const dates = DAY_OFFSETS.map((dayOffset) => addCalendarDays(progress.today, dayOffset));
  return (
    <View className="items-center gap-1">
      <SaverShield size={112} />
      <Text role="heading" variant="title" className="text-center">
        Save your {computeStreakAtRisk(progress)}-day streak?
      </Text>
      <Text tone="muted" className="text-center">
        You missed yesterday. A streak-saver covers it, but only until the end of today.
      </Text>
      <View aria-hidden className="flex-row gap-3 py-2">
        {dates.map((date) => (
          <View key={date} className="items-center gap-1">
            <Text
              variant="small"
              weight="extrabold"
              tone={date === progress.savableDate ? 'primary' : 'muted'}
            >
              {date === progress.today ? 'Today' : formatCalendarDate(date, 'EEE')}
            </Text>
            <DayMarker progress={progress} date={date} />
          </View>
        ))}
      </View>
    </View>
  );
}
