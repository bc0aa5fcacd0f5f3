export interface ChecklistStep {
  action: string;
  response: string;
  /** A qualifier of `response` that is shown but not graded. */
  detail?: string;
  /** Opens a branch, which runs to the next condition or the end of the checklist. */
  condition?: string;
  isMemoryItem?: boolean;
}

/** What the Read and Recall views need of a built-in procedure or an uploaded checklist. */
export interface ChecklistContent {
  title: string;
  steps: readonly ChecklistStep[];
}

/** "Mixture · RICH". */
export function formatStep({ action, response }: ChecklistStep): string {
  return response ? `${action} · ${response}` : action;
}

/** The step as one sentence for speech synthesis, which spells out words in capitals. */
export function formatSpokenStep({ condition, action, response, detail }: ChecklistStep): string {
  const spokenResponse = `${response} ${detail ?? ''}`
    .replace(/\bKIAS\b/g, 'knots')
    .replace(/\bMPH\b/g, 'miles per hour')
    .replace(/\bFPM\b/g, 'feet per minute')
    .replace(/\bFT\b/gi, 'feet')
    .replace(/°(?! ?[CF])/g, ' degrees')
    .replace(/\b(?!(?:RPM|AGL|ATC|ECU)\b)[A-Z]{2,}\b/g, (word) => word.toLowerCase())
    .trim();
  return `${condition ? `${condition}. ` : ''}${action}: ${spokenResponse}`;
}
