import type { DocumentPage } from '@/content/document-schema';

import type { ContentStep } from '../context';
import { getRegisteredCitations } from '../sources/citations';
import { createCopiedRunFinder } from '../sources/copied-text';

const step: ContentStep = {
  runsLast: true,
  check(context) {
    const findersByPage = new Map<DocumentPage, ReturnType<typeof createCopiedRunFinder>>();
    for (const { page, file, itemId, authoredTexts = [] } of getRegisteredCitations(context)) {
      if (!page) continue;
      const findCopiedRun = findersByPage.get(page) ?? createCopiedRunFinder(page.text);
      findersByPage.set(page, findCopiedRun);
      for (const copiedRun of authoredTexts.map(findCopiedRun)) {
        if (copiedRun)
          context.reportError(file, `${itemId}: copies "${copiedRun}" from its source`);
      }
    }
  },
};

export default step;
