import type { DocumentEntry } from '@/content/document-schema';

import { getPdfFile } from '../../content/sources/documents';
import {
  formatJsonLines,
  getTextPath,
  type DataSource,
  type JobContext,
  type JobOutputs,
} from '../job';
import { parseAcsElements } from '../pdf/acs-elements';
import { extractPageRecords, readPdf } from '../pdf/read-pdf';
import { replaceDocumentRecords } from '../shared-list';

async function importPdf(context: JobContext, document: DocumentEntry): Promise<JobOutputs> {
  const data = await context.download(document.url);
  const records = await readPdf(data, (pdf) => extractPageRecords(pdf, document.doc));
  const outputs = {
    [getTextPath(document)]: formatJsonLines(records),
    [`faa/${getPdfFile(document)}`]: data,
  };
  if (!document.doc.startsWith('FAA-S-ACS-')) return outputs;
  const elements = parseAcsElements(records);
  return {
    ...outputs,
    ...replaceDocumentRecords(context, 'faa/acs-codes.json', document.doc, elements),
  };
}

/** Handbooks, advisory circulars and certification standards. */
const listJobs: DataSource = (context) =>
  context.documents
    .filter(({ locatorKind, shelf }) => locatorKind === 'page' && shelf !== 'supplements')
    .map((document) => ({
      name: document.id,
      mainOutputPath: getTextPath(document),
      run: () => importPdf(context, document),
    }));

export default listJobs;
