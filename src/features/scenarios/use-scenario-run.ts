import { useState } from 'react';
import { z } from 'zod';

import { showSaveError } from '@/components/show-save-error';
import type { Scenario } from '@/content/scenario-schema';
import { choiceKeySchema } from '@/content/study-schema';
import { useSaveAttempt } from '@/features/progress';
import { computeScore, toPercent } from '@/study/scores';
import { defineLocalValue, useLocalValue } from '@/sync';
import { createId } from '@/utils/create-id';

import { replayChoices, type ScenarioRun } from './scenario-run';

export const unfinishedRuns = defineLocalValue({
  name: 'scenarioRuns',
  schema: z.record(
    z.string(),
    z.object({ id: z.string(), startedAt: z.string(), choiceIndexes: z.array(z.number()) }),
  ),
});

interface ScenarioSession {
  /** Undefined while the stored run loads. */
  run: ScenarioRun | undefined;
  makeChoice: (choiceIndex: number) => Promise<void>;
  restartRun: () => void;
}

/** An unfinished run survives a kill. A finished one becomes an attempt. */
export function useScenarioRun(scenario: Scenario): ScenarioSession {
  const saveAttempt = useSaveAttempt();
  const [storedRuns, setStoredRuns] = useLocalValue(unfinishedRuns);
  const [finishedRun, setFinishedRun] = useState<ScenarioRun>();
  const { [scenario.id]: storedRun, ...otherRuns } = storedRuns ?? {};
  const run = finishedRun ?? replayChoices(scenario, storedRun?.choiceIndexes ?? []);

  async function makeChoice(choiceIndex: number): Promise<void> {
    const { id, startedAt } = storedRun ?? { id: createId(), startedAt: new Date().toISOString() };
    const earlierIndexes = run.steps.map(({ decision, choice }) =>
      decision.choices.indexOf(choice),
    );
    const choiceIndexes = [...earlierIndexes, choiceIndex];
    const nextRun = replayChoices(scenario, choiceIndexes);
    if (!nextRun.ending) {
      setStoredRuns({ ...otherRuns, [scenario.id]: { id, startedAt, choiceIndexes } });
      return;
    }

    const answers = nextRun.steps.map(({ decision, choice }) => ({
      questionId: `scenario-${scenario.id}-${decision.id}`,
      chosenKey: choiceKeySchema.options[decision.choices.indexOf(choice)] ?? null,
      correct: !choice.attitude,
    }));
    try {
      await saveAttempt({
        id,
        startedAt,
        answers,
        kind: 'scenario',
        subjectId: scenario.id,
        passed: nextRun.ending.outcome === 'safe',
        scorePercent: toPercent(computeScore(answers)),
        details: { title: scenario.title, endingId: nextRun.ending.id },
      });
    } catch {
      showSaveError();
      return;
    }
    setFinishedRun(nextRun);
    setStoredRuns(otherRuns);
  }

  return {
    run: storedRuns === undefined ? undefined : run,
    makeChoice,
    restartRun: () => {
      setFinishedRun(undefined);
      setStoredRuns(otherRuns);
    },
  };
}
