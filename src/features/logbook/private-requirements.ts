import type { CalendarDate } from '@/utils/calendar-date';

import type { InstrumentCategory } from './aircraft-classes';
import { getEndOfCalendarMonths } from './currency/currency';
import { getInstrumentHours } from './entry-fields';
import { getFlightHours, sumFlights } from './flights';
import type { Flight } from './types';

export interface Requirement {
  title: string;
  logged: number;
  required: number;
  unit: 'hours' | 'landings';
}

/** The parts of 61.109 that depend on distances or a tower, which entries do not record. */
export const UNTRACKED_REQUIREMENTS: Record<InstrumentCategory, string[]> = {
  airplane: [
    'A night cross-country with an instructor, over 100 NM in total',
    'A solo cross-country of 150 NM, with full stops at three points and a leg over 50 NM',
    'Three solo full-stop landings at a towered airport',
    'That 3 hours of the recent training prepare for the checkride',
  ],
  helicopter: [
    'A night cross-country with an instructor, over 50 NM in total',
    'A solo cross-country of 100 NM, with landings at three points and a leg over 25 NM',
    'Three solo full-stop landings at a towered airport',
    'That 3 hours of the recent training prepare for the checkride',
  ],
};

/** Progress toward 14 CFR 61.109(a) for a single-engine airplane, or (c) for a helicopter. */
export function listPrivateRequirements(
  flights: readonly Flight[],
  category: InstrumentCategory,
  today: CalendarDate,
): Requirement[] {
  const isAirplane = category === 'airplane';
  const classes = isAirplane ? ['ASEL', 'ASES'] : ['helicopter'];
  const classFlights = flights.filter(
    ({ aircraft }) => !aircraft?.isSimulator && classes.includes(aircraft?.categoryClass ?? ''),
  );
  const lastExcludedDate = getEndOfCalendarMonths(today, -3);

  function sumHours(
    title: string,
    required: number,
    getHours: (flight: Flight) => number | undefined,
  ): Requirement {
    return { title, required, unit: 'hours', logged: sumFlights(classFlights, getHours) };
  }
  const getOverlap = (first = 0, second = 0): number => Math.min(first, second);

  return [
    {
      title: 'Total time',
      required: 40,
      unit: 'hours',
      logged: sumFlights(flights, getFlightHours),
    },
    sumHours('Flight training', 20, (flight) => flight.dualHours),
    sumHours('Cross-country training', 3, (flight) =>
      getOverlap(flight.dualHours, flight.crossCountryHours),
    ),
    sumHours('Night training', 3, (flight) => getOverlap(flight.dualHours, flight.nightHours)),
    {
      title: 'Night full stops in training',
      required: 10,
      unit: 'landings',
      logged: sumFlights(classFlights, (flight) =>
        flight.dualHours ? flight.nightFullStopLandings : 0,
      ),
    },
    ...(isAirplane
      ? [
          sumHours('Instrument training', 3, (flight) =>
            getOverlap(flight.dualHours, getInstrumentHours(flight)),
          ),
        ]
      : []),
    sumHours('Training in the last 2 calendar months', 3, (flight) =>
      flight.date > lastExcludedDate && !flight.isBroughtForward ? flight.dualHours : 0,
    ),
    sumHours('Solo', 10, (flight) => flight.soloHours),
    sumHours('Solo cross-country', isAirplane ? 5 : 3, (flight) =>
      getOverlap(flight.soloHours, flight.crossCountryHours),
    ),
  ];
}
