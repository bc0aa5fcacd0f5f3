import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/utils/calendar-date';
import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

export type DateOrder = 'monthFirst' | 'dayFirst';

const YEAR_FIRST_DATE = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))(?!\d)/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})(?!\d)/;
const SPREADSHEET_SERIAL = /^\d{5}$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const NAMED_MONTH_PATTERNS = [
  'd MMMM yy',
  'MMMM d yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'yyyy MMMM d',
];

function buildDate(year: number, month: number, day: number): CalendarDate | undefined {
  if (!isExists(year, month - 1, day)) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** A logbook holds no future dates, so a two-digit year is the latest one up to this year. */
function expandYear(yearText: string, today: CalendarDate): number {
  const currentYear = Number(today.slice(0, 4));
  return yearText.length === 4
    ? Number(yearText)
    : currentYear - ((currentYear - Number(yearText)) % 100);
}

function parseNamedMonthDate(cell: string, today: CalendarDate): CalendarDate | undefined {
  const text = cell
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .match(/[a-z]+|\d+/gi)
    ?.slice(0, 3)
    .join(' ');
  // date-fns puts a two-digit year within 50 years of the reference date.
  const referenceDate = new Date(Number(today.slice(0, 4)) - 49, 0, 1);
  const date = NAMED_MONTH_PATTERNS.map((pattern) =>
    parse(text ?? '', pattern, referenceDate),
  ).find(isValid);
  return date && toCalendarDate(date);
}

export function parseDate(
  cell: string,
  order: DateOrder,
  today: CalendarDate,
): CalendarDate | undefined {
  const yearFirst = YEAR_FIRST_DATE.exec(cell);
  if (yearFirst)
    return buildDate(
      Number(yearFirst[1]),
      Number(yearFirst[2] ?? yearFirst[4]),
      Number(yearFirst[3] ?? yearFirst[5]),
    );

  const [, first, second, year] = YEAR_LAST_DATE.exec(cell) ?? [];
  if (year) {
    const [month, day] = order === 'monthFirst' ? [first, second] : [second, first];
    return buildDate(expandYear(year, today), Number(month), Number(day));
  }
  return SPREADSHEET_SERIAL.test(cell)
    ? addCalendarDays(SPREADSHEET_EPOCH, Number(cell))
    : parseNamedMonthDate(cell, today);
}

/** Returns the order that the dates prove, or a date that reads both ways when they prove none. */
export function detectDateOrder(cells: string[]): DateOrder | { ambiguousDate: string } {
  const numericDates = cells.flatMap((cell) => {
    const match = YEAR_LAST_DATE.exec(cell);
    return match ? [{ cell, first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const provesDayFirst = numericDates.some(({ first }) => first > 12);
  const provesMonthFirst = numericDates.some(({ second }) => second > 12);
  if (provesDayFirst !== provesMonthFirst) return provesDayFirst ? 'dayFirst' : 'monthFirst';

  const ambiguous = numericDates.find(
    ({ first, second }) => first !== second && first <= 12 && second <= 12,
  );
  return ambiguous ? { ambiguousDate: ambiguous.cell } : 'monthFirst';
}
