import { z } from 'zod';

import { choiceKeySchema } from '@/content/study-schema';
import type { Answer } from '@/features/progress';

export const playerSessionSchema = z.object({
  attemptId: z.string(),
  questionIds: z.array(z.string()),
  /** In the order given. Those after the first `questionIds.length` are repeats of misses. */
  answers: z.array(
    z.object({
      questionId: z.string(),
      chosenKey: choiceKeySchema.nullable(),
      correct: z.boolean(),
      acsCode: z.string().optional(),
    }),
  ),
  repeatsMisses: z.boolean(),
  /** Time spent answering. It leaves out the time between a kill and the resume. */
  elapsedMs: z.number(),
});

export type PlayerSession = z.infer<typeof playerSessionSchema>;

export function createPlayerSession(
  attemptId: string,
  questions: readonly { id: string }[],
  { repeatsMisses = false } = {},
): PlayerSession {
  const questionIds = questions.map(({ id }) => id);
  return { attemptId, questionIds, answers: [], repeatsMisses, elapsedMs: 0 };
}

/** The answers that count. Repeats earn no XP and change no score. */
export function getScoredAnswers(session: PlayerSession): Answer[] {
  return session.answers.slice(0, session.questionIds.length);
}

/** Every question in playing order: the list, then each miss once more when `repeatsMisses`. */
export function getQuestionQueue(session: PlayerSession): string[] {
  if (!session.repeatsMisses) return session.questionIds;
  const misses = getScoredAnswers(session).filter((answer) => !answer.correct);
  return [...session.questionIds, ...misses.map((answer) => answer.questionId)];
}

export function isSessionComplete(session: PlayerSession): boolean {
  return session.answers.length >= getQuestionQueue(session).length;
}

export function addAnswer(
  session: PlayerSession,
  answer: Answer,
  durationMs: number,
): PlayerSession {
  return {
    ...session,
    answers: [...session.answers, answer],
    elapsedMs: session.elapsedMs + Math.max(0, durationMs),
  };
}
