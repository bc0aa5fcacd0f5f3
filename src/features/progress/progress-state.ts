import { z } from 'zod';

import { computeScore, type Score, toPercent } from '@/study/scores';
import type { CalendarDate } from '@/utils/calendar-date';

import type { SavedAttempt } from './create-attempt';

interface DayActivity {
  xp: number;
  /** Lessons and unit checkrides. One or more make the date a streak day. */
  lessonCount: number;
}

interface LessonResult {
  bestScore: Score;
  firstFinishedDate: CalendarDate;
}

interface UnitCheckrideResult {
  bestScore: Score;
  passed: boolean;
}

export interface CourseProgress {
  /** By lesson ID. */
  lessons: Record<string, LessonResult>;
  /** By unit ID. */
  unitCheckrides: Record<string, UnitCheckrideResult>;
  /** From the latest placement test, or `undefined` when none was taken. */
  skippedUnitIds?: string[];
}

export interface ProgressState {
  xp: number;
  activityByDate: Record<CalendarDate, DayActivity>;
  courses: Record<string, CourseProgress>;
}

const placementDetailsSchema = z.object({ skippedUnitIds: z.array(z.string()) });

export type PlacementDetails = z.infer<typeof placementDetailsSchema>;

export function createProgressState(): ProgressState {
  return { xp: 0, activityByDate: {}, courses: {} };
}

export function createCourseProgress(): CourseProgress {
  return { lessons: {}, unitCheckrides: {} };
}

function pickBestScore(score: Score, previousScore = score): Score {
  return toPercent(score) >= toPercent(previousScore) ? score : previousScore;
}

function applyToCourse(course: CourseProgress, attempt: SavedAttempt): void {
  const { kind, subjectId } = attempt;
  if (kind === 'lesson' && subjectId) {
    const previous = course.lessons[subjectId];
    course.lessons[subjectId] = {
      bestScore: pickBestScore(computeScore(attempt.answers), previous?.bestScore),
      firstFinishedDate: previous?.firstFinishedDate ?? attempt.localDate,
    };
  } else if (kind === 'unitCheckride' && subjectId) {
    const previous = course.unitCheckrides[subjectId];
    course.unitCheckrides[subjectId] = {
      bestScore: pickBestScore(computeScore(attempt.answers), previous?.bestScore),
      passed: attempt.passed || previous?.passed === true,
    };
  } else if (kind === 'placement') {
    const details = placementDetailsSchema.safeParse(attempt.details);
    if (details.success) course.skippedUnitIds = details.data.skippedUnitIds;
  }
}

export function applyAttemptToProgress(state: ProgressState, attempt: SavedAttempt): void {
  state.xp += attempt.xp;

  const activity = (state.activityByDate[attempt.localDate] ??= { xp: 0, lessonCount: 0 });
  activity.xp += attempt.xp;
  if (attempt.kind === 'lesson' || attempt.kind === 'unitCheckride') activity.lessonCount += 1;

  if (attempt.courseId) {
    applyToCourse((state.courses[attempt.courseId] ??= createCourseProgress()), attempt);
  }
}

export function listActiveDates(state: ProgressState): CalendarDate[] {
  return Object.entries(state.activityByDate)
    .filter(([, activity]) => activity.lessonCount > 0)
    .map(([date]) => date);
}
