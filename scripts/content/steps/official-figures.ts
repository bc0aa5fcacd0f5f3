import { readFileSync } from 'node:fs';

import type { ContentStep } from '../context';
import { getUsedFigures } from '../sources/figures';

const step: ContentStep = {
  runsLast: true,
  compile(context) {
    const sizesByKey: Record<string, { width: number; height: number }> = {};
    for (const [key, { file, width, height }] of getUsedFigures(context)) {
      const imagePath = context.findReferenceFile(`faa/${file}`);
      if (!imagePath) {
        context.reportError('faa/supplements/figures.json', `image ${file} does not exist`);
        continue;
      }
      context.outputs.writeAppFile(`figures/${key}.webp`, readFileSync(imagePath));
      sizesByKey[key] = { width, height };
    }
    context.outputs.writeAppJson('official-figures', sizesByKey);
  },
};

export default step;
