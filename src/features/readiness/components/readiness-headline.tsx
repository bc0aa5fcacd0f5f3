import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorIcon } from '@/components/color-icon';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';

interface ReadinessHeadlineProps {
  percent: number | undefined;
  verdict: string;
  advice: string;
  isLocked?: boolean;
}

export function ReadinessHeadline({
  percent,
  verdict,
  advice,
  isLocked = false,
}: ReadinessHeadlineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ProgressRing label="Readiness" value={(percent ?? 0) / 100}>
        {percent === undefined ? (
          <ColorIcon name={isLocked ? 'locked' : 'bar-chart'} size={36} />
        ) : undefined}
      </ProgressRing>
      <View className="flex-1">
        <Text variant="label" tone={isLocked ? 'warning' : 'muted'}>
          {isLocked ? 'Readiness · Pro' : 'Readiness'}
        </Text>
        <Text variant="heading">{verdict}</Text>
        <Text variant="caption" tone="muted">
          {advice}
        </Text>
      </View>
    </View>
  );
}
