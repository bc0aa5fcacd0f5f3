import { parseISO } from 'date-fns/parseISO';

import type { LocalNotification } from '@/services/notifications';
import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';

import type { ReminderPreferences } from './reminder-preferences';

/** iOS holds at most 64 pending notifications for an app. */
const MAX_HOMEWORK_REMINDER_COUNT = 40;
const DUE_DATE_REMINDER_TIME = '09:00';
const PATH_URL = 'runup://';

export interface Homework {
  id: string;
  title: string;
  dueDate: CalendarDate;
  completedAt?: string;
}

function createDailyReminder(time: string): LocalNotification {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return {
    id: 'daily',
    title: 'Time for a lesson',
    body: 'A few minutes today keeps your streak going.',
    url: PATH_URL,
    trigger: { type: 'daily', hour, minute },
  };
}

function listHomeworkReminders(
  homework: readonly Homework[],
  time: string,
  now: Date,
): LocalNotification[] {
  return homework
    .filter(({ completedAt }) => !completedAt)
    .flatMap(({ id, title, dueDate }) => [
      {
        id,
        body: title,
        dueDay: 'tomorrow',
        date: parseISO(`${addCalendarDays(dueDate, -1)}T${time}`),
      },
      { id, body: title, dueDay: 'today', date: parseISO(`${dueDate}T${DUE_DATE_REMINDER_TIME}`) },
    ])
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_HOMEWORK_REMINDER_COUNT)
    .map(({ id, body, dueDay, date }) => ({
      id: `homework-${id}-${dueDay}`,
      title: `Homework due ${dueDay}`,
      body,
      url: `runup://homework?homeworkId=${id}`,
      trigger: { type: 'date', date },
    }));
}

/** Every notification that should be pending at `now`, in the device's time zone. */
export function planReminders(
  preferences: ReminderPreferences,
  homework: readonly Homework[],
  now: Date,
): LocalNotification[] {
  return [
    ...(preferences.daily ? [createDailyReminder(preferences.time)] : []),
    ...(preferences.homework ? listHomeworkReminders(homework, preferences.time, now) : []),
  ];
}
