import { useMemo } from 'react';

import type { Schemas } from '@/api/schemas';
import { defineCollection, useRecord, useRecords } from '@/sync';

import { type InboxNotification, listNewerThan, sortNewestFirst } from './notifications';

export const notificationCollection =
  defineCollection<Schemas['InboxNotification']>('notifications');
export const inboxState = defineCollection<Schemas['InboxState']>('inboxState');

export interface Inbox {
  /** Newest first. */
  notifications: InboxNotification[];
  readThrough: string | undefined;
  unreadCount: number;
}

/** Returns `undefined` while the records load. */
export function useInbox(): Inbox | undefined {
  const rows = useRecords(notificationCollection);
  const state = useRecord(inboxState, 'me');
  return useMemo(() => {
    if (!rows || state === undefined) return undefined;
    const readThrough = state?.readThrough;
    return {
      notifications: sortNewestFirst(rows),
      readThrough,
      unreadCount: listNewerThan(rows, readThrough).length,
    };
  }, [rows, state]);
}
