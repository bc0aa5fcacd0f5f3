import { computeStreak, findSavableDate, type StreakHistory } from '@/study/streak';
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

type Savers = readonly { id: CalendarDate }[];

/** Several components read the progress, and deriving it walks years of dates. */
const progressCache = new WeakMap<ProgressState, { savers: Savers; progress: Progress }>();

function getProgress(state: ProgressState, savers: Savers, today: CalendarDate): Progress {
  const cached = progressCache.get(state);
  if (cached?.savers === savers && cached.progress.today === today) return cached.progress;

  const history = {
    activeDates: new Set(listActiveDates(state)),
    saverDates: new Set(savers.map(({ id }) => id)),
  };
  const progress = {
    ...state,
    ...history,
    today,
    streak: computeStreak(history, today),
    savableDate: findSavableDate(history, today),
  };
  progressCache.set(state, { savers, progress });
  return progress;
}

/** Returns `undefined` while the stored history loads. */
export function useProgress(): Progress | undefined {
  const state = useProjection(progressProjection);
  const savers = useRecords(saverDays);
  const today = useToday();

  return state && savers && getProgress(state, savers, today);
}

export function useCourseProgress(courseId: string): CourseProgress | undefined {
  const state = useProjection(progressProjection);
  return state && (state.courses[courseId] ?? EMPTY_COURSE_PROGRESS);
}
