export { AccountContext, useAccount } from './account-context';
export { type Account, openAccount } from './open-account';
export type { RejectedItem } from './outbox';
export { defineProjection, useAttempt, useProjection } from './use-attempts';
export { useAutoSync } from './use-auto-sync';
export { defineLocalValue, useLocalValue } from './use-local-value';
export { type Row, defineCollection, useRecord, useRecordWriter, useRecords } from './use-records';
export { useHasSynced, useSyncStatus } from './use-sync-status';
