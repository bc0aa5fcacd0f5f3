import { z } from 'zod';

import { getAcsTaskCode } from '@/content/acs-codes';

import { memoizeByContext, type ContentContext } from '../context';
import { readJsonFile } from '../files';
import { loadDocuments, loadPages } from './documents';

const elementRecordSchema = z.object({
  code: z.string(),
  task_title: z.string(),
  kind: z.enum(['knowledge', 'risk_management', 'skill']),
  text: z.string(),
  archived: z.boolean(),
  doc: z.string().optional(),
  page_label: z.string().nullish(),
});

export type ElementRecord = z.infer<typeof elementRecordSchema>;

export interface AcsEntry {
  code: string;
  kind: ElementRecord['kind'] | 'task';
  text: string;
}

const ATP_HELICOPTER_DOC = 'FAA-S-8081-20A';

// This practical test standard has tasks but no element codes.
function loadAtpHelicopterTasks(context: ContentContext): AcsEntry[] {
  const document = loadDocuments(context).find(({ doc }) => doc === ATP_HELICOPTER_DOC);
  const pages = document && loadPages(context, document);
  return [...(pages?.values() ?? [])].map((page) => ({
    code: `ATH.${page.locator}`,
    kind: 'task',
    text: page.heading ?? page.locator,
  }));
}

/** The unarchived elements of every standard. Empty without FAA data. */
export const loadAcsElements = memoizeByContext((context): ElementRecord[] => {
  const filePath = context.findReferenceFile('faa/acs-codes.json');
  const records = filePath ? readJsonFile(filePath, z.array(elementRecordSchema)) : [];
  return records.filter((record) => !record.archived);
});

/** Every task and unarchived element by code. Empty without FAA data. */
export const loadAcsEntries = memoizeByContext((context): Map<string, AcsEntry> => {
  const entries = loadAcsElements(context).flatMap(
    ({ code, kind, text, task_title: taskTitle }): AcsEntry[] => [
      { code: getAcsTaskCode(code), kind: 'task', text: taskTitle },
      { code, kind, text },
    ],
  );
  return new Map(
    [...entries, ...loadAtpHelicopterTasks(context)].map((entry) => [entry.code, entry]),
  );
});
