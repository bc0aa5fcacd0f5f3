import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { DocumentEntry } from '@/content/document-schema';

import {
  formatJsonLines,
  getTextPath,
  type DataSource,
  type JobContext,
  type JobOutputs,
} from '../job';
import { findFigureCaptions } from '../pdf/figure-captions';
import { extractPageRecords, readPdf, renderPage } from '../pdf/read-pdf';
import { replaceDocumentRecords } from '../shared-list';

async function importSupplement(
  context: JobContext,
  document: DocumentEntry,
  pdf: PDFDocumentProxy,
): Promise<JobOutputs> {
  const records = await extractPageRecords(pdf, document.doc);
  const outputs: JobOutputs = { [getTextPath(document)]: formatJsonLines(records) };
  const figures: object[] = [];
  for (const { kind, number, title, pdfPage } of findFigureCaptions(records)) {
    const { data, width, height } = await renderPage(pdf, pdfPage);
    const file = `supplements/${document.id}/${kind}-${number.toLowerCase()}.webp`;
    outputs[`faa/${file}`] = data;
    figures.push({ kind, number, title, pdf_page: pdfPage, file, width, height });
  }
  if (figures.length === 0) throw new Error(`${document.doc}: no figure caption was found`);
  return {
    ...outputs,
    ...replaceDocumentRecords(context, 'faa/supplements/figures.json', document.doc, figures),
  };
}

/** The knowledge testing supplements: their text, and an image of each figure's page. */
const listJobs: DataSource = (context) =>
  context.documents
    .filter(({ shelf }) => shelf === 'supplements')
    .map((document) => ({
      name: document.id,
      mainOutputPath: getTextPath(document),
      run: async () =>
        readPdf(await context.download(document.url), (pdf) =>
          importSupplement(context, document, pdf),
        ),
    }));

export default listJobs;
