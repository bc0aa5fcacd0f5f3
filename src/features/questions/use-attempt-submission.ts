import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type AttemptInput, type SavedAttempt, useSaveAttempt } from '@/features/progress';
import { computeScore, isPassingScore, toPercent } from '@/study/scores';

import { getScoredAnswers, type PlayerSession } from './player-session';

export interface SubmissionOptions extends Pick<
  AttemptInput,
  'kind' | 'courseId' | 'subjectId' | 'details'
> {
  /** Without it, finishing is passing. */
  passPercent?: number;
}

export type AttemptSubmission = UseMutationResult<SavedAttempt, Error, PlayerSession>;

/** Saves a finished player session as an attempt. */
export function useAttemptSubmission({
  passPercent = 0,
  ...fields
}: SubmissionOptions): AttemptSubmission {
  const saveAttempt = useSaveAttempt();
  return useMutation({
    mutationFn: (session: PlayerSession) => {
      const answers = getScoredAnswers(session);
      const score = computeScore(answers);
      return saveAttempt({
        ...fields,
        id: session.attemptId,
        startedAt: new Date(Date.now() - session.elapsedMs),
        answers,
        passed: isPassingScore(score, passPercent),
        scorePercent: toPercent(score),
      });
    },
  });
}
