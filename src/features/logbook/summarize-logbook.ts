import type { CalendarDate } from '@/utils/calendar-date';

import type { Currency } from './currency/currency';
import { listCurrencies } from './currency/list-currencies';
import { computeMonthlyHours, getFlightHours, type MonthlyHours, sumFlights } from './flights';
import type { Flight } from './types';
import type { Logbook } from './use-logbook';

export interface LogbookSummaryData {
  totalHours: number;
  months: MonthlyHours[];
  currencies: Currency[];
}

interface CacheEntry extends Pick<Logbook, 'credentials' | 'isStudent'> {
  today: CalendarDate;
  summary: LogbookSummaryData;
}

const summaryCache = new WeakMap<Flight[], CacheEntry>();

/** The result is cached across screens, because each currency rule reads every flight. */
export function summarizeLogbook(logbook: Logbook, today: CalendarDate): LogbookSummaryData {
  const { flights, credentials, isStudent } = logbook;
  const cached = summaryCache.get(flights);
  if (
    cached?.today === today &&
    cached.credentials === credentials &&
    cached.isStudent === isStudent
  )
    return cached.summary;

  const summary = {
    totalHours: sumFlights(flights, getFlightHours),
    months: computeMonthlyHours(flights, today),
    currencies: listCurrencies(logbook, today),
  };
  summaryCache.set(flights, { credentials, isStudent, today, summary });
  return summary;
}
