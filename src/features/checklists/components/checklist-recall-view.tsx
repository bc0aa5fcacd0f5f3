import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ListGroup } from '@/components/list-group';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useServices } from '@/services/services-context';
import { createSeededRandom } from '@/utils/random';

import { formatStep, type ChecklistContent, type ChecklistStep } from '../rules/checklist-content';
import { isTypedStepCorrect } from '../rules/grade-typed-step';
import { buildRecallOptions } from '../rules/recall-options';
import { ConditionLabel } from './condition-label';
import { GradedStepRow } from './graded-step-row';
import { SelectPrompt, TypePrompt } from './recall-prompt';
import { ScoreHeader } from './score-header';

export interface RecallResult {
  startedAt: string;
  scorePercent: number;
  passed: boolean;
}

interface RecallAnswer {
  step: ChecklistStep;
  stepNumber: number;
  mistake?: string;
}

interface ChecklistRecallViewProps {
  checklist: ChecklistContent;
  /** Steps of related checklists, offered as wrong choices. */
  distractorSteps?: readonly ChecklistStep[];
  onComplete?: (result: RecallResult) => void;
}

function scoreAnswers(answers: readonly RecallAnswer[]): Omit<RecallResult, 'startedAt'> {
  const correctCount = answers.filter(({ mistake }) => !mistake).length;
  return {
    scorePercent: Math.round((100 * correctCount) / Math.max(1, answers.length)),
    passed: correctCount === answers.length,
  };
}

/** Asks for each step in order and grades it. It does not scroll: put it in a `Screen`. */
export function ChecklistRecallView({
  checklist: { steps },
  distractorSteps = [],
  onComplete,
}: ChecklistRecallViewProps): ReactElement {
  const { haptics } = useServices();
  const [startedAt, setStartedAt] = useState(() => new Date().toISOString());
  const [isTyping, setIsTyping] = useState(false);
  const [answers, setAnswers] = useState<readonly RecallAnswer[]>([]);
  const stepIndex = answers.length;
  const step = steps[stepIndex];
  const lastAnswer = answers[stepIndex - 1];

  if (!step) {
    const score = scoreAnswers(answers);
    const restart = (): void => {
      setAnswers([]);
      setStartedAt(new Date().toISOString());
    };
    return (
      <View className="gap-3">
        <ScoreHeader {...score} title={score.passed ? 'Word perfect!' : 'Review the red steps'} />
        <ListGroup>
          {answers.map((answer) => (
            <GradedStepRow key={answer.stepNumber} {...answer} />
          ))}
        </ListGroup>
        <Button label="Try again" onPress={restart} />
      </View>
    );
  }

  const submitAnswer = (text: string): void => {
    const isCorrect = isTyping ? isTypedStepCorrect(text, step) : text === formatStep(step);
    const mistake = text ? `You said: ${text}` : 'Not recalled';
    const nextAnswers = [
      ...answers,
      { step, stepNumber: stepIndex + 1, mistake: isCorrect ? undefined : mistake },
    ];
    haptics.play(isCorrect ? 'success' : 'error');
    setAnswers(nextAnswers);
    if (nextAnswers.length === steps.length)
      onComplete?.({ startedAt, ...scoreAnswers(nextAnswers) });
  };

  return (
    <View className="gap-3">
      <ProgressBar label="Steps recalled" value={stepIndex / steps.length} />
      {lastAnswer && (
        <Card role="alert" tone={lastAnswer.mistake ? 'danger' : 'success'} padding="none">
          <GradedStepRow {...lastAnswer} />
        </Card>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Text
          role="heading"
          variant="subheading"
          className="grow"
        >{`Step ${stepIndex + 1} of ${steps.length}`}</Text>
        <View className="flex-row gap-2">
          <Chip label="Select" selected={!isTyping} onPress={() => setIsTyping(false)} />
          <Chip label="Type" selected={isTyping} onPress={() => setIsTyping(true)} />
        </View>
      </View>
      {step.condition ? <ConditionLabel condition={step.condition} /> : null}
      {isTyping ? (
        <TypePrompt onAnswer={submitAnswer} />
      ) : (
        <SelectPrompt
          options={buildRecallOptions(
            steps,
            stepIndex,
            distractorSteps,
            createSeededRandom(`${startedAt}/${stepIndex}`),
          )}
          onAnswer={submitAnswer}
        />
      )}
    </View>
  );
}
