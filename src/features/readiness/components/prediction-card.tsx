import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { Course, TestFormat } from '@/content/course-schema';
import { planKnowledgeTest } from '@/features/timed-tests';
import { TEST_PASS_PERCENT } from '@/study/scores';
import { formatCount } from '@/utils/format';

import { MIN_PREDICTION_ANSWER_COUNT, type Prediction, predictScore } from '../predict-score';
import { useFirstTimeResults } from '../queries';

function ScoreRange({
  percent,
  lowPercent,
  highPercent,
}: NonNullable<Prediction['score']>): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="score" tone={percent >= TEST_PASS_PERCENT ? 'success' : 'danger'}>
          {percent}%
        </Text>
        <Text variant="strong" tone="muted">
          likely {lowPercent} to {highPercent}%
        </Text>
      </View>
      <View aria-hidden className="h-3 rounded-full bg-track">
        <View
          className="absolute h-full rounded-full bg-primary"
          style={{ left: `${lowPercent}%`, right: `${100 - highPercent}%` }}
        />
        <View
          className="absolute -top-1 h-5 w-0.5 bg-foreground"
          style={{ left: `${TEST_PASS_PERCENT}%` }}
        />
      </View>
    </>
  );
}

export function PredictionCard({
  course,
  format,
}: {
  course: Course;
  format: TestFormat;
}): ReactElement | null {
  const firstTimeResults = useFirstTimeResults();
  const plan = useMemo(() => planKnowledgeTest(course, format), [course, format]);
  if (!firstTimeResults) return null;

  const { score, answerCount } = predictScore(plan, firstTimeResults);
  return (
    <Card className="gap-2">
      <Text variant="label" tone="muted">
        Predicted {format.testCode} test score
      </Text>
      {score ? (
        <ScoreRange {...score} />
      ) : (
        <ProgressBar
          label="Answers toward a prediction"
          value={answerCount / MIN_PREDICTION_ANSWER_COUNT}
        />
      )}
      <Text variant="caption" tone="muted">
        {score
          ? `An estimate from ${formatCount(answerCount, 'first-time answer')}. Repeats don't count, so memorizing won't raise it.`
          : `Answer ${formatCount(MIN_PREDICTION_ANSWER_COUNT - answerCount, 'new question')} to get a prediction.`}
      </Text>
    </Card>
  );
}
