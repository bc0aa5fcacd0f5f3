import { z } from 'zod';

import { documentSchema, type DocumentEntry, type DocumentPage } from '@/content/document-schema';

import { memoizeByContext, type ContentContext } from '../context';
import { readJsonLinesFile } from '../files';
import { convertRecordsToPages, textRecordSchema } from './pages';

type PagesByLocator = Map<string, DocumentPage>;

export const loadDocuments = memoizeByContext(
  (context): DocumentEntry[] =>
    context.readYamlFile('content/documents.yaml', z.array(documentSchema)) ?? [],
);

const getPageCache = memoizeByContext(() => new Map<string, PagesByLocator>());

/** The document's pages in reading order, or undefined when its text is not available. */
export function loadPages(
  context: ContentContext,
  document: DocumentEntry,
): PagesByLocator | undefined {
  const cachedPages = getPageCache(context).get(document.doc);
  if (cachedPages) return cachedPages;
  const filePath = context.findReferenceFile(`faa/${document.textFile}`);
  if (!filePath) return undefined;
  const pages = convertRecordsToPages(document, readJsonLinesFile(filePath, textRecordSchema));
  const pagesByLocator = new Map(pages.map((page) => [page.locator, page]));
  getPageCache(context).set(document.doc, pagesByLocator);
  return pagesByLocator;
}
