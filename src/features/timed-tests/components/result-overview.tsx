import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { DeferredContent, useDeferredItems } from '@/components/deferred-content';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { Course } from '@/content/course-schema';
import { AreaBar, type SavedAttempt } from '@/features/progress';
import { computeScore, toPercent } from '@/study/scores';
import { formatClockDuration } from '@/utils/format';

import { listAreaResults, listMissedCodes } from '../test-result';

const VISIBLE_AREA_COUNT = 8;

interface ResultOverviewProps {
  course: Course;
  attempt: SavedAttempt;
  hasTimedOut: boolean;
}

export function ResultOverview({
  course,
  attempt,
  hasTimedOut,
}: ResultOverviewProps): ReactElement {
  const score = computeScore(attempt.answers);
  const areas = useDeferredItems(
    listAreaResults(course.areas, attempt.answers),
    VISIBLE_AREA_COUNT,
  );
  const missedCodes = listMissedCodes(attempt.answers);
  const tone = attempt.passed ? 'success' : 'danger';

  return (
    <>
      <GradientBanner
        tone={tone}
        overline={attempt.passed ? 'Passed' : 'Not passed'}
        illustration={<Mascot pose={attempt.passed ? 'celebrate' : 'thinking'} size={116} />}
      >
        <Text variant="score" onFill={tone}>
          {toPercent(score)}%
        </Text>
        <Text variant="strong" onFill={tone}>
          {score.correctCount} of {score.questionCount} correct
        </Text>
        <Text variant="caption" weight="bold" onFill={tone}>
          {formatClockDuration(attempt.durationSec)} · +{attempt.xp} XP
        </Text>
      </GradientBanner>
      {hasTimedOut && (
        <Notice
          tone="warning"
          icon="hourglass-done"
          message="Time ran out, so your test was submitted."
        />
      )}
      <SectionLabel title="Score by ACS area" />
      <Card className="gap-2">
        {areas.map((area) => (
          <AreaBar
            key={area.code}
            title={area.title}
            percent={area.percent}
            caption={`${area.code} · ${area.correctCount} of ${area.questionCount}`}
          />
        ))}
      </Card>
      {missedCodes.length > 0 && (
        <DeferredContent>
          <SectionLabel title="Missed ACS codes" />
          <Card className="gap-3">
            <Text variant="caption" tone="muted">
              The FAA&apos;s test report lists codes like these, and your examiner will ask about
              each one.
            </Text>
            <View className="flex-row flex-wrap gap-1.5">
              {missedCodes.map((code) => (
                <Pill key={code} label={code} />
              ))}
            </View>
          </Card>
        </DeferredContent>
      )}
    </>
  );
}
