import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Schemas } from '@/api/schemas';
import { computePercentByArea } from '@/study/scores';
import { toCalendarDate } from '@/utils/calendar-date';

import { computeXp } from './xp';

export type Answer = Schemas['Answer'];
export type SavedAttempt = Schemas['SyncedAttempt'];

export interface AttemptInput extends Pick<
  SavedAttempt,
  'kind' | 'courseId' | 'subjectId' | 'passed' | 'scorePercent' | 'details'
> {
  /** Pass an ID chosen at the start to make a repeated save harmless. */
  id?: string;
  startedAt: Date | string;
  /** Defaults to now. A test that expired while the app was closed passes its deadline. */
  finishedAt?: Date | string;
  answers?: Answer[];
}

export function createAttempt(
  input: AttemptInput & { id: string },
  now: Date,
  timeZone: string,
): SavedAttempt {
  const finishedAt = new Date(input.finishedAt ?? now);
  const answers = input.answers ?? [];
  // The device clock can be set back during an attempt.
  const startedAt = new Date(Math.min(new Date(input.startedAt).getTime(), finishedAt.getTime()));
  return {
    ...input,
    answers,
    startedAt: startedAt.toISOString(),
    finishedAt: finishedAt.toISOString(),
    localDate: toCalendarDate(finishedAt, timeZone),
    timeZone,
    durationSec: differenceInSeconds(finishedAt, startedAt),
    scoreByAcs: computePercentByArea(answers),
    xp: computeXp({ ...input, answers }),
  };
}
