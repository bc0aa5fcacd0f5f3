import { useMemo } from 'react';

import { defineCollection, defineProjection, useProjection, useRecords } from '@/sync';
import type { CalendarDate } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

import {
  applyAttemptToProgress,
  type CourseProgress,
  createCourseProgress,
  createProgressState,
  listActiveDates,
  type ProgressState,
} from './progress-state';
import { computeStreak, findSavableDate, type StreakHistory } from '@/study/streak';

const progressProjection = defineProjection({
  name: 'progress',
  version: 1,
  createState: createProgressState,
  applyAttempt: applyAttemptToProgress,
});

/** Written by the server. A record's ID is the missed date that a saver covers. */
const saverDays = defineCollection<object>('saverDays');

const EMPTY_COURSE_PROGRESS = createCourseProgress();

export interface Progress extends ProgressState, StreakHistory {
  today: CalendarDate;
  streak: number;
  /** The missed date that a saver could cover now. */
  savableDate: CalendarDate | undefined;
}

/** Returns `undefined` while the stored history loads. */
export function useProgress(): Progress | undefined {
  const state = useProjection(progressProjection);
  const savers = useRecords(saverDays);
  const today = useToday();

  return useMemo(() => {
    if (!state || !savers) return undefined;
    const history = {
      activeDates: new Set(listActiveDates(state)),
      saverDates: new Set(savers.map(({ id }) => id)),
    };
    return {
      ...state,
      ...history,
      today,
      streak: computeStreak(history, today),
      savableDate: findSavableDate(history, today),
    };
  }, [state, savers, today]);
}

export function useCourseProgress(courseId: string): CourseProgress | undefined {
  const state = useProjection(progressProjection);
  return state && (state.courses[courseId] ?? EMPTY_COURSE_PROGRESS);
}
