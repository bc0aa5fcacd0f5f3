import { z } from 'zod';

import { isPassingScore, TEST_PASS_PERCENT } from '@/study/scores';

export const MAX_ANSWER_LENGTH = 1000;

const turnSchema = z.object({
  questionId: z.string(),
  phase: z.enum(['question', 'followUp', 'graded']),
  /** The first answer, then the answer to the follow-up. An empty one is "I don't know". */
  answers: z.array(z.string()),
  /** Whether each key point was made. */
  hits: z.array(z.boolean()),
});

export const oralSessionSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  startedAt: z.string(),
  turns: z.array(turnSchema).min(1),
  turnIndex: z.number(),
});

export type Turn = z.infer<typeof turnSchema>;
export type OralSession = z.infer<typeof oralSessionSchema>;

export function createTurn(questionId: string): Turn {
  return { questionId, phase: 'question', answers: [], hits: [] };
}

/** A miss on the first answer leads to the follow-up. A point once made stays made. */
export function applyAnswer(turn: Turn, answer: string, answerHits: boolean[]): Turn {
  const hits = answerHits.map((isHit, index) => isHit || turn.hits[index] === true);
  const needsFollowUp = turn.phase === 'question' && hits.includes(false);
  return {
    ...turn,
    phase: needsFollowUp ? 'followUp' : 'graded',
    answers: [...turn.answers, answer],
    hits,
  };
}

export function overruleKeyPoint(turn: Turn, keyPointIndex: number): Turn {
  return { ...turn, hits: turn.hits.map((isHit, index) => isHit !== (index === keyPointIndex)) };
}

/** An answer needs the same share of its key points as a test needs of its questions. */
export function isSatisfactory({ hits }: Turn): boolean {
  return isPassingScore(
    { correctCount: hits.filter(Boolean).length, questionCount: hits.length },
    TEST_PASS_PERCENT,
  );
}
