import { runSteps } from './run-steps';

async function buildContent(): Promise<void> {
  const startTimeMs = performance.now();
  const context = await runSteps('build');
  const durationSec = ((performance.now() - startTimeMs) / 1000).toFixed(1);
  const dataDescription = context.referenceDirectory
    ? `with the FAA data in ${context.referenceDirectory}`
    : 'without FAA data (`npm run data:fetch` downloads it)';
  console.log(`Compiled the content in ${durationSec} s, ${dataDescription}.`);
  if (context.errors.length > 0) {
    console.warn(`${context.errors.length} content errors; \`npm run content:check\` lists them.`);
  }
}

void buildContent();
