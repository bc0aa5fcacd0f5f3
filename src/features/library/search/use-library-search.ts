import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import { ApiError, ConnectionError } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { getBundledDataOptions } from '@/content/bundled-data';
import type { BundledDocument, DocumentPage, LibraryDocument } from '@/content/document-schema';
import { useServices } from '@/services/services-context';
import { groupBy } from '@/utils/group-by';

import { findCompleteFile } from '../downloads/stored-files';
import { getBundledDocumentName, getDownloadedPagesOptions, useDownloadedFiles } from '../queries';
import { SHELVED_DOCUMENTS } from '../shelves';
import {
  parseSearchTerms,
  searchPages,
  type SearchResult,
  type SearchSource,
} from './search-pages';

export interface SearchOutcome {
  query: string;
  results: SearchResult[];
  /** True when the server was not reached, so only the pages on this device were searched. */
  isLocalOnly: boolean;
}

/** Without the official text, our study notes at a locator take the place of its page. */
function getSearchablePages({
  hasOfficialText,
  citedPages,
  notes,
}: BundledDocument): DocumentPage[] {
  if (hasOfficialText) return citedPages;
  return [...groupBy(notes, ({ locator }) => locator)].map(([locator, pageNotes]) => ({
    locator,
    heading: `Runup note: ${pageNotes[0]?.heading.en}`,
    text: pageNotes.map(({ text }) => text.en).join('\n'),
  }));
}

/** Searches the server's corpus, or this device when the server is unreachable or finds nothing. */
export function useLibrarySearch(
  query: string,
  scope: LibraryDocument | undefined,
): UseQueryResult<SearchOutcome> {
  const api = useApi();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { assets, documentFiles } = useServices();
  const files = useDownloadedFiles().data ?? [];

  async function loadSource(libraryDocument: LibraryDocument): Promise<SearchSource> {
    const file = findCompleteFile(files, { documentId: libraryDocument.id, kind: 'text' });
    const bundledOptions = getBundledDataOptions<BundledDocument>(
      assets,
      getBundledDocumentName(libraryDocument.id),
    );
    const pages = file
      ? await queryClient.fetchQuery(getDownloadedPagesOptions(documentFiles, file.name))
      : getSearchablePages(await queryClient.fetchQuery(bundledOptions));
    return { libraryDocument, pages };
  }

  async function searchServer(signal: AbortSignal): Promise<SearchResult[] | undefined> {
    try {
      const params = { query: { query, documentId: scope?.id } };
      return (await readData(api.GET('/library/search', { params, signal }))).results;
    } catch (error) {
      if (!signal.aborted && (error instanceof ConnectionError || error instanceof ApiError))
        return undefined;
      throw error;
    }
  }

  return useQuery({
    queryKey: ['library', 'search', query, scope?.id, isOnline, files],
    queryFn: async ({ signal }) => {
      const serverResults = isOnline ? await searchServer(signal) : undefined;
      if (serverResults?.length) return { query, results: serverResults, isLocalOnly: false };
      const sources = await Promise.all((scope ? [scope] : SHELVED_DOCUMENTS).map(loadSource));
      return { query, results: searchPages(sources, query), isLocalOnly: !serverResults };
    },
    enabled: parseSearchTerms(query).length > 0,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
  });
}
