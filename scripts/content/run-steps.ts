import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ContentContext, type ContentError, type ContentStep } from './context';
import { loadDefaultExport } from './files';
import { resolveReferenceDirectory, ROOT_DIRECTORY } from './paths';

function loadSteps(): ContentStep[] {
  const stepsDirectory = path.join(__dirname, 'steps');
  const steps = readdirSync(stepsDirectory)
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .sort()
    .map((name) => loadDefaultExport<ContentStep>(path.join(stepsDirectory, name)));
  return [...steps.filter((step) => !step.runsLast), ...steps.filter((step) => step.runsLast)];
}

export async function runSteps(mode: 'build' | 'check'): Promise<ContentContext> {
  const context = new ContentContext({
    rootDirectory: ROOT_DIRECTORY,
    referenceDirectory: resolveReferenceDirectory(),
    isDryRun: mode === 'check',
  });
  for (const step of loadSteps()) {
    await step.compile?.(context);
    if (mode === 'check') step.check?.(context);
  }
  if (mode === 'build') context.outputs.finishBuild();
  return context;
}

export function formatErrors(errors: ContentError[]): string {
  return [...new Set(errors.map(({ file, message }) => `${file}: ${message}`))].sort().join('\n');
}
