import { formatCitationLabel, getChapterTitle } from '@/content/citations';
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
  const page = pages?.get(locator);
  if (pages && !page) {
    context.reportError(item.file, `${item.itemId}: ${doc} has no locator "${locator}"`);
  }
  for (const keyTerm of keyTerms) {
    if (page && !createKeyTermPattern(keyTerm).test(`${page.heading ?? ''}\n${page.text}`)) {
      context.reportError(
        item.file,
        `${item.itemId}: key term "${keyTerm}" does not occur in ${doc} ${locator}`,
      );
    }
  }
  getRegisteredCitations(context).push({ ...item, citation, page });
  return {
    ...citation,
    label: formatCitationLabel(document, locator),
    heading: findHeading(document, citation, page),
  };
}
