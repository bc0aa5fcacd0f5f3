import type { ReactElement } from 'react';

import { CourseLoader, parseIdList } from '@/features/questions';
import type { ScreenProps } from '@/utils/navigation-types';

import { KnowledgeBriefing } from '../components/knowledge-briefing';
import { StageBriefing } from '../components/stage-briefing';
import { TestBriefing } from '../components/test-briefing';
import { planCheckride } from '../test-plan';

export function TestBriefingScreen({ route }: ScreenProps<'TestBriefing'>): ReactElement {
  const { kind, courseId, unitIds } = route.params;
  return (
    <CourseLoader courseId={courseId}>
      {(loadedCourse) => {
        if (kind === 'stage')
          return (
            <StageBriefing {...loadedCourse} initialUnitIds={unitIds && parseIdList(unitIds)} />
          );
        if (kind === 'checkride') {
          return (
            <TestBriefing
              {...loadedCourse}
              plan={planCheckride(loadedCourse.course)}
              description="An even share of questions from each ACS area."
            />
          );
        }
        return <KnowledgeBriefing {...loadedCourse} />;
      }}
    </CourseLoader>
  );
}
