import type { ContentStep } from '../context';
import { resolveCitation } from '../sources/citations';

/** The regulations that the logbook links to. Citing them bundles their text for offline reading. */
const RULE_CITATIONS = [
  { doc: '14 CFR 61', locator: '61.23', keyTerms: ['Duration of a medical certificate'] },
  { doc: '14 CFR 61', locator: '61.39', keyTerms: ['knowledge test'] },
  { doc: '14 CFR 61', locator: '61.56', keyTerms: ['24th calendar month'] },
  { doc: '14 CFR 61', locator: '61.57', keyTerms: ['preceding 90 days'] },
  { doc: '14 CFR 61', locator: '61.87', keyTerms: ['90 days'] },
  { doc: '14 CFR 61', locator: '61.109', keyTerms: ['40 hours'] },
  { doc: '14 CFR 61', locator: 'SFAR 73', keyTerms: ['12 calendar months'] },
  { doc: '14 CFR 107', locator: '107.65', keyTerms: ['24 calendar months'] },
];

const step: ContentStep = {
  compile(context) {
    for (const citation of RULE_CITATIONS) {
      resolveCitation(context, citation, {
        file: 'scripts/content/steps/logbook-rules.ts',
        itemId: citation.locator,
        authoredTexts: [],
      });
    }
  },
};

export default step;
