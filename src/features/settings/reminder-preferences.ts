import { useMemo } from 'react';

import type { Schemas } from '@/api/schemas';
import { type Account, defineCollection, useRecord } from '@/sync';

type StoredPreferences = Schemas['ReminderPreferences'];

export type ReminderPreferences = Required<StoredPreferences>;

export const reminderPreferences = defineCollection<StoredPreferences>('reminderPreferences');

function applyDefaults(stored: StoredPreferences | null | undefined): ReminderPreferences {
  const { daily = false, time = '19:00', homework = true, friends = true } = stored ?? {};
  return { daily, time, homework, friends };
}

/** Returns `undefined` while the preferences load. */
export function useReminderPreferences(): ReminderPreferences | undefined {
  const stored = useRecord(reminderPreferences, 'me');
  return useMemo(() => (stored === undefined ? undefined : applyDefaults(stored)), [stored]);
}

/** For code outside React, such as the background sync. */
export async function readReminderPreferences({ records }: Account): Promise<ReminderPreferences> {
  await records.load(reminderPreferences.name);
  const row = records.store.getState()[reminderPreferences.name]?.rowsById.get('me');
  return applyDefaults(row as StoredPreferences | undefined);
}
