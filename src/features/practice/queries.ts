import { useMemo } from 'react';

import type { Schemas } from '@/api/schemas';
import { useProfile } from '@/features/profile';
import { type LoadedCourse, questionBookmarks } from '@/features/questions';
import { defineCollection, useRecord, useRecords } from '@/sync';
import { useToday } from '@/utils/use-today';

import type { DrillContext } from './drill-filters';

/** A record's ID is the course's. */
export const testReports = defineCollection<Schemas['TestReport']>('testReports');

/** The ACS codes that the student saved from an FAA test report. `undefined` while they load. */
export function useTestReportCodes(): string[] | undefined {
  const report = useRecord(testReports, useProfile().courseId);
  return report === undefined ? undefined : (report?.acsCodes ?? []);
}

export function useDrillContext({ course, history }: LoadedCourse): DrillContext | undefined {
  const bookmarks = useRecords(questionBookmarks);
  const today = useToday();
  return useMemo(
    () =>
      bookmarks && {
        course,
        history,
        today,
        bookmarkedIds: new Set(bookmarks.map(({ id }) => id)),
      },
    [bookmarks, course, history, today],
  );
}
