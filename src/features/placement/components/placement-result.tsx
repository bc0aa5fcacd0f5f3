import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import type { Course } from '@/content/course-schema';
import type { SavedAttempt } from '@/features/progress';
import { TOPICS } from '@/features/questions';
import { computeScore } from '@/study/scores';
import { formatCount } from '@/utils/format';

import { placeUnits, type UnitPlacement } from '../placement';

function UnitRow({
  placement,
  isStart,
}: {
  placement: UnitPlacement;
  isStart: boolean;
}): ReactElement {
  const { unit, score, isSkipped } = placement;
  const { icon, tone } = TOPICS[unit.topic];
  return (
    <ListRow
      variant="plain"
      icon={icon}
      tone={tone}
      title={unit.title.en}
      subtitle={
        score.questionCount > 0
          ? `${score.correctCount} of ${score.questionCount} correct`
          : 'Not tested'
      }
      trailing={
        <>
          {isSkipped && <Pill tone="success" label="Skipped" />}
          {isStart && <Pill filled tone="primary" label="Start here" />}
        </>
      }
    />
  );
}

interface PlacementResultProps {
  course: Course;
  attempt: SavedAttempt;
  onContinue: () => void;
}

export function PlacementResult({
  course,
  attempt,
  onContinue,
}: PlacementResultProps): ReactElement {
  const placements = placeUnits(course, attempt.answers);
  const start = placements.find(({ isSkipped }) => !isSkipped);
  const skippedCount = placements.filter(({ isSkipped }) => isSkipped).length;
  const { correctCount, questionCount } = computeScore(attempt.answers);

  return (
    <Screen
      header="close"
      title="Your placement"
      footer={<Button label="Go to my path" onPress={onContinue} />}
    >
      <GradientBanner
        overline={start ? `Start at unit ${placements.indexOf(start) + 1}` : 'Every unit skipped'}
        title={start ? start.unit.title.en : 'Ready for timed tests'}
        subtitle={`${correctCount} of ${questionCount} correct · ${formatCount(skippedCount, 'unit')} skipped`}
        illustration={<Mascot pose="celebrate" size={112} />}
      />
      <SectionLabel title="Your path" />
      <ListGroup>
        {placements.map((placement) => (
          <UnitRow key={placement.unit.id} placement={placement} isStart={placement === start} />
        ))}
      </ListGroup>
    </Screen>
  );
}
