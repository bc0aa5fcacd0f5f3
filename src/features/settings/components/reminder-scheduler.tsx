import { useMutation } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

import { SessionContext } from '@/api/session';
import type { LocalNotification } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { defineCollection, useRecords } from '@/sync';
import { useToday } from '@/utils/use-today';

import { type Homework, planReminders } from '../plan-reminders';
import { useReminderPreferences } from '../reminder-preferences';
import { useNotificationPermission } from '../use-notification-permission';

const homeworkCollection = defineCollection<Homework>('homework');

/** Keeps the device's pending notifications equal to the plan, and cancels them at sign-out. */
export function ReminderScheduler(): null {
  const { notifications, crashReporter } = useServices();
  const sessionStore = useContext(SessionContext);
  const preferences = useReminderPreferences();
  const homework = useRecords(homeworkCollection);
  const { permission } = useNotificationPermission();
  const today = useToday();

  const { mutate: replaceReminders } = useMutation({
    // Mutations of one scope run in order, so two replacements never interleave.
    scope: { id: 'reminders' },
    async mutationFn(reminders: LocalNotification[]) {
      await notifications.cancelAll();
      for (const reminder of reminders) {
        if (sessionStore?.getState().session) await notifications.schedule(reminder);
      }
    },
    onError: (error) => crashReporter.reportError(error),
  });

  useEffect(() => {
    if (!preferences || !homework || permission !== 'granted') return;
    replaceReminders(planReminders(preferences, homework, new Date()));
  }, [homework, permission, preferences, replaceReminders, today]);

  // Unmounting is no signal: Android also unmounts the app when the user leaves it.
  useEffect(
    () =>
      sessionStore?.subscribe(({ session }) => {
        if (!session) notifications.cancelAll().catch(crashReporter.reportError);
      }),
    [crashReporter, notifications, sessionStore],
  );

  return null;
}
