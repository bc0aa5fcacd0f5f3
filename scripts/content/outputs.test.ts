import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Outputs } from './outputs';
import { createDirectory } from './testing/content-fixture';

async function buildCached(directory: string) {
  const outputs = new Outputs(directory, false);
  const writeOutputs = jest.fn(() => outputs.writeAppData('slow', 1));
  await outputs.writeCached('slow', [path.join(directory, 'input.txt')], writeOutputs);
  outputs.finishBuild();
  return writeOutputs;
}

it('reuses the outputs of unchanged inputs', async () => {
  const directory = createDirectory({ 'input.txt': 'one' });
  await buildCached(directory);
  expect(await buildCached(directory)).not.toHaveBeenCalled();
  expect(readFileSync(path.join(directory, 'app/assets.ts'), 'utf8')).toContain(
    "'slow': require('./data/slow.data')",
  );
});

it('writes again when an input changes', async () => {
  const directory = createDirectory({ 'input.txt': 'one' });
  await buildCached(directory);
  writeFileSync(path.join(directory, 'input.txt'), 'two');
  expect(await buildCached(directory)).toHaveBeenCalled();
});

it('removes an output that the next build does not write', async () => {
  const directory = createDirectory({ 'input.txt': 'one' });
  await buildCached(directory);
  new Outputs(directory, false).finishBuild();
  expect(existsSync(path.join(directory, 'app/data/slow.data'))).toBe(false);
});
