import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import type { Tone } from '@/theme/colors';

import type { ChecklistStep } from '../rules/checklist-content';

interface StepTextProps {
  step: ChecklistStep;
  tone?: Tone | 'muted';
}

/** The action on the left and the response on the right, as on a printed card. */
export function StepText({ step, tone = 'primary' }: StepTextProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" tone={tone === 'muted' ? tone : 'default'} className="shrink">
          {step.action}
        </Text>
        <Text weight="black" tone={tone} className="ml-auto shrink text-right">
          {step.response}
        </Text>
      </View>
      {step.detail ? (
        <Text variant="caption" tone="muted" className="text-right">
          {step.detail}
        </Text>
      ) : null}
    </View>
  );
}
