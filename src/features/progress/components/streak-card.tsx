import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ColorIcon } from '@/components/color-icon';
import { Text } from '@/components/text';
import { toCalendarDate } from '@/utils/calendar-date';

import { useProgress } from '../use-progress';
import { WeekStrip } from './week-strip';

export function StreakCard(): ReactElement | null {
  const progress = useProgress();
  if (!progress) return null;

  const monday = toCalendarDate(startOfISOWeek(parseISO(progress.today)));
  return (
    <Card padding="compact" className="gap-2">
      <View className="flex-row items-center gap-2">
        <ColorIcon name="fire" size={28} />
        <Text variant="heading" tone="streak">
          {progress.streak}-day streak
        </Text>
      </View>
      <WeekStrip progress={progress} firstDate={monday} />
    </Card>
  );
}
