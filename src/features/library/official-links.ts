import { createURL, openURL } from 'expo-linking';

import { showToast } from '@/components/toast';
import type { DocumentPage, LibraryDocument } from '@/content/document-schema';

/** The closest address of a page on the FAA's or the eCFR's site. */
export function getOfficialUrl(
  { url, locatorKind }: LibraryDocument,
  locator?: string,
  page?: DocumentPage,
): string {
  if (page?.url) return page.url;
  if (page?.pdfPage) return `${url}#page=${page.pdfPage}`;
  if (locatorKind === 'section' && locator && /^\d+\.\d+$/.test(locator))
    return `${url}/section-${locator}`;
  const [, chapter, section] = /^(\d+)-(\d+)-\d+$/.exec(locator ?? '') ?? [];
  if (locatorKind === 'paragraph' && chapter) {
    return url.replace('index.html', `chap${chapter}_section_${section}.html#${locator}`);
  }
  return url;
}

export function openOfficialUrl(url: string): void {
  openURL(url).catch(() => showToast({ message: 'Could not open the browser.', tone: 'danger' }));
}

/** A deep link that opens the reader at `locator`. */
export function createPageLink(libraryDocument: LibraryDocument, locator: string): string {
  return createURL('library-reader', { queryParams: { doc: libraryDocument.id, locator } });
}
