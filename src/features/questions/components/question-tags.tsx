import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/pill';
import { Text } from '@/components/text';

import { type Language, localizeText, type PlayableQuestion } from '../playable-question';
import { QUESTION_LABELS } from '../question-labels';
import { TOPICS } from '../topics';

interface QuestionTagsProps {
  question: PlayableQuestion;
  language: Language;
  isRepeat?: boolean;
}

export function QuestionTags({
  question,
  language,
  isRepeat = false,
}: QuestionTagsProps): ReactElement | null {
  const topic = question.topic && TOPICS[question.topic];
  if (!topic && !question.acsCode && !isRepeat) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {isRepeat && <Pill tone="streak" label={localizeText(QUESTION_LABELS.secondTry, language)} />}
      {topic && <Pill tone={topic.tone} label={topic.title[language]} />}
      <Text variant="small" tone="muted">
        {question.acsCode}
      </Text>
    </View>
  );
}
