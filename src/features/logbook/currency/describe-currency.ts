import { type CalendarDate, countDaysBetween, formatCalendarDate } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';

import type { Currency } from './currency';

export function describeValidity({ status, validThrough }: Currency): string {
  if (!validThrough) return 'Not met yet';
  return `${status === 'notCurrent' ? 'Ended' : 'Through'} ${formatCalendarDate(validThrough)}`;
}

/** The shortfall of a lapsed rule, or else its last valid date. */
export function summarizeCurrency(currency: Currency): string {
  return (currency.status === 'notCurrent' && currency.shortfall) || describeValidity(currency);
}

export function describeStatus({ status, validThrough }: Currency, today: CalendarDate): string {
  if (status === 'current') return 'Current';
  if (status === 'notCurrent' || !validThrough) return 'Not current';
  return validThrough === today
    ? 'Last day'
    : formatCount(countDaysBetween(today, validThrough), 'day');
}
