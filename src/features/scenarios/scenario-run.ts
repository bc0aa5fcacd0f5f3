import type {
  Choice,
  Decision,
  Ending,
  HazardousAttitude,
  Scenario,
} from '@/content/scenario-schema';
import { groupBy } from '@/utils/group-by';

export interface RunStep {
  decision: Decision;
  choice: Choice;
}

/** Exactly one of `decision` and `ending` is set. */
export interface ScenarioRun {
  steps: RunStep[];
  decision?: Decision;
  ending?: Ending;
}

/** Follows `choiceIndexes` from the start, and ignores those that no longer fit the content. */
export function replayChoices(
  scenario: Pick<Scenario, 'decisions' | 'endings'>,
  choiceIndexes: number[],
): ScenarioRun {
  const steps: RunStep[] = [];
  let decision: Decision | undefined = scenario.decisions[0];
  for (const choiceIndex of choiceIndexes) {
    const choice: Choice | undefined = decision?.choices[choiceIndex];
    if (!decision || !choice) break;
    steps.push({ decision, choice });
    decision = scenario.decisions.find(({ id }) => id === choice.next);
  }
  const ending = scenario.endings.find(({ id }) => id === steps.at(-1)?.choice.next);
  return { steps, decision, ending };
}

/** The attitude shown most often; of equals, the earliest. Undefined when every choice was sound. */
export function findDominantAttitude(steps: RunStep[]): HazardousAttitude | undefined {
  const attitudes = steps.flatMap(({ choice }) => choice.attitude ?? []);
  const groups = [...groupBy(attitudes, (attitude) => attitude).values()];
  const maxCount = Math.max(...groups.map((group) => group.length));
  return groups.find((group) => group.length === maxCount)?.[0];
}
