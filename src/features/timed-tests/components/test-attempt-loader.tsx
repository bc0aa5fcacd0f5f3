import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import type { Course } from '@/content/course-schema';
import type { SavedAttempt } from '@/features/progress';
import { CourseLoader } from '@/features/questions';
import { useAttempt } from '@/sync';

interface TestAttemptLoaderProps {
  attemptId: string;
  localDate: string;
  children: (attempt: SavedAttempt, course: Course) => ReactElement;
}

export function TestAttemptLoader({
  attemptId,
  localDate,
  children,
}: TestAttemptLoaderProps): ReactElement {
  const attempt = useAttempt({ id: attemptId, localDate });
  if (!attempt) {
    return (
      <Screen header="close">
        {attempt === null ? (
          <EmptyView
            pose="thinking"
            title="Test not found"
            message="Connect to the internet to sync tests from your other devices."
          />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }
  return (
    <CourseLoader header="close" courseId={attempt.courseId}>
      {({ course }) => children(attempt, course)}
    </CourseLoader>
  );
}
