import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useErrorBoundary } from '@/utils/use-error-boundary';

import { useAccount } from './account-context';

export interface Collection<Fields extends object> {
  name: string;
  /** Never set; it carries `Fields` to the hooks. */
  fieldsType?: Fields;
}

export type Row<Fields> = Fields & { id: string };

export interface RecordWriter<Fields> {
  /** Creates the record or changes the given fields. An `undefined` value removes its field. */
  save(id: string, fields: Partial<Fields>): Promise<void>;
  saveMany(changes: { id: string; fields: Partial<Fields> }[]): Promise<void>;
  /** Like `save`, for fields that depend on the row, which a sync may have changed since the render. */
  update(id: string, getChanges: (row: Row<Fields>) => Partial<Fields>): Promise<void>;
  remove(id: string): Promise<void>;
}

/** `name` must be a collection that the server registers. */
export function defineCollection<Fields extends object>(name: string): Collection<Fields> {
  return { name };
}

function useLoadCollection(name: string): void {
  const { records } = useAccount();
  const showError = useErrorBoundary();
  useEffect(() => {
    records.load(name).catch(showError);
  }, [name, records, showError]);
}

/** Returns the collection's rows in no particular order, or `undefined` while they load. */
export function useRecords<Fields extends object>({
  name,
}: Collection<Fields>): readonly Row<Fields>[] | undefined {
  useLoadCollection(name);
  const rows = useStore(useAccount().records.store, (views) => views[name]?.rows);
  return rows as readonly Row<Fields>[] | undefined;
}

/** Returns the row, `null` when there is none, or `undefined` while it loads. */
export function useRecord<Fields extends object>(
  { name }: Collection<Fields>,
  id: string,
): Row<Fields> | null | undefined {
  useLoadCollection(name);
  const row = useStore(
    useAccount().records.store,
    (views) => views[name] && (views[name].rowsById.get(id) ?? null),
  );
  return row as Row<Fields> | null | undefined;
}

export function useRecordWriter<Fields extends object>({
  name,
}: Collection<Fields>): RecordWriter<Fields> {
  const { records } = useAccount();
  return useMemo(
    () => ({
      save: (id, fields) => records.saveMany(name, [{ id, fields }]),
      saveMany: (changes) => records.saveMany(name, changes),
      update: (id, getChanges) => records.update(name, id, (row) => getChanges(row as Row<Fields>)),
      remove: (id) => records.remove(name, id),
    }),
    [name, records],
  );
}
