import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useThemeColors } from '@/theme/theme-provider';
import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/utils/calendar-date';

import type { Progress } from '../use-progress';

const DAY_APPEARANCES = {
  active: { description: 'studied', className: 'bg-streak', icon: Check, tone: 'streak' },
  saved: { description: 'saved', className: 'bg-primary', icon: Shield, tone: 'primary' },
  empty: { description: 'no lesson', className: 'bg-track', icon: undefined, tone: 'neutral' },
} as const;

interface WeekStripProps {
  progress: Progress;
  firstDate: CalendarDate;
}

function getDayStatus(progress: Progress, date: CalendarDate): keyof typeof DAY_APPEARANCES {
  if (progress.activeDates.has(date)) return 'active';
  return progress.saverDates.has(date) ? 'saved' : 'empty';
}

/** Seven days from `firstDate`. */
export function WeekStrip({ progress, firstDate }: WeekStripProps): ReactElement {
  const colors = useThemeColors();
  const dates = Array.from({ length: 7 }, (_, dayOffset) => addCalendarDays(firstDate, dayOffset));

  return (
    <View className="flex-row justify-between">
      {dates.map((date) => {
        const { description, className, icon, tone } =
          DAY_APPEARANCES[getDayStatus(progress, date)];
        const isToday = date === progress.today;
        return (
          <View
            key={date}
            accessible
            aria-label={`${formatCalendarDate(date, 'EEEE')}, ${description}`}
            className="items-center"
          >
            <Text variant="small" weight="extrabold" tone={isToday ? 'streak' : 'muted'}>
              {formatCalendarDate(date, 'EEEEE')}
            </Text>
            <View className={cx('rounded-full p-[3px]', isToday && 'bg-streak-tint')}>
              <View className={cx('h-9 w-9 items-center justify-center rounded-full', className)}>
                {icon && <Icon icon={icon} size={18} color={colors[tone].onFill} />}
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}
