import type { ReactElement, ReactNode } from 'react';

import { IdleContent } from '@/components/idle-content';
import { Screen } from '@/components/screen';
import { ErrorView, LoadingView } from '@/components/state-views';
import { useCourse } from '@/content/courses';
import { useProfile } from '@/features/profile';
import { ProgressPills, useCourseProgress } from '@/features/progress';

import { CourseSwitcher } from '../components/course-switcher';
import { LessonPreloader } from '../components/lesson-preloader';
import { PathList } from '../components/path-list';

interface PathScreenProps {
  /** Shown under the goal banner: homework, due reviews and sync problems. */
  cards?: ReactNode;
}

function PathContent({ cards }: PathScreenProps): ReactElement {
  const { courseId } = useProfile();
  const courseQuery = useCourse(courseId);
  const progress = useCourseProgress(courseId);

  if (courseQuery.isError) {
    return (
      <ErrorView
        title="This course didn't open"
        message="Try again, or choose another course above."
        onRetry={() => void courseQuery.refetch()}
      />
    );
  }
  if (!courseQuery.data || !progress) return <LoadingView />;
  return (
    <>
      <PathList key={courseId} course={courseQuery.data} progress={progress} cards={cards} />
      <IdleContent>
        <LessonPreloader />
      </IdleContent>
    </>
  );
}

export function PathScreen({ cards }: PathScreenProps): ReactElement {
  return (
    <Screen
      header="large"
      headerCenter={<CourseSwitcher />}
      headerRight={<ProgressPills />}
      scroll={false}
      padded={false}
    >
      <PathContent cards={cards} />
    </Screen>
  );
}
