import { cx } from 'class-variance-authority';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { tintClasses } from '@/theme/tone-classes';

import type { ResultItem } from '../test-result';

function describeAnswer({ correct, chosenKey }: ResultItem['answer']): string {
  if (correct) return 'Correct';
  return chosenKey === null ? 'Unanswered' : 'Missed';
}

export function ResultRow({
  item,
  onPress,
}: {
  item: ResultItem;
  onPress: () => void;
}): ReactElement {
  const { question, answer, questionNumber, isFlagged } = item;
  const tone = answer.correct ? 'success' : 'danger';
  const status = describeAnswer(answer);

  return (
    <PressableCard
      label={`Question ${questionNumber}, ${status}, ${question.stem.en}`}
      padding="compact"
      className="pb-3"
      contentClassName="flex-row items-center gap-3"
      onPress={onPress}
    >
      <View
        className={cx(
          'min-h-10 min-w-10 items-center justify-center rounded-xl',
          tintClasses[tone],
        )}
      >
        <Text variant="strong" tone={tone} tabular>
          {questionNumber}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="caption" weight="bold" numberOfLines={2}>
          {question.stem.en}
        </Text>
        <Text variant="small" tone={tone}>
          {status} · {question.acsCode}
        </Text>
      </View>
      {isFlagged && <Icon icon={Flag} tone="warning" size={18} />}
    </PressableCard>
  );
}
