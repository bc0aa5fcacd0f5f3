import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';

import type { WorkingStep } from '../tool';

/** Numbered formulas, each with its numbers in it. */
export function WorkingCard({ steps }: { steps: WorkingStep[] }): ReactElement {
  return (
    <>
      <SectionLabel title="The math" />
      <Card className="gap-3">
        {steps.map(({ formula, working }, index) => (
          <View key={formula} className="flex-row gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center self-start rounded-full bg-primary-tint">
              <Text variant="small" weight="black" tone="primary">
                {index + 1}
              </Text>
            </View>
            <View className="flex-1">
              <Text variant="caption" tone="muted">
                {formula}
              </Text>
              <Text variant="strong" tabular>
                {working}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
