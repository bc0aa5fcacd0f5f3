import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { documentSchema, type DocumentEntry, type DocumentPage } from '@/content/document-schema';

import { memoizeByContext, type ContentContext } from '../context';
import { readJsonLinesFile } from '../files';
import { convertRecordsToPages, textRecordSchema } from './pages';
import { splitOversizedSections } from './split-sections';

type PagesByLocator = Map<string, DocumentPage>;

/** `data:fetch` records the edition that it downloaded beside a continually revised text. */
function applyDownloadedEdition(context: ContentContext, document: DocumentEntry): DocumentEntry {
  const editionPath = context.findReferenceFile(`faa/${document.textFile}.edition`);
  return editionPath ? { ...document, edition: readFileSync(editionPath, 'utf8') } : document;
}

export const loadDocuments = memoizeByContext((context): DocumentEntry[] => {
  const documents = context.readYamlFile('content/documents.yaml', z.array(documentSchema)) ?? [];
  return documents.map((document) => applyDownloadedEdition(context, document));
});

/** The path of the original PDF, relative to `<REFERENCE_DATA_DIR>/faa`. */
export function getPdfFile({ textFile }: DocumentEntry): string {
  return textFile.replace(/(\.pages|\.sections)?\.jsonl$/, '.pdf');
}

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
  const records = readJsonLinesFile(filePath, textRecordSchema);
  const pages = convertRecordsToPages(
    document,
    document.citedBySection ? splitOversizedSections(records) : records,
  );
  const pagesByLocator = new Map(pages.map((page) => [page.locator, page]));
  getPageCache(context).set(document.doc, pagesByLocator);
  return pagesByLocator;
}
