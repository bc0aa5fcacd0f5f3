import { type ScenarioFile, scenarioSchema } from '@/content/scenario-schema';

import { ContentContext } from '../context';
import { resolveReferenceDirectory, ROOT_DIRECTORY } from '../paths';
import { listBranchErrors } from './check-branches';

const scenarios = new ContentContext({
  rootDirectory: ROOT_DIRECTORY,
  referenceDirectory: resolveReferenceDirectory(),
  isDryRun: true,
})
  .readYamlDirectory('content/scenarios', scenarioSchema)
  .map(({ id, value }) => ({ ...value, id }));

function redirectFirstDecision(getNextId: (scenario: ScenarioFile) => string | undefined) {
  const scenario: ScenarioFile = JSON.parse(JSON.stringify(scenarios[0]));
  for (const choice of scenario.decisions[0].choices) choice.next = getNextId(scenario) ?? '';
  return scenario;
}

it('has at least 24 scenarios across the four tracks', () => {
  expect(scenarios.length).toBeGreaterThanOrEqual(24);
  expect(new Set(scenarios.map(({ track }) => track)).size).toBe(4);
});

it.each(scenarios)('ends every branch of $id after 4 to 6 decisions', (scenario) => {
  expect(listBranchErrors(scenario)).toEqual([]);
});

it.each(scenarios)('ends $id safely when every choice is sound', ({ decisions, endings }) => {
  const followSoundChoices = (nodeId: string): string => {
    const choices = decisions.find(({ id }) => id === nodeId)?.choices;
    const soundChoice = choices?.find(({ attitude }) => !attitude);
    return soundChoice ? followSoundChoices(soundChoice.next) : nodeId;
  };
  const endingId = followSoundChoices(decisions[0].id);
  expect(endings.find(({ id }) => id === endingId)?.outcome).toBe('safe');
});

it('reports a cycle', () => {
  const scenario = redirectFirstDecision(({ decisions }) => decisions[0].id);
  expect(listBranchErrors(scenario)).toContainEqual(expect.stringMatching(/reaches no ending/));
});

it('reports a branch that ends too early', () => {
  const scenario = redirectFirstDecision(({ endings }) => endings[0]?.id);
  expect(listBranchErrors(scenario)).toContainEqual(expect.stringMatching(/has only 1 decisions/));
});
