import { cx } from 'class-variance-authority';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Fragment, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useServices } from '@/services/services-context';

import type { ChecklistContent } from '../rules/checklist-content';
import { groupStepBlocks } from '../rules/step-blocks';
import { useReadAloud } from '../use-read-aloud';
import { ConditionLabel } from './condition-label';
import { StepMarker } from './step-marker';
import { StepText } from './step-text';

/** A checklist card with tick-off and read-aloud. It does not scroll: put it in a `Screen`. */
export function ChecklistReadView({ checklist }: { checklist: ChecklistContent }): ReactElement {
  const { haptics } = useServices();
  const { spokenIndex, toggleReading } = useReadAloud(checklist.steps);
  const [checkedIndexes, setCheckedIndexes] = useState<readonly number[]>([]);

  const toggleStep = (stepIndex: number): void => {
    haptics.play('selection');
    setCheckedIndexes((indexes) =>
      indexes.includes(stepIndex)
        ? indexes.filter((index) => index !== stepIndex)
        : [...indexes, stepIndex],
    );
  };

  return (
    <View className="gap-3">
      <Card padding="none" aria-label={checklist.title}>
        <View className="gap-1.5 p-2">
          {groupStepBlocks(checklist.steps).map(
            ({ startIndex, condition, isMemoryBlock, steps }) => (
              <Fragment key={startIndex}>
                {condition ? <ConditionLabel condition={condition} /> : null}
                <View
                  className={cx(
                    'overflow-hidden rounded-xl border-2',
                    isMemoryBlock ? 'border-danger' : 'border-card',
                  )}
                >
                  {isMemoryBlock && (
                    <View className="bg-danger-tint px-3 py-1">
                      <Text variant="label" tone="danger">
                        Memory items
                      </Text>
                    </View>
                  )}
                  {steps.map((step, offset) => {
                    const stepIndex = startIndex + offset;
                    const isChecked = checkedIndexes.includes(stepIndex);
                    return (
                      <Pressable
                        key={stepIndex}
                        role="checkbox"
                        aria-checked={isChecked}
                        aria-label={[step.action, step.response, step.detail]
                          .filter(Boolean)
                          .join(', ')}
                        className={cx(
                          'min-h-12 flex-row items-center gap-2.5 p-2 active:opacity-60',
                          offset > 0 && 'border-t border-border',
                          stepIndex === spokenIndex && 'bg-primary-tint',
                        )}
                        onPress={() => toggleStep(stepIndex)}
                      >
                        <StepMarker stepNumber={stepIndex + 1} isCorrect={isChecked || undefined} />
                        <StepText step={step} tone={isChecked ? 'muted' : 'primary'} />
                      </Pressable>
                    );
                  })}
                </View>
              </Fragment>
            ),
          )}
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={spokenIndex === null ? 'Read aloud' : 'Stop'}
          icon={spokenIndex === null ? Volume2 : Square}
          variant="outline"
          size="small"
          className="grow"
          onPress={toggleReading}
        />
        {checkedIndexes.length > 0 && (
          <Button
            label="Clear ticks"
            variant="outline"
            size="small"
            className="grow"
            onPress={() => setCheckedIndexes([])}
          />
        )}
      </View>
    </View>
  );
}
