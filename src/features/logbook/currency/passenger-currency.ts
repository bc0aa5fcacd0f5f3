import { type CalendarDate, addCalendarDays } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';

import { CLASS_LABELS, getRobinsonModel, normalizeDesignator } from '../aircraft-classes';
import { countLandings, countTakeoffs } from '../entry-fields';
import { listFlownAircraft } from '../flights';
import type { Flight, LogAircraft } from '../types';
import {
  type Currency,
  citePart61,
  getEarliestDate,
  getStatus,
  listCountedFlights,
  tallyEvents,
} from './currency';

// 14 CFR 61.57(a) and (b).
const REQUIRED_COUNT = 3;
const PERIOD_DAYS = 90;
const WARNING_DAYS = 14;

interface PassengerRule {
  title: string;
  landingNoun: string;
  condition: string;
  getTakeoffs(flight: Flight): number | undefined;
  getLandings(flight: Flight): number | undefined;
}

const RULES = {
  day: {
    title: 'Day passengers',
    landingNoun: 'landing',
    condition: 'by day or night',
    getTakeoffs: countTakeoffs,
    getLandings: countLandings,
  },
  night: {
    title: 'Night passengers',
    landingNoun: 'full stop',
    condition: 'between 1 hour after sunset and 1 hour before sunrise',
    getTakeoffs: (flight) => flight.nightTakeoffs,
    getLandings: (flight) => flight.nightFullStopLandings,
  },
  tailwheel: {
    title: 'Tailwheel passengers',
    landingNoun: 'full stop',
    condition: 'in a tailwheel airplane',
    getTakeoffs: (flight) => (flight.aircraft?.isTailwheel ? countTakeoffs(flight) : 0),
    getLandings: (flight) =>
      flight.aircraft?.isTailwheel
        ? (flight.dayFullStopLandings ?? 0) + (flight.nightFullStopLandings ?? 0)
        : 0,
  },
} satisfies Record<string, PassengerRule>;

/** The model whose own experience is required: under SFAR 73 2(d), or for a type rating. */
function getRequiredModel(aircraft: LogAircraft): string | undefined {
  if (aircraft.requiresTypeRating)
    return normalizeDesignator(aircraft.type || aircraft.registration);
  return getRobinsonModel(aircraft);
}

/** Aircraft with the same scope share their passenger currency. */
export function getPassengerScope(aircraft: LogAircraft): string | undefined {
  if (!aircraft.categoryClass || aircraft.isSimulator) return undefined;
  return getRequiredModel(aircraft) ?? CLASS_LABELS[aircraft.categoryClass];
}

function listQualifyingFlights(flights: readonly Flight[], target: LogAircraft): Flight[] {
  const requiredModel = getRequiredModel(target);
  const qualifyingAircraft = new Set(
    listFlownAircraft(flights).filter(
      (aircraft) =>
        !aircraft.isSimulator &&
        aircraft.categoryClass === target.categoryClass &&
        (!requiredModel || getRequiredModel(aircraft) === requiredModel),
    ),
  );
  return flights.filter(({ aircraft }) => aircraft && qualifyingAircraft.has(aircraft));
}

export function computePassengerCurrency(
  kind: keyof typeof RULES,
  flights: readonly Flight[],
  aircraft: LogAircraft,
  date: CalendarDate,
): Currency {
  const rule: PassengerRule = RULES[kind];
  const qualifyingFlights = listQualifyingFlights(flights, aircraft);
  const takeoffs = tallyEvents(qualifyingFlights, REQUIRED_COUNT, rule.getTakeoffs);
  const landings = tallyEvents(qualifyingFlights, REQUIRED_COUNT, rule.getLandings);
  const oldestDate = getEarliestDate([takeoffs.date, landings.date]);
  const validThrough = oldestDate && addCalendarDays(oldestDate, PERIOD_DAYS);

  const periodStart = addCalendarDays(date, -PERIOD_DAYS);
  const missingEvents = [
    { count: takeoffs.countMissing(periodStart), noun: 'takeoff' },
    { count: landings.countMissing(periodStart), noun: rule.landingNoun },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun))
    .join(' and ');

  return {
    kind,
    title: rule.title,
    scope: getPassengerScope(aircraft),
    status: getStatus(validThrough, date, WARNING_DAYS),
    validThrough,
    shortfall: missingEvents ? `Needs ${missingEvents}` : undefined,
    remedy: `Make ${missingEvents || `3 takeoffs and 3 ${rule.landingNoun}s`} ${rule.condition}, as the sole manipulator of the controls. Each counts for 90 days.`,
    rule: citePart61('61.57'),
    countedFlights: listCountedFlights([takeoffs, landings]),
  };
}
