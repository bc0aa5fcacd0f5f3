import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { OptionCard } from '@/components/option-card';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { ErrorView, LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { SpinDrillQuestion } from '@/content/maneuver-schema';
import { SourceLink } from '@/features/library';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { AircraftDrawing } from '../drawing/aircraft-drawing';
import { Cloud } from '../drawing/scenery-parts';
import { useSpinAwareness } from '../queries';
import { SpinDrillResult } from '../spin/spin-drill-result';
import { useSpinDrill } from '../spin/use-spin-drill';

/** The airplane turns a little further to the left with each question. */
function SpinningAirplane({ questionIndex }: { questionIndex: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-32 overflow-hidden rounded-banner"
      style={{ backgroundColor: paint.sky }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 128">
        <Cloud x={56} y={96} scale={1.2} />
        <Cloud x={304} y={40} />
        <AircraftDrawing
          aircraft="single"
          x={180}
          y={78}
          scale={3.4}
          headingDeg={130 - questionIndex * 70}
          pitchDeg={-50}
          bankDeg={-20}
        />
      </Svg>
    </View>
  );
}

function SpinDrill({
  questions,
  onRestart,
}: {
  questions: SpinDrillQuestion[];
  onRestart: () => void;
}): ReactElement {
  const { question, choices, chosenText, answers, selectChoice, showNextQuestion } =
    useSpinDrill(questions);

  if (!question)
    return <SpinDrillResult questions={questions} answers={answers} onRestart={onRestart} />;

  const isAnswered = chosenText !== undefined;
  const isCorrect = chosenText === question.answer;
  const getResult = (text: string): 'correct' | 'incorrect' | undefined => {
    if (isAnswered && text === question.answer) return 'correct';
    return text === chosenText ? 'incorrect' : undefined;
  };
  return (
    <Screen
      key={question.id}
      header="close"
      headerCenter={
        <ProgressBar
          label="Drill progress"
          value={answers.length / questions.length}
          className="flex-1"
        />
      }
      footer={
        isAnswered && (
          <>
            <Notice
              tone={isCorrect ? 'success' : 'danger'}
              title={isCorrect ? 'Correct' : 'Not quite'}
              message={question.explanation}
            />
            <Button label="Continue" onPress={showNextQuestion} />
          </>
        )
      }
    >
      <SpinningAirplane questionIndex={answers.length} />
      <Text role="heading" variant="heading">
        {question.prompt}
      </Text>
      {choices.map((text) => (
        <OptionCard
          key={text}
          title={text}
          result={getResult(text)}
          disabled={isAnswered}
          onPress={() => selectChoice(text)}
        />
      ))}
      {isAnswered && <SourceLink citation={question.source} />}
    </Screen>
  );
}

export function SpinDrillScreen(): ReactElement {
  const { data: spin, isError, refetch } = useSpinAwareness();
  const [runIndex, setRunIndex] = useState(0);
  if (spin)
    return (
      <SpinDrill
        key={runIndex}
        questions={spin.drill}
        onRestart={() => setRunIndex(runIndex + 1)}
      />
    );
  return (
    <Screen header="close">
      {isError ? (
        <ErrorView message="The drill did not load." onRetry={() => void refetch()} />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
