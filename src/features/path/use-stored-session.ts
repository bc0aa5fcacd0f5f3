import { z } from 'zod';

import type { Course } from '@/content/course-schema';
import { type PlayerSession, playerSessionSchema } from '@/features/questions';
import { defineLocalValue, useLocalValue } from '@/sync';

import type { PathNode } from './course-path';

export const pathSessions = defineLocalValue({
  name: 'pathSessions',
  schema: z.record(z.string(), playerSessionSchema),
});

/**
 * The unfinished session of one node, which survives a kill. It is `undefined` while it loads,
 * and `null` when there is none or when a content update removed one of its questions.
 */
export function useStoredSession(
  course: Course,
  { kind, subjectId }: Pick<PathNode, 'kind' | 'subjectId'>,
): [
  session: PlayerSession | null | undefined,
  setSession: (session: PlayerSession | null) => void,
] {
  const [sessions, setSessions] = useLocalValue(pathSessions);
  const key = `${course.id}:${kind}:${subjectId}`;

  function setSession(session: PlayerSession | null): void {
    const { [key]: _previousSession, ...otherSessions } = sessions ?? {};
    setSessions(session ? { ...otherSessions, [key]: session } : otherSessions);
  }

  if (sessions === undefined) return [undefined, setSession];
  const session = sessions?.[key];
  const isPlayable = session?.questionIds.every((questionId) => questionId in course.questions);
  return [session && isPlayable ? session : null, setSession];
}
