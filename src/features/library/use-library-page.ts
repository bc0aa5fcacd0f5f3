import type {
  ContentsEntry,
  DocumentPage,
  LibraryDocument,
  LibraryNote,
} from '@/content/document-schema';

import { useBundledDocument, useDownloadedPages, useRemotePage } from './queries';

export type PageText =
  | { status: 'ready'; page: DocumentPage }
  | { status: 'loading' | 'offline' | 'missing' }
  | { status: 'error'; error: Error; retry(): void };

export interface LibraryPage {
  text: PageText;
  /** The official heading, which the contents can supply before the text arrives. */
  heading: string | undefined;
  notes: LibraryNote[];
  contents: ContentsEntry[];
  /** False until the app's own copy and the downloaded copy have been read. */
  isLocalDataLoaded: boolean;
}

/** Reads a page from the app's bundle, else from the downloaded document, else from the server. */
export function useLibraryPage(libraryDocument: LibraryDocument, locator: string): LibraryPage {
  const bundled = useBundledDocument(libraryDocument.id);
  const downloaded = useDownloadedPages(libraryDocument.id);
  const isAtLocator = (entry: { locator: string }): boolean => entry.locator === locator;
  const localPage =
    bundled.data?.citedPages.find(isAtLocator) ?? downloaded.pages?.find(isAtLocator);
  const isLocalDataLoaded = !bundled.isLoading && !downloaded.isLoading;
  const contents = downloaded.pages ?? bundled.data?.contents ?? [];
  // Without the official text, the contents carry the headings of our own notes.
  const officialEntry = bundled.data?.hasOfficialText ? contents.find(isAtLocator) : undefined;
  const remote = useRemotePage(libraryDocument.id, locator, isLocalDataLoaded && !localPage);

  function getText(): PageText {
    const page = localPage ?? remote.data;
    if (page) return { status: 'ready', page };
    if (page === null) return { status: 'missing' };
    if (remote.isPaused) return { status: 'offline' };
    if (remote.error)
      return { status: 'error', error: remote.error, retry: () => void remote.refetch() };
    return { status: 'loading' };
  }

  return {
    text: getText(),
    heading: (localPage ?? remote.data ?? officialEntry)?.heading,
    notes: bundled.data?.notes.filter(isAtLocator) ?? [],
    contents,
    isLocalDataLoaded,
  };
}
