import type { Schemas } from '@/api/schemas';
import { createId } from '@/utils/create-id';

import type { OutboxItem } from './outbox';

export type Fields = Record<string, unknown>;

/** What a record holds, apart from its identity and sequence. */
export type RecordContent = Pick<Schemas['SyncedRecord'], 'fields' | 'deleted'>;

/** Returns the entries of `changes` that differ from `current`, with null for a removed field. */
export function getChangedFields(current: Fields, changes: Fields): Fields {
  return Object.fromEntries(
    Object.entries(changes)
      .map(([name, value]): [string, unknown] => [name, value ?? null])
      .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(current[name] ?? null)),
  );
}

/** Returns the previous value of each changed array, with which the server can merge its elements. */
export function getBaseFields(current: Fields, changedFields: Fields): Fields | undefined {
  const entries = Object.entries(current).filter(([name]) => Array.isArray(changedFields[name]));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function createEditItem(edit: Omit<Schemas['RecordEdit'], 'editId'>): OutboxItem {
  const editId = createId();
  return { id: editId, type: 'edit', edit: { ...edit, editId } };
}

/** Replaces the edited fields, so a pending edit shows at once. Only the server merges arrays. */
export function applyEdit(
  content: RecordContent | undefined,
  edit: Schemas['RecordEdit'],
): RecordContent {
  const mergedEntries = Object.entries({ ...content?.fields, ...edit.fields });
  return {
    fields: Object.fromEntries(mergedEntries.filter(([, value]) => value !== null)),
    deleted: edit.deleted ?? false,
  };
}
