import type { ReactElement } from 'react';

import { useProfile } from '@/features/profile';
import { StreakCard } from '@/features/progress';
import { CourseLoader, SessionSummary } from '@/features/questions';
import type { ScreenProps } from '@/utils/navigation-types';

import { LessonBriefing } from '../components/lesson-briefing';
import { MissingNodeScreen } from '../components/missing-node-screen';
import { NodeSession } from '../components/node-session';
import { drawLessonQuestions } from '../path-questions';

function getSummaryTitle(scorePercent = 0): string {
  if (scorePercent === 100) return 'Perfect flight!';
  return scorePercent >= 70 ? 'Smooth landing!' : 'Lesson logged!';
}

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const { courseId, lessonId } = route.params;
  const { language } = useProfile();

  return (
    <CourseLoader courseId={courseId} header="close">
      {({ course, history }) => {
        const lesson = course.lessons[lessonId];
        if (!lesson) return <MissingNodeScreen />;
        return (
          <NodeSession
            key={lessonId}
            course={course}
            kind="lesson"
            subjectId={lessonId}
            renderBriefing={(startSession) => (
              <LessonBriefing
                lesson={lesson}
                onStart={() =>
                  startSession(drawLessonQuestions(course, lessonId, history, Math.random))
                }
              />
            )}
            renderSummary={(attempt, questions) => (
              <SessionSummary
                isCelebration
                attempt={attempt}
                questions={questions}
                title={getSummaryTitle(attempt.scorePercent)}
                subtitle={`${lesson.title[language]} complete`}
                onContinue={() => navigation.goBack()}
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
