import { formatCitationLabel, getChapterKey, getChapterTitle } from '@/content/citations';
import type { DocumentEntry, DocumentPage } from '@/content/document-schema';
import { createKeyTermPattern, findKeyTermBlockIndex } from '@/content/key-terms';
import { parsePageBlocks } from '@/content/page-blocks';
import type { BilingualText, Citation, ResolvedCitation } from '@/content/study-schema';

import { memoizeByContext, type ContentContext } from '../context';
import { loadDocuments, loadPages } from './documents';

export interface CitingItem {
  file: string;
  /** Names the item in error messages. */
  itemId: string;
  /** Our English wording, which `content:check` compares with the source for copied runs. */
  authoredTexts?: string[];
  /** Shown at the cited page in the Library, with or without the official text. */
  note?: { heading: BilingualText; text: BilingualText };
}

export interface RegisteredCitation extends CitingItem {
  citation: Citation;
  /** Undefined when the document's text is not available. */
  page: DocumentPage | undefined;
}

export const getRegisteredCitations = memoizeByContext((): RegisteredCitation[] => []);

function containsKeyTerm(page: DocumentPage, keyTerm: string): boolean {
  return createKeyTermPattern(keyTerm).test(`${page.heading ?? ''}\n${page.text}`);
}

/** In a document that is cited by section, a citation of a section's first page covers the rest of its chapter. */
function listCitedPages(
  document: DocumentEntry,
  pages: Map<string, DocumentPage>,
  locator: string,
): DocumentPage[] {
  const page = pages.get(locator);
  if (!page) return [];
  if (!document.citedBySection) return [page];
  const allPages = [...pages.values()];
  return allPages
    .slice(allPages.indexOf(page))
    .filter((other) => getChapterKey(other.locator) === getChapterKey(locator));
}

/** The first page with the most key terms. */
function selectBestPage(pages: DocumentPage[], keyTerms: string[]): DocumentPage | undefined {
  const counts = pages.map(
    (page) => keyTerms.filter((keyTerm) => containsKeyTerm(page, keyTerm)).length,
  );
  return pages[counts.indexOf(Math.max(...counts))];
}

/** On a printed page, the heading above the key terms, else the chapter's title. */
function findHeading(document: DocumentEntry, citation: Citation, page?: DocumentPage): string {
  const fallbackHeading = getChapterTitle(document, citation.locator) ?? document.title;
  if (!page) return fallbackHeading;
  if (document.locatorKind !== 'page') return page.heading ?? fallbackHeading;
  const blocks = parsePageBlocks(page, document);
  const precedingBlocks = blocks.slice(0, findKeyTermBlockIndex(blocks, citation.keyTerms) + 1);
  return precedingBlocks.findLast(({ type }) => type === 'heading')?.text ?? fallbackHeading;
}

/**
 * Verifies the locator and key terms when the document's text is available, and registers the
 * citation so that the Library bundles its page.
 */
export function resolveCitation(
  context: ContentContext,
  citation: Citation,
  item: CitingItem,
): ResolvedCitation {
  const { doc, locator, keyTerms } = citation;
  const document = loadDocuments(context).find((entry) => entry.doc === doc);
  if (!document) {
    context.reportError(item.file, `${item.itemId}: doc "${doc}" is not in content/documents.yaml`);
    return { ...citation, label: `${doc} ${locator}`, heading: doc };
  }
  const pages = loadPages(context, document);
  const citedPages = pages ? listCitedPages(document, pages, locator) : [];
  if (pages && citedPages.length === 0) {
    context.reportError(item.file, `${item.itemId}: ${doc} has no locator "${locator}"`);
  }
  for (const keyTerm of citedPages.length > 0 ? keyTerms : []) {
    if (!citedPages.some((page) => containsKeyTerm(page, keyTerm))) {
      context.reportError(
        item.file,
        `${item.itemId}: key term "${keyTerm}" does not occur in ${doc} ${locator}`,
      );
    }
  }
  const page = selectBestPage(citedPages, keyTerms);
  const exactCitation = { ...citation, locator: page?.locator ?? locator };
  getRegisteredCitations(context).push({ ...item, citation: exactCitation, page });
  return {
    ...exactCitation,
    label: formatCitationLabel(document, exactCitation.locator),
    heading: findHeading(document, exactCitation, page),
  };
}
