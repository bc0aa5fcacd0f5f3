import { readFileSync } from 'node:fs';

import { compareLocators, formatCitationLabel } from '@/content/citations';
import type {
  BundledDocument,
  DocumentEntry,
  DocumentPage,
  LibraryDocument,
} from '@/content/document-schema';

import type { ContentContext, ContentStep } from '../context';
import { computeHash } from '../files';
import { getRegisteredCitations } from '../sources/citations';
import { getPdfFile, loadDocuments, loadPages } from '../sources/documents';

interface ServedFile {
  sizeBytes: number;
  /** Changes with the content, so that a phone never resumes a download across two editions. */
  version: string;
}

function omitTextFile({ textFile, ...document }: DocumentEntry): LibraryDocument {
  return document;
}

function buildBundledDocument(
  context: ContentContext,
  document: DocumentEntry,
  pages: DocumentPage[],
): BundledDocument {
  const citations = getRegisteredCitations(context).filter(
    ({ citation }) => citation.doc === document.doc,
  );
  const citedLocators = new Set(citations.map(({ citation }) => citation.locator));
  const hasOfficialText = pages.length > 0;
  return {
    hasOfficialText,
    contents: hasOfficialText
      ? pages.map(({ locator, endLocator, heading }) => ({ locator, endLocator, heading }))
      : [...citedLocators].sort(compareLocators).map((locator) => ({
          locator,
          heading:
            citations.find((item) => item.note && item.citation.locator === locator)?.note?.heading
              .en ?? formatCitationLabel(document, locator),
        })),
    citedPages: pages.filter(({ locator }) => citedLocators.has(locator)),
    notes: citations.flatMap(({ citation, note }) =>
      note ? [{ locator: citation.locator, ...note }] : [],
    ),
  };
}

function writeServedFile(context: ContentContext, fileName: string, data: Buffer): ServedFile {
  context.outputs.writeServerFile(`library/${fileName}`, data);
  return { sizeBytes: data.length, version: computeHash(data).slice(0, 12) };
}

function writeServerDocument(
  context: ContentContext,
  document: DocumentEntry,
  pages: DocumentPage[],
): object {
  const entry = { ...omitTextFile(document), pageCount: pages.length };
  if (pages.length === 0) return entry;
  const pdfPath = context.findReferenceFile(`faa/${getPdfFile(document)}`);
  return {
    ...entry,
    text: writeServedFile(context, `${document.id}/pages.json`, Buffer.from(JSON.stringify(pages))),
    pdf: pdfPath && writeServedFile(context, `${document.id}/original.pdf`, readFileSync(pdfPath)),
  };
}

const step: ContentStep = {
  runsLast: true,
  compile(context) {
    const documents = loadDocuments(context);
    const serverDocuments = documents.map((document) => {
      const pages = [...(loadPages(context, document)?.values() ?? [])];
      context.outputs.writeAppData(
        `library/${document.id}`,
        buildBundledDocument(context, document, pages),
      );
      return writeServerDocument(context, document, pages);
    });
    context.outputs.writeAppJson('documents', documents.map(omitTextFile));
    context.outputs.writeServerJson('library/documents', serverDocuments);
  },
};

export default step;
