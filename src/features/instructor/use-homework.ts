import { useMemo } from 'react';

import type { Schemas } from '@/api/schemas';
import { defineCollection, defineProjection, useProjection, useRecords } from '@/sync';
import { useToday } from '@/utils/use-today';

import {
  applyAttempt,
  type LatestAttempts,
  listStudentHomework,
  type StudentHomework,
} from './homework-progress';

export const homeworkCollection = defineCollection<Schemas['Homework']>('homework');
export const instructorLinks = defineCollection<Schemas['InstructorLink']>('instructorLinks');

const latestAttemptsProjection = defineProjection({
  name: 'homeworkAttempts',
  version: 1,
  createState: (): LatestAttempts => ({}),
  applyAttempt,
});

/** The student's homework, most urgent first, or `undefined` while it loads. */
export function useHomework(): StudentHomework[] | undefined {
  const rows = useRecords(homeworkCollection);
  const latestAttempts = useProjection(latestAttemptsProjection);
  const today = useToday();
  return useMemo(
    () => rows && latestAttempts && listStudentHomework(rows, latestAttempts, today),
    [latestAttempts, rows, today],
  );
}
