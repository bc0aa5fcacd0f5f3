import type { StoredAttempt } from './attempt-history';
import type { SyncedRecord } from './confirmed-records';
import type { OutboxItem } from './outbox';
import { createEditItem, getBaseFields, getChangedFields } from './record-edits';

export interface AccountData {
  attempts: StoredAttempt[];
  records: SyncedRecord[];
}

const getRecordKey = ({ collection, id }: SyncedRecord): string => `${collection}/${id}`;

function listRecordRecoveryItems(
  record: SyncedRecord,
  serverRecord: SyncedRecord | undefined,
): OutboxItem[] {
  if (serverRecord && serverRecord.sequence >= record.sequence) return [];
  const target = {
    collection: record.collection,
    id: record.id,
    baseSequence: serverRecord?.sequence ?? 0,
  };
  if (record.deleted) return serverRecord ? [createEditItem({ ...target, deleted: true })] : [];

  const serverFields = serverRecord?.fields ?? {};
  const removedFields = Object.fromEntries(Object.keys(serverFields).map((name) => [name, null]));
  const fields = getChangedFields(serverFields, { ...removedFields, ...record.fields });
  return [createEditItem({ ...target, fields, baseFields: getBaseFields(serverFields, fields) })];
}

/** Lists the uploads that give a server restored from a backup what it lost. */
export function listRecoveryItems(device: AccountData, server: AccountData): OutboxItem[] {
  const serverAttemptIds = new Set(server.attempts.map((attempt) => attempt.id));
  const serverRecords = new Map(server.records.map((record) => [getRecordKey(record), record]));
  return [
    ...device.attempts
      .filter((attempt) => !serverAttemptIds.has(attempt.id))
      .map((attempt): OutboxItem => ({ id: attempt.id, type: 'attempt', attempt })),
    ...device.records.flatMap((record) =>
      listRecordRecoveryItems(record, serverRecords.get(getRecordKey(record))),
    ),
  ];
}
