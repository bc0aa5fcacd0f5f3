import type { DocumentEntry } from '@/content/document-schema';

/** File contents by path, relative to the data directory. */
export type JobOutputs = Record<string, string | Uint8Array>;

export interface JobContext {
  dataDirectory: string;
  documents: DocumentEntry[];
  /** The UTC date, as YYYY-MM-DD. */
  today: string;
  download(url: string): Promise<Buffer>;
}

export interface DataJob {
  /** Selects the job on the command line. */
  name: string;
  /** The job is skipped when this output exists. It is written after the job's other outputs. */
  mainOutputPath: string;
  /** Nothing is written unless this resolves, so a failure leaves the earlier copy whole. */
  run(): Promise<JobOutputs>;
}

/** The default export of each file in `sources/`. */
export type DataSource = (context: JobContext) => DataJob[];

export function formatJsonLines(records: object[]): string {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}

export function getTextPath(document: DocumentEntry): string {
  return `faa/${document.textFile}`;
}

/** The outputs of a document that is revised continually, with the edition that the app shows. */
export function createRevisedDocumentOutputs(
  document: DocumentEntry,
  records: object[],
  edition: string,
): JobOutputs {
  if (records.length === 0)
    throw new Error(`${document.doc}: the download has no ${document.locatorKind}`);
  return {
    [getTextPath(document)]: formatJsonLines(records),
    [`${getTextPath(document)}.edition`]: edition,
  };
}
