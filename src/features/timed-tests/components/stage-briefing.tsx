import { type ReactElement, useState } from 'react';

import { OptionCard } from '@/components/option-card';
import { SectionLabel } from '@/components/section-label';
import { useCourseProgress } from '@/features/progress';
import { type LoadedCourse, TOPICS } from '@/features/questions';

import { listDefaultStageUnitIds, planStageCheck } from '../test-plan';
import { TestBriefing } from './test-briefing';

interface StageBriefingProps extends LoadedCourse {
  /** Defaults to the units that the student has started. */
  initialUnitIds?: readonly string[];
}

export function StageBriefing({
  course,
  history,
  initialUnitIds,
}: StageBriefingProps): ReactElement {
  const progress = useCourseProgress(course.id);
  const [chosenUnitIds, setUnitIds] = useState(initialUnitIds);
  const unitIds =
    chosenUnitIds ?? listDefaultStageUnitIds(course, Object.keys(progress?.lessons ?? {}));

  function toggleUnit(unitId: string): void {
    setUnitIds(
      unitIds.includes(unitId) ? unitIds.filter((id) => id !== unitId) : [...unitIds, unitId],
    );
  }

  return (
    <TestBriefing
      course={course}
      history={history}
      plan={planStageCheck(course, unitIds)}
      description="A timed test on the units you choose."
    >
      <SectionLabel
        title={
          unitIds.length === 0 ? 'Choose at least one unit' : `Units · ${unitIds.length} chosen`
        }
      />
      {course.units.map((unit) => (
        <OptionCard
          key={unit.id}
          role="checkbox"
          icon={TOPICS[unit.topic].icon}
          title={unit.title.en}
          selected={unitIds.includes(unit.id)}
          onPress={() => toggleUnit(unit.id)}
        />
      ))}
    </TestBriefing>
  );
}
