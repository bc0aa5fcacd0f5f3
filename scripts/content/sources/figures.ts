import { z } from 'zod';

import { getOfficialFigureKey, type OfficialFigureReference } from '@/content/official-figure-key';

import { memoizeByContext, type ContentContext } from '../context';
import { readJsonFile } from '../files';

const figureRecordSchema = z.object({
  doc: z.string(),
  kind: z.string(),
  number: z.string(),
  /** Relative to `<REFERENCE_DATA_DIR>/faa`. */
  file: z.string(),
  width: z.number(),
  height: z.number(),
});

export type FigureRecord = z.infer<typeof figureRecordSchema>;

const loadFigureRecords = memoizeByContext((context): Map<string, FigureRecord> => {
  const filePath = context.findReferenceFile('faa/supplements/figures.json');
  const records = filePath ? readJsonFile(filePath, z.array(figureRecordSchema)) : [];
  return new Map(records.map((record) => [getOfficialFigureKey(record), record]));
});

export const getUsedFigures = memoizeByContext(() => new Map<string, FigureRecord>());

export function hasOfficialFigure(
  context: ContentContext,
  figure: OfficialFigureReference,
): boolean {
  return loadFigureRecords(context).has(getOfficialFigureKey(figure));
}

/** Whether any image of the supplement `doc` is available, so that a missing one is an error. */
export function hasSupplementFigures(context: ContentContext, doc: string): boolean {
  return [...loadFigureRecords(context).values()].some((record) => record.doc === doc);
}

/** Adds the figure's image to the app's assets, if it is available. */
export function bundleOfficialFigure(
  context: ContentContext,
  figure: OfficialFigureReference,
): void {
  const key = getOfficialFigureKey(figure);
  const record = loadFigureRecords(context).get(key);
  if (record) getUsedFigures(context).set(key, record);
}
