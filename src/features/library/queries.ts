import {
  queryOptions,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import { hasStatus } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { useBundledData } from '@/content/bundled-data';
import type { BundledDocument, DocumentPage } from '@/content/document-schema';
import type { DocumentFiles } from '@/services/document-files';
import { useServices } from '@/services/services-context';

import { findCompleteFile, parseStoredFiles, type DownloadedFile } from './downloads/stored-files';

export const CATALOG_KEY = ['library', 'catalog'];
export const STORED_FILES_KEY = ['library', 'stored-files'];

const CATALOG_STALE_TIME_MS = 10 * 60_000;
const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, networkMode: 'always', retry: false } as const;

/** The documents that the server offers for download. */
export function useCatalog(): UseQueryResult<Schemas['LibraryCatalogEntry'][]> {
  const api = useApi();
  return useQuery({
    queryKey: CATALOG_KEY,
    queryFn: async () => (await readData(api.GET('/library/documents'))).documents,
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

export function useDownloadedFiles(): UseQueryResult<DownloadedFile[]> {
  const { documentFiles } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: STORED_FILES_KEY,
    queryFn: async () => parseStoredFiles(await documentFiles.listFiles()),
  });
}

export function getBundledDocumentName(documentId: string): string {
  return `library/${documentId}`;
}

export function useBundledDocument(documentId: string): UseQueryResult<BundledDocument> {
  return useBundledData<BundledDocument>(getBundledDocumentName(documentId));
}

export function getDownloadedPagesOptions(
  documentFiles: DocumentFiles,
  fileName: string | undefined,
): UseQueryOptions<DocumentPage[], Error, DocumentPage[], (string | undefined)[]> {
  return queryOptions({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['library', 'downloaded-pages', fileName],
    queryFn: fileName
      ? async (): Promise<DocumentPage[]> => JSON.parse(await documentFiles.readText(fileName))
      : skipToken,
    structuralSharing: false,
  });
}

/** `pages` is undefined when the document is not downloaded or its file is unreadable. */
export function useDownloadedPages(documentId: string): {
  pages?: DocumentPage[];
  isLoading: boolean;
} {
  const { documentFiles } = useServices();
  const files = useDownloadedFiles();
  const file = findCompleteFile(files.data ?? [], { documentId, kind: 'text' });
  const pages = useQuery(getDownloadedPagesOptions(documentFiles, file?.name));
  return { pages: pages.data, isLoading: files.isLoading || pages.isLoading };
}

/** The data is null when the server has no text at `locator`. */
export function useRemotePage(
  documentId: string,
  locator: string,
  isEnabled: boolean,
): UseQueryResult<DocumentPage | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['library', 'page', documentId, locator],
    queryFn: () =>
      readData(
        api.GET('/library/documents/{documentId}/page', {
          params: { path: { documentId }, query: { locator } },
        }),
      ).catch((error: unknown) => {
        if (hasStatus(error, 404)) return null;
        throw error;
      }),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}

export function useStoredFileUri(fileName: string | undefined): UseQueryResult<string> {
  const { documentFiles } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['library', 'uri', fileName],
    queryFn: fileName ? () => documentFiles.getUri(fileName) : skipToken,
  });
}
