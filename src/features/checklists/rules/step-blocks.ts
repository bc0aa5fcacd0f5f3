import type { ChecklistStep } from './checklist-content';

export interface StepBlock {
  startIndex: number;
  condition?: string;
  isMemoryBlock: boolean;
  steps: ChecklistStep[];
}

/** Splits the steps wherever a branch opens and wherever memory items start or stop. */
export function groupStepBlocks(steps: readonly ChecklistStep[]): StepBlock[] {
  const blocks: StepBlock[] = [];
  steps.forEach((step, index) => {
    const isMemoryBlock = step.isMemoryItem ?? false;
    const lastBlock = blocks[blocks.length - 1];
    if (lastBlock?.isMemoryBlock === isMemoryBlock && !step.condition) {
      lastBlock.steps.push(step);
    } else {
      blocks.push({ startIndex: index, condition: step.condition, isMemoryBlock, steps: [step] });
    }
  });
  return blocks;
}
