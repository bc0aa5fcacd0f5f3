import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Mascot } from '@/components/mascot';
import { Text } from '@/components/text';

interface ScoreHeaderProps {
  scorePercent: number;
  passed: boolean;
  title: string;
}

export function ScoreHeader({ scorePercent, passed, title }: ScoreHeaderProps): ReactElement {
  const tone = passed ? 'success' : 'warning';
  return (
    <Card tone={tone} padding="compact" className="flex-row items-center gap-4">
      <Mascot pose={passed ? 'celebrate' : 'thinking'} size={96} />
      <View className="flex-1">
        <Text variant="score" tone={tone} tabular>{`${scorePercent}%`}</Text>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </View>
    </Card>
  );
}
