import type { Schemas } from '@/api/schemas';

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

/** Applies `edit` as the server will, so a pending edit shows its result at once. */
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
