import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import type { ChoiceKey } from '@/content/study-schema';

import type { Language, PlayableQuestion } from '../playable-question';
import { AnswerExplanation } from './answer-explanation';
import { QuestionActions } from './question-actions';
import { QuestionTags } from './question-tags';
import { QuestionView } from './question-view';

interface AnswerReviewProps {
  question: PlayableQuestion;
  chosenKey: ChoiceKey | null;
  language: Language;
  /** The attempt's ID, which restores the order of the choices. */
  shuffleSeed: string;
}

/** A question as it was answered, with its explanation. */
export function AnswerReview(props: AnswerReviewProps): ReactElement {
  const { question, chosenKey, language } = props;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <QuestionTags question={question} language={language} />
        </View>
        <QuestionActions question={question} />
      </View>
      {chosenKey === null && <Notice tone="warning" message="You left this one unanswered." />}
      <QuestionView {...props} isGraded />
      <AnswerExplanation question={question} chosenKey={chosenKey} language={language} />
    </View>
  );
}
