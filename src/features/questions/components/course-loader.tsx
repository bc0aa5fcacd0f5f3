import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { ErrorView, LoadingView } from '@/components/state-views';
import type { Course } from '@/content/course-schema';
import { useCourse } from '@/content/courses';
import { useProfile } from '@/features/profile';
import type { QuestionHistory } from '@/study/question-history';

import { useQuestionHistory } from '../queries';

export interface LoadedCourse {
  course: Course;
  history: QuestionHistory;
}

interface CourseLoaderProps extends Partial<ScreenHeaderProps> {
  /** Defaults to the user's current course. */
  courseId?: string;
  children: (loadedCourse: LoadedCourse) => ReactElement;
}

/** Shows a loading or error screen, with the given header, until the course is available. */
export function CourseLoader({
  courseId,
  children,
  ...headerProps
}: CourseLoaderProps): ReactElement {
  const profile = useProfile();
  const courseQuery = useCourse(courseId ?? profile.courseId);
  const history = useQuestionHistory();

  if (courseQuery.data && history) return children({ course: courseQuery.data, history });
  return (
    <Screen {...headerProps}>
      {courseQuery.isError ? (
        <ErrorView
          title="This course didn't open"
          message="Try again, or update the app if it keeps happening."
          onRetry={() => void courseQuery.refetch()}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
