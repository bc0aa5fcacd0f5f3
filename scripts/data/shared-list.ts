import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readJsonFile } from '../content/files';
import type { JobContext, JobOutputs } from './job';

/** Replaces one document's records in a JSON list that several documents share. */
export function replaceDocumentRecords(
  { dataDirectory }: JobContext,
  listPath: string,
  doc: string,
  records: object[],
): JobOutputs {
  const filePath = path.join(dataDirectory, listPath);
  const earlierRecords = existsSync(filePath)
    ? readJsonFile(filePath, z.array(z.looseObject({ doc: z.string() })))
    : [];
  const otherRecords = earlierRecords.filter((record) => record.doc !== doc);
  return {
    [listPath]: JSON.stringify([...otherRecords, ...records.map((record) => ({ doc, ...record }))]),
  };
}
