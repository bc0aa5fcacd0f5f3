import type { Schemas } from '@/api/schemas';
import { getChapterTitle } from '@/content/citations';
import type { DocumentPage, LibraryDocument } from '@/content/document-schema';

// server/internal/library/search.go ranks by the same rules.
const MAX_RESULT_COUNT = 50;
const MAX_COUNTED_OCCURRENCES = 8;
const HEADING_EQUALS_SCORE = 60;
const HEADING_PHRASE_SCORE = 30;
const HEADING_TERM_SCORE = 8;
const PHRASE_SCORE = 5;
const MIN_PROSE_LENGTH = 100;
const SNIPPET_LEAD_LENGTH = 50;
const SNIPPET_LENGTH = 170;
const STOP_WORDS = new Set([
  'a',
  'an',
  'and',
  'are',
  'for',
  'how',
  'in',
  'is',
  'of',
  'the',
  'to',
  'what',
]);

export type SearchResult = Schemas['LibrarySearchResult'];

export interface SearchSource {
  libraryDocument: LibraryDocument;
  pages: DocumentPage[];
}

const lowercaseTexts = new WeakMap<DocumentPage, string>();

function splitWords(query: string): string[] {
  return query.toLowerCase().match(/[a-z0-9]+(?:[./-][a-z0-9]+)*/g) ?? [];
}

/** The words that a page must contain. "Class A" keeps its "a" only in the phrase. */
export function parseSearchTerms(query: string): string[] {
  return splitWords(query).filter((word) => !STOP_WORDS.has(word));
}

/** What to highlight in a result: the phrase where its snippet has it, else the single words. */
export function getHighlightTerms(query: string, snippet: string): string[] {
  const phrase = splitWords(query).join(' ');
  return snippet.toLowerCase().includes(phrase)
    ? [phrase]
    : parseSearchTerms(query).filter(({ length }) => length > 1);
}

/** Offsets where `term` starts a word, up to MAX_COUNTED_OCCURRENCES. */
function findOccurrences(text: string, term: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(term);
  while (offset >= 0 && offsets.length < MAX_COUNTED_OCCURRENCES) {
    if (!/[a-z0-9]/.test(text.charAt(offset - 1))) offsets.push(offset);
    offset = text.indexOf(term, offset + 1);
  }
  return offsets;
}

function getLowercaseText(page: DocumentPage): string {
  const text = lowercaseTexts.get(page) ?? page.text.toLowerCase();
  lowercaseTexts.set(page, text);
  return text;
}

/** Zero when a term occurs in neither the title nor the text. */
function scorePage(page: DocumentPage, terms: string[], phrase: string): number {
  const text = getLowercaseText(page);
  const title = `${page.locator} ${page.heading ?? ''}`.toLowerCase();
  let score = 0;
  for (const term of terms) {
    const titleScore = findOccurrences(title, term).length > 0 ? HEADING_TERM_SCORE : 0;
    const termScore = titleScore + findOccurrences(text, term).length;
    if (termScore === 0) return 0;
    score += termScore;
  }
  if ([page.locator, page.heading].some((name) => name?.toLowerCase() === phrase))
    score += HEADING_EQUALS_SCORE;
  if (findOccurrences(title, phrase).length > 0) score += HEADING_PHRASE_SCORE;
  return score + PHRASE_SCORE * findOccurrences(text, phrase).length;
}

/** An excerpt of the first paragraph of prose that matches, else of any line that does. */
function createSnippet(page: DocumentPage, terms: string[], phrase: string): string {
  const lines = page.text.split('\n');
  const candidateLines = [...lines.filter(({ length }) => length >= MIN_PROSE_LENGTH), ...lines];
  for (const term of [phrase, ...terms]) {
    for (const line of candidateLines) {
      const [matchOffset] = findOccurrences(line.toLowerCase(), term);
      if (matchOffset !== undefined) return createExcerpt(line, matchOffset);
    }
  }
  return createExcerpt(candidateLines[0] ?? '', 0);
}

function createExcerpt(line: string, matchOffset: number): string {
  const startOffset = Math.max(0, matchOffset - SNIPPET_LEAD_LENGTH);
  const endOffset = startOffset + SNIPPET_LENGTH;
  const words = line
    .slice(startOffset, endOffset)
    .replace(/###|\|/g, ' ')
    .trim()
    .split(/\s+/);
  // The first and last words of an excerpt can be cut short.
  if (startOffset > 0) words[0] = '…';
  if (endOffset < line.length) words[words.length - 1] = '…';
  return words.join(' ');
}

/** The pages that contain every term of `query`, best first. */
export function searchPages(sources: SearchSource[], query: string): SearchResult[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  const phrase = splitWords(query).join(' ');
  return sources
    .flatMap(({ libraryDocument, pages }) =>
      pages
        .filter(({ locator }) => getChapterTitle(libraryDocument, locator) !== 'Index')
        .map((page) => ({ doc: libraryDocument.doc, page, score: scorePage(page, terms, phrase) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ doc, page }) => ({
      doc,
      locator: page.locator,
      heading: page.heading,
      snippet: createSnippet(page, terms, phrase),
    }));
}
