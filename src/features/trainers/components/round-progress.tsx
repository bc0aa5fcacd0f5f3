import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';

import type { Round } from '../use-round';

export function RoundProgress({ round }: { round: Round }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          label="Round progress"
          value={round.checks.length / round.problemCount}
          tone="success"
        />
      </View>
      <Text variant="caption" weight="extrabold" tone="muted" tabular>
        {`${round.problemIndex + 1} of ${round.problemCount}`}
      </Text>
    </View>
  );
}
