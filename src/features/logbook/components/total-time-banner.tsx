import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientBanner } from '@/components/gradient-banner';
import { Text } from '@/components/text';
import { formatCalendarDate } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

import { formatHours, type MonthlyHours } from '../flights';

const MIN_BAR_HEIGHT = 6;
const BAR_HEIGHT_RANGE = 48;

interface TotalTimeBannerProps {
  totalHours: number;
  months: MonthlyHours[];
}

export function TotalTimeBanner({ totalHours, months }: TotalTimeBannerProps): ReactElement {
  const today = useToday();
  const maximumHours = Math.max(1, ...months.map(({ hours }) => hours));

  return (
    <GradientBanner tone="violet" overline="Total time">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="score" onFill="violet" tabular>
          {formatHours(totalHours)}
        </Text>
        <Text variant="heading" onFill="violet">
          hours
        </Text>
      </View>
      <View className="flex-row items-end gap-2">
        {months.map(({ month, hours }) => {
          const monthName = formatCalendarDate(`${month}-01`, 'MMMM');
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${monthName}: ${formatHours(hours)} hours`}
              className="flex-1 gap-1"
            >
              <View
                className={cx(
                  'rounded-md',
                  today.startsWith(month) ? 'bg-warning' : 'bg-on-violet opacity-40',
                )}
                style={{ height: MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * hours) / maximumHours }}
              />
              <Text variant="small" onFill="violet" className="text-center">
                {monthName[0]}
              </Text>
            </View>
          );
        })}
      </View>
    </GradientBanner>
  );
}
