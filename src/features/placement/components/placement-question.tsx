import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import type { CourseQuestion } from '@/content/course-schema';
import type { ChoiceKey } from '@/content/study-schema';
import { QuestionScreen, QuestionView, ReportButton } from '@/features/questions';

import { PLACEMENT_QUESTION_COUNT } from '../placement';

interface PlacementQuestionProps {
  question: CourseQuestion;
  questionIndex: number;
  attemptId: string;
  onAnswer: (chosenKey: ChoiceKey | null) => void;
  onClose: () => void;
}

/** In English and without feedback, like every test. */
export function PlacementQuestion({
  question,
  questionIndex,
  attemptId,
  onAnswer,
  onClose,
}: PlacementQuestionProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<ChoiceKey | null>(null);

  function submitAnswer(chosenKey: ChoiceKey | null): void {
    setSelectedKey(null);
    onAnswer(chosenKey);
  }

  return (
    <QuestionScreen
      questionIndex={questionIndex}
      questionCount={PLACEMENT_QUESTION_COUNT}
      onClose={onClose}
      footer={
        <View className="flex-row items-center gap-3">
          <ReportButton key={question.id} questionId={question.id} />
          <Button label="Not sure" variant="outline" onPress={() => submitAnswer(null)} />
          <Button
            label="Next"
            className="flex-1"
            disabled={selectedKey === null}
            onPress={() => submitAnswer(selectedKey)}
          />
        </View>
      }
    >
      <QuestionView
        key={question.id}
        question={question}
        language="en"
        shuffleSeed={attemptId}
        chosenKey={selectedKey}
        onChoose={setSelectedKey}
      />
    </QuestionScreen>
  );
}
