import vectors from '../../../../server/internal/library/testdata/search.json';
import { getHighlightTerms, searchPages } from './search-pages';

const sources = [
  { libraryDocument: { doc: 'Test', chapters: vectors.chapters }, pages: vectors.pages },
];

it.each(vectors.cases)('$name', ({ query, expectedLocators, expectedSnippet }) => {
  const results = searchPages(sources, query);
  expect(results.map(({ locator }) => locator)).toEqual(expectedLocators);
  if (expectedSnippet) expect(results[0].snippet).toBe(expectedSnippet);
});

it('highlights the phrase where the snippet has it', () => {
  expect(getHighlightTerms('Ground effect', 'In ground effect')).toEqual(['ground effect']);
});

it('highlights single words where the snippet lacks the phrase', () => {
  expect(getHighlightTerms('effect of wind', 'Wind has an effect')).toEqual(['effect', 'wind']);
});
