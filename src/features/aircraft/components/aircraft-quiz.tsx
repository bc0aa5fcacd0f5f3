import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { OptionCard } from '@/components/option-card';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Handbook } from '@/content/aircraft-schema';
import { useServices } from '@/services/services-context';

import type { Aircraft } from '../catalog';
import { buildQuiz } from '../quiz';
import { QuizResult } from './quiz-result';

interface AircraftQuizProps {
  aircraft: Aircraft;
  handbook: Handbook;
  onRestart: () => void;
}

export function AircraftQuiz({ aircraft, handbook, onRestart }: AircraftQuizProps): ReactElement {
  const { haptics } = useServices();
  const [startedAt] = useState(() => new Date().toISOString());
  const [questions] = useState(() => buildQuiz(handbook.knowledge, Math.random));
  const [answers, setAnswers] = useState<string[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = questions[questionIndex];
  const chosenAnswer = answers[questionIndex];

  if (!question) {
    const missedQuestions = questions.filter(({ answer }, index) => answers[index] !== answer);
    return (
      <QuizResult
        aircraft={aircraft}
        startedAt={startedAt}
        questionCount={questions.length}
        missedQuestions={missedQuestions}
        onRestart={onRestart}
      />
    );
  }

  const getChoiceResult = (choice: string): 'correct' | 'incorrect' | undefined => {
    if (!chosenAnswer) return undefined;
    if (choice === question.answer) return 'correct';
    return choice === chosenAnswer ? 'incorrect' : undefined;
  };

  return (
    <Screen
      header="close"
      headerCenter={<ProgressBar label="Quiz progress" value={answers.length / questions.length} />}
      headerRight={
        <Text
          variant="caption"
          weight="extrabold"
          tone="muted"
          tabular
        >{`${questionIndex + 1}/${questions.length}`}</Text>
      }
      footer={
        <>
          {chosenAnswer && (
            <Notice
              tone={chosenAnswer === question.answer ? 'success' : 'danger'}
              title={chosenAnswer === question.answer ? 'Correct' : 'Not quite'}
              message={`${question.label}: ${question.answer}`}
            />
          )}
          <Button
            label="Continue"
            disabled={!chosenAnswer}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        </>
      }
    >
      <View className="items-center rounded-banner bg-primary-tint py-3">
        <aircraft.Drawing width={220} />
      </View>
      <View>
        <Text variant="label" tone="muted">
          {aircraft.name}
        </Text>
        <Text role="heading" variant="heading">
          {question.label}?
        </Text>
      </View>
      {question.choices.map((choice, index) => (
        <OptionCard
          key={choice}
          letter={'ABC'.charAt(index)}
          title={choice}
          result={getChoiceResult(choice)}
          disabled={chosenAnswer !== undefined}
          onPress={() => {
            haptics.play(choice === question.answer ? 'success' : 'error');
            setAnswers([...answers, choice]);
          }}
        />
      ))}
    </Screen>
  );
}
