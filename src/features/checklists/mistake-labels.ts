import type { StepStatus } from './rules/run-grading';

export const MISTAKE_LABELS: Partial<Record<StepStatus, string>> = {
  skipped: 'Skipped',
  outOfOrder: 'Out of order',
  wrongPosition: 'Wrong position',
};
