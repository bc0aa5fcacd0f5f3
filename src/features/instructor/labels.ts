import type { Schemas } from '@/api/schemas';
import type { ColorIconName } from '@/components/color-icon';
import type { Tone } from '@/theme/colors';
import { type CalendarDate, countDaysBetween, formatCalendarDate } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';

const DAYS_PER_WEEK = 7;

export const ITEM_STYLES: Record<
  Schemas['HomeworkItemKind'],
  { label: string; icon: ColorIconName; tone: Tone }
> = {
  lesson: { label: 'Lesson', icon: 'open-book', tone: 'primary' },
  knowledge: { label: 'Timed test', icon: 'stopwatch', tone: 'violet' },
  stage: { label: 'Timed test', icon: 'chequered-flag', tone: 'teal' },
  checkride: { label: 'Timed test', icon: 'trophy', tone: 'warning' },
  checklist: { label: 'Checklist', icon: 'clipboard', tone: 'danger' },
};

export const STATE_STYLES: Record<
  Schemas['HomeworkState'],
  { label: string; icon: ColorIconName; tone: Tone }
> = {
  assigned: { label: 'To do', icon: 'school', tone: 'violet' },
  overdue: { label: 'Overdue', icon: 'alarm-clock', tone: 'danger' },
  done: { label: 'Done', icon: 'check-mark-button', tone: 'success' },
};

export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `Was due ${formatCalendarDate(dueDate, 'MMM d')}`;
  if (dayCount === 0) return 'Due today';
  if (dayCount === 1) return 'Due tomorrow';
  return `Due ${formatCalendarDate(dueDate, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'MMM d')}`;
}

export function describeLastActivity({
  lastActiveDate,
  inactiveDayCount,
}: Schemas['RosterStudent']): string {
  if (!lastActiveDate) return 'No activity yet';
  if (inactiveDayCount === 0) return 'Active today';
  if (inactiveDayCount === 1) return 'Active yesterday';
  return `Last active ${formatCalendarDate(lastActiveDate, 'MMM d')}`;
}

/** Empty for a student who is not slipping. */
export function listSlippingReasons(student: Schemas['RosterStudent']): string[] {
  return [
    ...(student.isInactive
      ? [`No activity for ${formatCount(student.inactiveDayCount, 'day')}`]
      : []),
    ...(student.hasOverdueHomework ? ['Homework overdue'] : []),
  ];
}

export function isSlipping(student: Schemas['RosterStudent']): boolean {
  return student.isInactive || student.hasOverdueHomework;
}
