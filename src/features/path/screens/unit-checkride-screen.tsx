import type { ReactElement } from 'react';

import { useProfile } from '@/features/profile';
import { type SavedAttempt, StreakCard } from '@/features/progress';
import { CourseLoader, SessionSummary } from '@/features/questions';
import type { ScreenProps } from '@/utils/navigation-types';

import { MissingNodeScreen } from '../components/missing-node-screen';
import { NodeSession } from '../components/node-session';
import { UnitCheckrideBriefing } from '../components/unit-checkride-briefing';
import { drawUnitCheckrideQuestions, UNIT_CHECKRIDE_PASS_PERCENT } from '../path-questions';
import { useStoreReview } from '../use-store-review';

export function UnitCheckrideScreen({
  route,
  navigation,
}: ScreenProps<'UnitCheckride'>): ReactElement {
  const { courseId, unitId } = route.params;
  const { language } = useProfile();
  const requestStoreReview = useStoreReview();

  function leaveSummary(attempt: SavedAttempt): void {
    if (attempt.passed) requestStoreReview();
    navigation.goBack();
  }

  return (
    <CourseLoader courseId={courseId} header="close">
      {({ course, history }) => {
        const unit = course.units.find(({ id }) => id === unitId);
        if (!unit) return <MissingNodeScreen />;
        return (
          <NodeSession
            key={unitId}
            course={course}
            kind="unitCheckride"
            subjectId={unitId}
            renderBriefing={(startSession) => (
              <UnitCheckrideBriefing
                course={course}
                unit={unit}
                onStart={() =>
                  startSession(drawUnitCheckrideQuestions(course, unit, history, Math.random))
                }
              />
            )}
            renderSummary={(attempt, questions) => (
              <SessionSummary
                attempt={attempt}
                questions={questions}
                isCelebration={attempt.passed}
                title={attempt.passed ? 'Checkride passed!' : 'Go around'}
                subtitle={
                  attempt.passed
                    ? unit.title[language]
                    : `You scored ${attempt.scorePercent}% and need ${UNIT_CHECKRIDE_PASS_PERCENT}% to pass.`
                }
                onContinue={() => leaveSummary(attempt)}
              >
                <StreakCard />
              </SessionSummary>
            )}
          />
        );
      }}
    </CourseLoader>
  );
}
