import type { ScenarioFile } from '@/content/scenario-schema';

const MIN_DECISION_COUNT = 4;
const MAX_DECISION_COUNT = 6;

type Graph = Pick<ScenarioFile, 'decisions' | 'endings' | 'lessons'>;

/** Each branch as its node IDs. A branch that is too long is cut off, so a cycle terminates. */
function listBranches(graph: Graph, nodeIds: string[]): string[][] {
  const decision = graph.decisions.find(({ id }) => id === nodeIds.at(-1));
  if (!decision || nodeIds.length > MAX_DECISION_COUNT) return [nodeIds];
  return decision.choices.flatMap(({ next }) => listBranches(graph, [...nodeIds, next]));
}

export function listBranchErrors(graph: Graph): string[] {
  const { decisions, endings, lessons } = graph;
  const branches = listBranches(graph, [decisions[0].id]);
  const errors = branches.flatMap((nodeIds) => {
    const branch = `branch ${nodeIds.join(' > ')}`;
    if (!endings.some(({ id }) => id === nodeIds.at(-1))) {
      return `${branch} reaches no ending within ${MAX_DECISION_COUNT} decisions`;
    }
    const decisionCount = nodeIds.length - 1;
    return decisionCount < MIN_DECISION_COUNT
      ? `${branch} has only ${decisionCount} decisions`
      : [];
  });

  const reachedIds = new Set(branches.flat());
  for (const { id } of [...decisions, ...endings]) {
    if (!reachedIds.has(id)) errors.push(`${id} is unreachable`);
  }
  for (const { id, lesson, choices } of decisions) {
    if (!lessons.some((entry) => entry.id === lesson))
      errors.push(`${id} has the unknown lesson ${lesson}`);
    if (choices.every(({ attitude }) => attitude)) errors.push(`${id} has no sound choice`);
  }
  return errors;
}
