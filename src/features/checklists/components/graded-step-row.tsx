import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';

import { formatStep, type ChecklistStep } from '../rules/checklist-content';
import { StepMarker } from './step-marker';

interface GradedStepRowProps {
  step: ChecklistStep;
  stepNumber: number;
  /** What went wrong; undefined for a correct step. */
  mistake?: string;
  time?: string;
}

export function GradedStepRow({
  step,
  stepNumber,
  mistake,
  time,
}: GradedStepRowProps): ReactElement {
  const label = [
    `Step ${stepNumber}`,
    formatStep(step),
    mistake ? `wrong: ${mistake}` : 'correct',
    time,
  ];
  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      className="flex-row items-center gap-3 p-3"
    >
      <StepMarker stepNumber={stepNumber} isCorrect={!mistake} />
      <View className="flex-1">
        <Text variant="strong">{formatStep(step)}</Text>
        {step.detail ? (
          <Text variant="caption" tone="muted">
            {step.detail}
          </Text>
        ) : null}
        {mistake ? (
          <Text variant="caption" weight="bold" tone="danger">
            {mistake}
          </Text>
        ) : null}
      </View>
      {time ? (
        <Text variant="caption" weight="bold" tone="muted" tabular>
          {time}
        </Text>
      ) : null}
    </View>
  );
}
