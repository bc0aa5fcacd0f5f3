import { z } from 'zod';

import type { Schemas } from '@/api/schemas';
import { computeScore, toPercent } from '@/study/scores';
import type { CalendarDate } from '@/utils/calendar-date';

type Task = Schemas['HomeworkTask'];

interface LatestAttempt {
  kind: string;
  courseId?: string;
  subjectId?: string;
  unitIds: string[];
  result: Schemas['HomeworkResult'];
}

/** The latest attempt at each assignable lesson, test and checklist. */
export type LatestAttempts = Record<string, LatestAttempt>;

export interface StudentHomework extends Omit<Schemas['Homework'], 'completedAt'> {
  id: string;
  state: Schemas['HomeworkState'];
}

const ASSIGNABLE_KINDS = new Set(['lesson', 'knowledge', 'stage', 'checkride', 'checklist']);
const detailsSchema = z.object({ unitIds: z.array(z.string()) }).catch({ unitIds: [] });

export function applyAttempt(latestAttempts: LatestAttempts, attempt: Schemas['Attempt']): void {
  const { kind, courseId, subjectId, finishedAt, localDate } = attempt;
  if (!ASSIGNABLE_KINDS.has(kind)) return;
  const { unitIds } = kind === 'stage' ? detailsSchema.parse(attempt.details) : { unitIds: [] };
  const scorePercent = Math.round(attempt.scorePercent ?? toPercent(computeScore(attempt.answers)));
  latestAttempts[[kind, courseId, subjectId, ...unitIds].join(':')] = {
    kind,
    courseId,
    subjectId,
    unitIds,
    result: { finishedAt, date: localDate, scorePercent },
  };
}

/** The server's rule, so that an attempt counts before it is uploaded. */
function completesTask(attempt: LatestAttempt, { item, assignedAt }: Task): boolean {
  if (attempt.kind !== item.kind) return false;
  const hasSameSubject = item.subjectId
    ? attempt.subjectId === item.subjectId
    : attempt.courseId === item.courseId &&
      (item.unitIds ?? []).every((unitId) => attempt.unitIds.includes(unitId));
  return hasSameSubject && Date.parse(attempt.result.finishedAt) >= Date.parse(assignedAt);
}

export function countDoneTasks(tasks: readonly Task[]): number {
  return tasks.filter(({ result }) => result).length;
}

/** Unfinished homework comes first, soonest due first; then finished homework, latest first. */
function compareHomework(first: StudentHomework, second: StudentHomework): number {
  const doneOrder = Number(first.state === 'done') - Number(second.state === 'done');
  const dateOrder = first.dueDate.localeCompare(second.dueDate);
  return doneOrder || (first.state === 'done' ? -dateOrder : dateOrder);
}

export function listStudentHomework(
  rows: readonly (Schemas['Homework'] & { id: string })[],
  latestAttempts: LatestAttempts,
  today: CalendarDate,
): StudentHomework[] {
  const attempts = Object.values(latestAttempts);
  return rows
    .map((row): StudentHomework => {
      const tasks = row.tasks.map((task) => ({
        ...task,
        result: task.result ?? attempts.find((attempt) => completesTask(attempt, task))?.result,
      }));
      const openState = row.dueDate < today ? 'overdue' : 'assigned';
      return { ...row, tasks, state: countDoneTasks(tasks) === tasks.length ? 'done' : openState };
    })
    .sort(compareHomework);
}
