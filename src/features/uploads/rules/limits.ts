import { z } from 'zod';

import type { PickedFile } from '@/services/file-picker';

import { listItems, type OwnChecklist } from './own-checklist';

// These are the limits of server/openapi.yaml and server/internal/uploads.
export const MAX_PAGE_COUNT = 40;
export const MAX_TAB_COUNT = 20;
export const MAX_CHECKLIST_COUNT = 50;
const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const TOO_LARGE_MESSAGE = 'Uploads can be up to 20 MB.';
const MAX_ITEM_COUNT = 1500;
/** Below the server's 256 KB, whose JSON escapes a few more characters. */
const MAX_JSON_BYTES = 245_000;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use up to ${maxLength} characters.`);
}

const itemTextSchema = createTextSchema(1000);

export const titleFormSchema = z.object({ title: createTextSchema(120).min(1, 'Enter a name.') });

export const tabFormSchema = z.object({
  name: createTextSchema(40).min(1, 'Enter a name.'),
  category: z.enum(['normal', 'abnormal', 'emergency']),
});

export const sectionFormSchema = z.object({ heading: itemTextSchema, tabId: z.string() });

export const itemFormSchema = z.object({
  action: itemTextSchema.min(1, 'Enter the action.'),
  response: itemTextSchema,
  detail: itemTextSchema,
  condition: itemTextSchema,
  section: itemTextSchema,
});

function sumSizeBytes(files: readonly PickedFile[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Returns why the server would refuse `files`, in the user's words. */
export function findSelectionProblem(files: readonly PickedFile[]): string | undefined {
  if (files.length > MAX_PAGE_COUNT) return `Uploads can have up to ${MAX_PAGE_COUNT} pages.`;
  if (sumSizeBytes(files) > MAX_UPLOAD_BYTES) return TOO_LARGE_MESSAGE;
  return files.some(({ sizeBytes }) => sizeBytes === 0) ? 'That file is empty.' : undefined;
}

function countJsonBytes(checklist: OwnChecklist): number {
  return new TextEncoder().encode(JSON.stringify(checklist)).length;
}

/** A merge can leave a checklist over a limit, so an edit that does not enlarge it is allowed. */
export function exceedsSizeLimit(previous: OwnChecklist, edited: OwnChecklist): boolean {
  return (
    listItems(edited.tabs).length > Math.max(MAX_ITEM_COUNT, listItems(previous.tabs).length) ||
    countJsonBytes(edited) > Math.max(MAX_JSON_BYTES, countJsonBytes(previous))
  );
}
