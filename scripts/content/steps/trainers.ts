import { TRAINERS } from '@/features/trainers/catalog';

import type { ContentStep } from '../context';
import { resolveCitation } from '../sources/citations';

/** Verifies each trainer's source and bundles its page, so that the link works offline. */
const step: ContentStep = {
  compile(context) {
    for (const [itemId, { source }] of Object.entries(TRAINERS)) {
      resolveCitation(context, source, { file: 'src/features/trainers/catalog.ts', itemId });
    }
  },
};

export default step;
