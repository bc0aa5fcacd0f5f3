import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';
import { Text } from '@/components/text';
import { AreaBar, toPercent } from '@/features/progress';
import { MIN_AREA_ANSWER_COUNT } from '@/features/readiness';
import { formatCount } from '@/utils/format';

function rateArea({ answerCount, correctCount }: Schemas['StudentArea']): number | undefined {
  return answerCount < MIN_AREA_ANSWER_COUNT
    ? undefined
    : toPercent({ correctCount, questionCount: answerCount });
}

export function StudentReadiness({ detail }: { detail: Schemas['StudentDetail'] }): ReactElement {
  const { areas, missedQuestions } = detail;
  if (areas.every(({ answerCount }) => answerCount === 0)) {
    return (
      <EmptyView title="No answers yet" message="Readiness appears after their first lesson." />
    );
  }

  const weakestFirst = [...areas].sort(
    (first, second) =>
      (rateArea(first) ?? Number.MAX_VALUE) - (rateArea(second) ?? Number.MAX_VALUE),
  );
  return (
    <>
      <SectionLabel title="Readiness by ACS area" />
      <Card className="gap-3">
        {weakestFirst.map((area) => (
          <AreaBar
            key={area.code}
            title={area.title}
            percent={rateArea(area)}
            caption={
              rateArea(area) === undefined
                ? 'Not enough answers'
                : `Last ${formatCount(area.answerCount, 'answer')}`
            }
          />
        ))}
      </Card>
      {missedQuestions.length > 0 && <SectionLabel title="Most missed" />}
      {missedQuestions.map(({ id, stem, correctAnswer, missCount, answerCount }) => (
        <Card key={id} className="gap-2">
          <Pill
            tone="danger"
            label={`Missed ${missCount} of ${answerCount}`}
            className="self-start"
          />
          <Text variant="strong">{stem}</Text>
          <View className="rounded-button bg-success-tint p-3">
            <Text variant="label" tone="success">
              Correct answer
            </Text>
            <Text variant="caption">{correctAnswer}</Text>
          </View>
        </Card>
      ))}
    </>
  );
}
