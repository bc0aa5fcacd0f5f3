import { createKeyTermPattern, formatCitationLabel, getChapterTitle } from '@/content/citations';
import type { DocumentEntry, DocumentPage } from '@/content/document-schema';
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

/** The subheading above the first key term, else the heading of the page or of its chapter. */
function findHeading(document: DocumentEntry, citation: Citation, page?: DocumentPage): string {
  const termIndex = page?.text.search(createKeyTermPattern(citation.keyTerms[0] ?? '')) ?? -1;
  const subheadings = [...(page?.text.matchAll(/^### (.+)$/gm) ?? [])];
  const subheading = subheadings.findLast((match) => match.index <= termIndex)?.[1];
  return (
    (document.locatorKind === 'page' ? subheading : undefined) ??
    page?.heading ??
    getChapterTitle(document, citation.locator) ??
    document.title
  );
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
