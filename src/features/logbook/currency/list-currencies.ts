import type { CalendarDate } from '@/utils/calendar-date';
import { groupBy } from '@/utils/group-by';

import { type InstrumentCategory, getRobinsonModel } from '../aircraft-classes';
import { listFlownAircraft } from '../flights';
import type { Flight, LogAircraft } from '../types';
import type { Logbook } from '../use-logbook';
import { listCredentialCurrencies } from './credential-currency';
import type { Currency } from './currency';
import { computeInstrumentCurrency, listInstrumentFlights } from './instrument-currency';
import { computePassengerCurrency, getPassengerScope } from './passenger-currency';
import { computeReviewCurrency, computeSfarCurrency } from './review-currency';

/** Totals brought forward have no real date, so they never make a pilot current. */
export function listDatedFlights(flights: readonly Flight[], date: CalendarDate): Flight[] {
  return flights.filter((flight) => flight.date <= date && !flight.isBroughtForward);
}

function listScopeCurrencies(
  logbook: Logbook,
  flights: Flight[],
  fleet: LogAircraft[],
  date: CalendarDate,
): Currency[] {
  const [aircraft] = fleet;
  if (!aircraft) return [];
  const currencies = [
    computePassengerCurrency('day', flights, aircraft, date),
    computePassengerCurrency('night', flights, aircraft, date),
  ];
  if (fleet.some(({ isTailwheel }) => isTailwheel))
    currencies.push(computePassengerCurrency('tailwheel', flights, aircraft, date));
  const model = getRobinsonModel(aircraft);
  if (model) currencies.push(computeSfarCurrency(logbook.flights, model, date));
  return currencies;
}

function listInstrumentCategories(
  { credentials }: Logbook,
  flights: Flight[],
): InstrumentCategory[] {
  const categories: InstrumentCategory[] = ['airplane', 'helicopter'];
  return (
    credentials.instrumentCategories ??
    categories.filter((category) => listInstrumentFlights(flights, category).length > 0)
  );
}

/** Lists the rules that apply to this pilot, with the most recently flown class first. */
export function listCurrencies(logbook: Logbook, date: CalendarDate): Currency[] {
  const { credentials, isStudent } = logbook;
  const credentialCurrencies = listCredentialCurrencies(credentials, date);
  // A student carries no passengers (61.89) and needs no review (61.56(g)).
  if (isStudent) return credentialCurrencies;

  const flights = listDatedFlights(logbook.flights, date);
  const ratedAircraft = listFlownAircraft(flights).filter(
    (aircraft) =>
      aircraft.categoryClass !== undefined &&
      !aircraft.isSimulator &&
      (credentials.ratedClasses?.includes(aircraft.categoryClass) ?? true),
  );
  const fliesCrewedAircraft = flights.length > 0 || credentials.certificateLevel !== undefined;
  return [
    ...[...groupBy(ratedAircraft, getPassengerScope).values()].flatMap((fleet) =>
      listScopeCurrencies(logbook, flights, fleet, date),
    ),
    ...(fliesCrewedAircraft ? [computeReviewCurrency(flights, date)] : []),
    ...listInstrumentCategories(logbook, flights).map((category) =>
      computeInstrumentCurrency(flights, category, date),
    ),
    ...credentialCurrencies,
  ];
}
