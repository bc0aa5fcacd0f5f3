import { type CalendarDate, addCalendarDays, formatCalendarDate } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';

import { type InstrumentCategory, getInstrumentCategory } from '../aircraft-classes';
import { getInstrumentHours } from '../entry-fields';
import type { Flight } from '../types';
import {
  type Currency,
  type EventTally,
  citePart61,
  getEarliestDate,
  getEndOfCalendarMonths,
  getStatus,
  listCountedFlights,
  tallyEvents,
} from './currency';

// 14 CFR 61.57(c) and (d).
const REQUIRED_APPROACH_COUNT = 6;
const PERIOD_MONTHS = 6;
const GRACE_MONTHS = 6;

/** The flights of one category that log a task under instrument conditions, or an IPC. */
export function listInstrumentFlights(
  flights: readonly Flight[],
  category: InstrumentCategory,
): Flight[] {
  return flights.filter((flight) => {
    const hasTask = Boolean(flight.approaches || flight.holds || flight.tracking);
    const hasInstrumentConditions = getInstrumentHours(flight) > 0 || flight.aircraft?.isSimulator;
    return (
      (flight.isIpc || (hasTask && hasInstrumentConditions)) &&
      getInstrumentCategory(flight.aircraft) === category
    );
  });
}

type TaskTallies = [approaches: EventTally, hold: EventTally, tracking: EventTally];

function tallyTasks(flights: readonly Flight[]): TaskTallies {
  return [
    tallyEvents(flights, REQUIRED_APPROACH_COUNT, (flight) => flight.approaches),
    tallyEvents(flights, 1, (flight) => Number(flight.holds ?? false)),
    tallyEvents(flights, 1, (flight) => Number(flight.tracking ?? false)),
  ];
}

/** Replays the history, because tasks flown after the grace period restore nothing. */
function findLatestPeriod(flights: Flight[]): {
  validThrough?: CalendarDate;
  countedFlights: Flight[];
} {
  const periodEnds = new Map<string, CalendarDate>();
  // Date arithmetic dominates a long replay, so each month's result is computed once.
  function getPeriodEnd(date: CalendarDate): CalendarDate {
    const month = date.slice(0, 7);
    const periodEnd = periodEnds.get(month) ?? getEndOfCalendarMonths(date, PERIOD_MONTHS);
    periodEnds.set(month, periodEnd);
    return periodEnd;
  }

  // Oldest first: the flight of each of the last six approaches, and of the last hold and tracking.
  const approachFlights: Flight[] = [];
  let holdFlight: Flight | undefined;
  let trackingFlight: Flight | undefined;
  let validThrough: CalendarDate | undefined;
  let periodFlights: (Flight | undefined)[] = [];
  for (const flight of [...flights].reverse()) {
    for (let count = 0; count < (flight.approaches ?? 0); count += 1) approachFlights.push(flight);
    approachFlights.splice(0, approachFlights.length - REQUIRED_APPROACH_COUNT);
    if (flight.holds) holdFlight = flight;
    if (flight.tracking) trackingFlight = flight;

    // The grace period is as long as the currency period.
    const needsIpc = validThrough !== undefined && flight.date > getPeriodEnd(validThrough);
    if (needsIpc && !flight.isIpc) continue;

    const taskDates = [
      approachFlights.at(-REQUIRED_APPROACH_COUNT)?.date,
      holdFlight?.date,
      trackingFlight?.date,
    ];
    const startDate = flight.isIpc ? flight.date : getEarliestDate(taskDates);
    const periodEnd = startDate && getPeriodEnd(startDate);
    if (periodEnd && periodEnd >= flight.date && periodEnd >= (validThrough ?? '')) {
      validThrough = periodEnd;
      periodFlights = flight.isIpc ? [flight] : [...approachFlights, holdFlight, trackingFlight];
    }
  }
  return {
    validThrough,
    countedFlights: flights.filter((flight) => periodFlights.includes(flight)),
  };
}

function describeMissingTasks(
  [approaches, hold, tracking]: TaskTallies,
  date: CalendarDate,
): string {
  const periodStart = addCalendarDays(getEndOfCalendarMonths(date, -PERIOD_MONTHS - 1), 1);
  const missingApproachCount = approaches.countMissing(periodStart);
  return [
    missingApproachCount > 0 && formatCount(missingApproachCount, 'approach', 'approaches'),
    hold.countMissing(periodStart) > 0 && 'a hold',
    tracking.countMissing(periodStart) > 0 && 'tracking',
  ]
    .filter(Boolean)
    .join(', ');
}

export function computeInstrumentCurrency(
  flights: readonly Flight[],
  category: InstrumentCategory,
  date: CalendarDate,
): Currency {
  const instrumentFlights = listInstrumentFlights(flights, category);
  const tallies = tallyTasks(instrumentFlights);
  const { validThrough, countedFlights } = findLatestPeriod(instrumentFlights);
  const graceEnd = validThrough && getEndOfCalendarMonths(validThrough, GRACE_MONTHS);
  const currency: Currency = {
    kind: 'instrument',
    title: category === 'airplane' ? 'Instrument, airplane' : 'Instrument, helicopter',
    status: getStatus(validThrough, date),
    validThrough,
    remedy:
      'Within 6 calendar months, fly 6 approaches, a hold, and intercepting and tracking, or pass an IPC. Tasks count on an entry with instrument time or in a simulator.',
    rule: citePart61('61.57'),
    countedFlights: validThrough ? countedFlights : listCountedFlights(tallies),
  };

  if (currency.status !== 'notCurrent') return currency;
  if (graceEnd && date > graceEnd) {
    return {
      ...currency,
      shortfall: 'Needs an IPC',
      remedy: `The grace period ended ${formatCalendarDate(graceEnd)}. Only an instrument proficiency check restores it.`,
    };
  }
  const deadline = graceEnd
    ? ` After ${formatCalendarDate(graceEnd)}, only an IPC restores it.`
    : '';
  return {
    ...currency,
    shortfall: `Needs ${describeMissingTasks(tallies, date)}`,
    remedy: currency.remedy + deadline,
  };
}
