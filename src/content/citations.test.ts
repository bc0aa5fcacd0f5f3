import { readdirSync, readFileSync } from 'node:fs';

import { compareLocators, formatCitationLabel } from './citations';
import { DOCUMENTS, findDocument } from './documents';
import { findKeyTermBlockIndex, fitKeyTerms } from './key-terms';
import { parsePageBlocks } from './page-blocks';

const DATA_DIRECTORY = 'generated/app/data';

it.each([
  ['14 CFR 91', '91.155', '14 CFR 91.155'],
  ['14 CFR 43', 'Appendix A', '14 CFR 43, Appendix A'],
  ['AIM', '4-3-13', 'AIM 4-3-13'],
  ['FAA-H-8083-25C', '7-8', 'PHAK page 7-8'],
])('labels %s %s as "%s"', (doc, locator, expectedLabel) => {
  expect(formatCitationLabel(findDocument(doc), locator)).toBe(expectedLabel);
});

it('orders locators by their numbers', () => {
  expect(['91.103', '91.3', '91.21'].sort(compareLocators)).toEqual(['91.3', '91.21', '91.103']);
});

describe('every citation in the compiled content', () => {
  const citations = [];
  for (const file of readdirSync(DATA_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
    const text = file.endsWith('.data') ? readFileSync(`${DATA_DIRECTORY}/${file}`, 'utf8') : '';
    if (!text.includes('"keyTerms"')) continue;
    JSON.parse(text, (_, value) => {
      if (value?.doc && value.locator && value.keyTerms) citations.push(value);
      return value;
    });
  }
  const bundles = new Map(
    DOCUMENTS.map(({ doc, id }) => [
      doc,
      JSON.parse(readFileSync(`${DATA_DIRECTORY}/library/${id}.data`, 'utf8')),
    ]),
  );
  const findPage = ({ doc, locator }) =>
    bundles.get(doc).citedPages.find((page) => page.locator === locator);

  it('opens offline, at the official text or at an entry of the contents', () => {
    const unopenedCitations = citations.filter((citation) => {
      const bundle = bundles.get(citation.doc);
      return bundle?.hasOfficialText
        ? !findPage(citation)
        : !bundle?.contents.some(({ locator }) => locator === citation.locator);
    });
    expect(citations.length).toBeGreaterThan(0);
    expect(unopenedCitations).toEqual([]);
  });

  it('shows a key term on its page of the official text', () => {
    const blocksByPage = new Map();
    const unmarkedCitations = citations.filter((citation) => {
      const page = findPage(citation);
      if (!page) return false;
      if (!blocksByPage.has(page)) {
        blocksByPage.set(page, [
          { type: 'heading', text: page.heading ?? '' },
          ...parsePageBlocks(page, findDocument(citation.doc)),
        ]);
      }
      const blocks = blocksByPage.get(page);
      return findKeyTermBlockIndex(blocks, fitKeyTerms(blocks, citation.keyTerms)) < 0;
    });
    expect(unmarkedCitations).toEqual([]);
  });
});
