import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import type { Answer } from '@/features/progress';

import type { Language, PlayableQuestion } from '../playable-question';
import { AnswerReview } from './answer-review';
import { QuestionScreen } from './question-screen';

export interface AnsweredQuestion {
  question: PlayableQuestion;
  answer: Answer;
}

interface AnswerReviewPagerProps {
  items: readonly AnsweredQuestion[];
  initialIndex?: number;
  attemptId: string;
  language: Language;
  onClose: () => void;
}

/** A whole screen that steps through answered questions. */
export function AnswerReviewPager({
  items,
  initialIndex = 0,
  attemptId,
  language,
  onClose,
}: AnswerReviewPagerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const item = items[index];
  const isLast = index === items.length - 1;

  return (
    <QuestionScreen
      questionIndex={index}
      questionCount={items.length}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          {index > 0 && (
            <Button label="Previous" variant="outline" onPress={() => setIndex(index - 1)} />
          )}
          <Button
            label={isLast ? 'Done' : 'Next'}
            className="flex-1"
            onPress={isLast ? onClose : () => setIndex(index + 1)}
          />
        </View>
      }
    >
      {item && (
        <AnswerReview
          key={index}
          question={item.question}
          chosenKey={item.answer.chosenKey}
          language={language}
          shuffleSeed={attemptId}
        />
      )}
    </QuestionScreen>
  );
}
