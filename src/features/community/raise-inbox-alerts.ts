import { z } from 'zod';

import type { Schemas } from '@/api/schemas';
import { readReminderPreferences } from '@/features/settings';
import type { Notifications } from '@/services/notifications';
import { type Account, defineLocalValue } from '@/sync';

import { inboxState, notificationCollection } from './inbox';
import { type InboxNotification, listNewerThan, planAlerts } from './notifications';

/** The time of the newest notification that this device has considered for an alert. */
const alertedThrough = defineLocalValue({ name: 'inboxAlertedThrough', schema: z.string() });

/** Raises a local alert, once per device, for each unread notification that the settings allow. */
export async function raiseInboxAlerts(
  account: Account,
  notifications: Notifications,
): Promise<void> {
  const { records, localValues } = account;
  const [preferences, permission] = await Promise.all([
    readReminderPreferences(account),
    notifications.getPermission(),
    records.load(notificationCollection.name),
    records.load(inboxState.name),
    localValues.load(alertedThrough),
  ]);

  // No await separates reading and advancing `alertedThrough`, so concurrent calls alert once.
  const views = records.store.getState();
  const rows = (views[notificationCollection.name]?.rows ?? []) as readonly InboxNotification[];
  const state = views[inboxState.name]?.rowsById.get('me') as Schemas['InboxState'] | undefined;
  const newRows = listNewerThan(
    listNewerThan(rows, state?.readThrough),
    localValues.store.getState()[alertedThrough.name] as string | null,
  );
  const [newestRow] = newRows;
  if (!newestRow) return;
  await localValues.set(alertedThrough, newestRow.createdAt);

  if (permission !== 'granted') return;
  await Promise.all(planAlerts(newRows, preferences).map((alert) => notifications.schedule(alert)));
}
