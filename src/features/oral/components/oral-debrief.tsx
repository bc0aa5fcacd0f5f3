import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { AcsArea } from '@/content/course-schema';
import { SourceLink } from '@/features/library';
import { AreaBar } from '@/features/progress';
import {
  computePercentByArea,
  computeScore,
  isPassingScore,
  TEST_PASS_PERCENT,
  toPercent,
} from '@/study/scores';

import { convertToAnswer, type OralResult } from '../oral-results';
import { KeyPointList } from './key-point-list';

interface OralDebriefProps {
  areas: AcsArea[];
  results: OralResult[];
  onRestart: () => void;
  onDone: () => void;
}

export function OralDebrief({ areas, results, onRestart, onDone }: OralDebriefProps): ReactElement {
  const answers = results.map(convertToAnswer);
  const score = computeScore(answers);
  const isPassed = isPassingScore(score, TEST_PASS_PERCENT);
  const tone = isPassed ? 'success' : 'violet';
  const scoredAreas = Object.entries(computePercentByArea(answers)).sort((a, b) => a[1] - b[1]);
  const incompleteResults = results.filter(({ turn }) => turn.hits.includes(false));

  return (
    <Screen
      title="Debrief"
      header="close"
      footer={
        <>
          <Button label="Another oral" variant="outline" onPress={onRestart} />
          <Button label="Done" onPress={onDone} />
        </>
      }
    >
      <GradientBanner
        tone={tone}
        overline={isPassed ? 'Satisfactory' : 'Not there yet'}
        illustration={<Mascot pose={isPassed ? 'celebrate' : 'reading'} size={120} />}
      >
        <Text variant="score" onFill={tone}>{`${toPercent(score)}%`}</Text>
        <Text variant="caption" weight="bold" onFill={tone}>
          {`${score.correctCount} of ${results.length} answered well`}
        </Text>
      </GradientBanner>
      <SectionLabel title="By ACS area" />
      <Card className="gap-3">
        {scoredAreas.map(([code, percent]) => (
          <AreaBar
            key={code}
            title={areas.find((area) => area.code === code)?.title ?? code}
            percent={percent}
          />
        ))}
      </Card>
      {incompleteResults.length > 0 && <SectionLabel title="What you left out" />}
      {incompleteResults.map(({ question, turn }) => (
        <Card key={question.id} padding="compact" className="gap-2">
          <Text variant="strong">{question.question}</Text>
          <KeyPointList keyPoints={question.keyPoints} hits={turn.hits} />
          <SourceLink citation={question.source} />
        </Card>
      ))}
    </Screen>
  );
}
