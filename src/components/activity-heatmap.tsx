import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

import { Text } from './text';

const WEEKDAY_LABELS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MIN_ACTIVE_OPACITY = 0.4;

interface ActivityHeatmapProps {
  /** Accessibility label. */
  label: string;
  /** Amount of activity by 'yyyy-MM-dd' date. */
  valuesByDate: Readonly<Record<string, number>>;
  /** The last date shown, as 'yyyy-MM-dd'. */
  today: string;
  weekCount?: number;
  tone?: Tone;
}

/** One column per week, Monday at the top. */
export function ActivityHeatmap({
  label,
  valuesByDate,
  today,
  weekCount = 12,
  tone = 'streak',
}: ActivityHeatmapProps): ReactElement {
  const colors = useThemeColors();
  const firstMonday = subWeeks(startOfISOWeek(parseISO(today)), weekCount - 1);
  const rows = WEEKDAY_LABELS.map((weekdayLabel, weekdayIndex) => ({
    weekdayLabel,
    cells: Array.from({ length: weekCount }, (_, weekIndex) => {
      const date = format(addDays(firstMonday, weekIndex * 7 + weekdayIndex), 'yyyy-MM-dd');
      return { date, value: valuesByDate[date] ?? 0 };
    }),
  }));
  const maxValue = Math.max(...rows.flatMap(({ cells }) => cells.map(({ value }) => value)));

  function getCellOpacity(date: string, value: number): number {
    if (date > today) return 0;
    return value > 0 ? MIN_ACTIVE_OPACITY + ((1 - MIN_ACTIVE_OPACITY) * value) / maxValue : 1;
  }

  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      {rows.map(({ weekdayLabel, cells }, weekdayIndex) => (
        <View key={weekdayIndex} className="flex-row items-center gap-1">
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2} className="w-5">
            {weekdayLabel}
          </Text>
          {cells.map(({ date, value }) => (
            <View
              key={date}
              style={{
                flex: 1,
                height: 20,
                borderRadius: 6,
                borderWidth: 2,
                borderColor: date === today ? colors.foreground : 'transparent',
                backgroundColor: value > 0 ? colors[tone].fill : colors.track,
                opacity: getCellOpacity(date, value),
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
