import { z } from 'zod';

import { showSaveError } from '@/components/show-save-error';
import { type GameCategory, gameCategorySchema } from '@/content/game-schema';
import { choiceKeySchema } from '@/content/study-schema';
import { useSaveAttempt } from '@/features/progress';
import { computeScore, toPercent } from '@/study/scores';
import { defineLocalValue, useLocalValue } from '@/sync';
import type { CalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/create-id';

import type { GameRound } from './daily-rounds';

const PASSING_CORRECT_COUNT = 4;

const progressSchema = z.object({
  id: z.string(),
  startedAt: z.string(),
  date: z.string(),
  category: gameCategorySchema,
  chosenIndexes: z.array(z.number()),
});

export const storedProgress = defineLocalValue({ name: 'gameProgress', schema: progressSchema });

export interface DailyGame {
  date: CalendarDate;
  category: GameCategory;
  rounds: GameRound[];
}

interface GameProgress {
  /** Undefined while loading. */
  chosenIndexes: number[] | undefined;
  answerRound: (choiceIndex: number) => Promise<void>;
}

/** Stores each answer at once, so that leaving the game gives no second try. */
export function useGameProgress({ date, category, rounds }: DailyGame): GameProgress {
  const saveAttempt = useSaveAttempt();
  const [stored, setStored] = useLocalValue(storedProgress);
  const progress = stored?.date === date && stored.category === category ? stored : undefined;

  async function saveGame({
    id,
    startedAt,
    chosenIndexes,
  }: z.infer<typeof progressSchema>): Promise<void> {
    const answers = rounds.map(({ item, correctIndex }, index) => ({
      questionId: `game-${item.id}`,
      chosenKey: choiceKeySchema.options[chosenIndexes[index] ?? -1] ?? null,
      correct: chosenIndexes[index] === correctIndex,
    }));
    const score = computeScore(answers);
    await saveAttempt({
      id,
      startedAt,
      answers,
      kind: 'game',
      passed: score.correctCount >= PASSING_CORRECT_COUNT,
      scorePercent: toPercent(score),
      details: { title: 'Daily regulations game', gameDate: date, category },
    });
  }

  async function answerRound(choiceIndex: number): Promise<void> {
    const nextProgress = {
      ...(progress ?? { id: createId(), startedAt: new Date().toISOString(), date, category }),
      chosenIndexes: [...(progress?.chosenIndexes ?? []), choiceIndex],
    };
    try {
      if (nextProgress.chosenIndexes.length === rounds.length) await saveGame(nextProgress);
      setStored(nextProgress);
    } catch {
      showSaveError();
    }
  }

  return {
    chosenIndexes: stored === undefined ? undefined : (progress?.chosenIndexes ?? []),
    answerRound,
  };
}
