import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import type { ChoiceKey } from '@/content/study-schema';
import { SourceLink } from '@/features/library';

import { type Language, localizeText, type PlayableQuestion } from '../playable-question';
import { QUESTION_LABELS } from '../question-labels';
import { TranslatedText } from './translated-text';

interface AnswerExplanationProps {
  question: PlayableQuestion;
  chosenKey: ChoiceKey | null;
  language: Language;
}

/** The correct answer with its reason, why the chosen one is wrong, and the source. */
export function AnswerExplanation({
  question,
  chosenKey,
  language,
}: AnswerExplanationProps): ReactElement {
  const correctChoice = question.choices.find(({ key }) => key === question.correctKey);
  const rationale = question.choices.find(({ key }) => key === chosenKey)?.distractorRationale;

  return (
    <View className="gap-3">
      <View className="gap-0.5 rounded-button bg-success-tint p-3">
        {correctChoice && chosenKey !== question.correctKey && (
          <>
            <Text variant="label" tone="success">
              {localizeText(QUESTION_LABELS.correctAnswer, language)}
            </Text>
            <TranslatedText variant="strong" text={correctChoice.text} language={language} />
          </>
        )}
        <TranslatedText text={question.explanation} language={language} />
      </View>
      {rationale && (
        <View className="gap-0.5 px-3">
          <Text variant="label" tone="danger">
            {localizeText(QUESTION_LABELS.whyWrong, language)}
          </Text>
          <TranslatedText text={rationale} language={language} />
        </View>
      )}
      {question.source && <SourceLink citation={question.source} />}
      {question.sourceText !== undefined && (
        <Text variant="caption" tone="muted" className="px-3">
          {localizeText(QUESTION_LABELS.source, language)}: {question.sourceText}
        </Text>
      )}
    </View>
  );
}
