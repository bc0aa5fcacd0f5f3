import type { Course } from '@/content/course-schema';
import { useProfile } from '@/features/profile';
import { useCourseProgress, useProgress } from '@/features/progress';
import { countDaysBetween } from '@/utils/calendar-date';

import { buildCoursePath, listRemainingNodes } from './course-path';
import { computeDailyGoal } from './daily-goal';

export interface DailyGoal {
  goalCount: number;
  /** Lessons and unit checkrides finished today. */
  finishedCount: number;
  remainingLessonCount: number;
  /** Negative once the date has passed, and `undefined` without a date. */
  daysToCheckride: number | undefined;
}

export function useDailyGoal(course: Course): DailyGoal | undefined {
  const { checkrideDate } = useProfile();
  const progress = useProgress();
  const courseProgress = useCourseProgress(course.id);
  if (!progress || !courseProgress) return undefined;

  const { today } = progress;
  const { units } = buildCoursePath(course, courseProgress);
  const remainingLessonCount = listRemainingNodes(units).filter(
    ({ kind }) => kind === 'lesson',
  ).length;
  // The goal is set from the start of the day, so that it does not shrink as lessons are finished.
  const newLessonCount = Object.values(courseProgress.lessons).filter(
    ({ firstFinishedDate }) => firstFinishedDate === today,
  ).length;
  return {
    goalCount: computeDailyGoal(remainingLessonCount + newLessonCount, today, checkrideDate),
    finishedCount: progress.activityByDate[today]?.lessonCount ?? 0,
    remainingLessonCount,
    daysToCheckride:
      checkrideDate === undefined ? undefined : countDaysBetween(today, checkrideDate),
  };
}
