import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import { formatErrors, runSteps } from './run-steps';

/** With `pathFilters`, only the errors of files whose path contains one of them are reported. */
async function checkContent(pathFilters: string[]): Promise<void> {
  const context = await runSteps('check');
  const errors = context.errors.filter(
    ({ file }) => pathFilters.length === 0 || pathFilters.some((filter) => file.includes(filter)),
  );
  console.log(context.reportLines.join('\n'));
  if (!context.referenceDirectory) {
    console.log('No FAA data: citations, key terms and ACS elements were not verified.');
  }
  if (errors.length === 0) {
    console.log('No content errors.');
    return;
  }
  console.error(`\n${formatErrors(errors)}\n\n${errors.length} content errors.`);
  process.exitCode = 1;
}

void checkContent(
  process.argv
    .slice(2)
    .filter((argument) => !argument.startsWith('--'))
    .map((argument) =>
      path.isAbsolute(argument) ? path.relative(ROOT_DIRECTORY, argument) : argument,
    ),
);
