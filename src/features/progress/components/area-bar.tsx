import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { TEST_PASS_PERCENT } from '@/study/scores';

interface AreaBarProps {
  title: string;
  /** `undefined` when there are too few answers to give a score. */
  percent: number | undefined;
  caption?: string;
}

/** The score in one ACS area, against the pass mark. */
export function AreaBar({ title, percent, caption }: AreaBarProps): ReactElement {
  const tone = percent !== undefined && percent >= TEST_PASS_PERCENT ? 'success' : 'danger';
  return (
    <View className="gap-0.5">
      <View className="flex-row items-end gap-2">
        <Text variant="caption" weight="extrabold" className="flex-1">
          {title}
        </Text>
        {percent !== undefined && (
          <Text variant="caption" weight="extrabold" tone={tone} tabular>
            {percent}%
          </Text>
        )}
      </View>
      <ProgressBar
        label={title}
        height={10}
        tone={tone}
        value={(percent ?? 0) / 100}
        passMark={TEST_PASS_PERCENT / 100}
      />
      {caption !== undefined && (
        <Text variant="small" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
