import type { CalendarDate } from '@/utils/calendar-date';

import {
  CLASS_LABELS,
  getInstrumentCategory,
  getRobinsonModel,
  normalizeDesignator,
} from '../aircraft-classes';
import { formatHours, sumFlights } from '../flights';
import type { LogAircraft } from '../types';
import type { Logbook } from '../use-logbook';
import { computeSoloCurrency, listPrivateMedicals } from './credential-currency';
import type { Currency } from './currency';
import { summarizeCurrency } from './describe-currency';
import { computeInstrumentCurrency } from './instrument-currency';
import { listDatedFlights } from './list-currencies';
import { computePassengerCurrency } from './passenger-currency';
import { computeReviewCurrency, computeSfarCurrency, listModelFlights } from './review-currency';

/** SFAR 73 2(b)(3) and (4). */
const SFAR_SOLO_TRAINING_HOURS = 20;

export interface PlannedFlight {
  date: CalendarDate;
  aircraft: LogAircraft;
  isNight: boolean;
  hasPassengers: boolean;
  isIfr: boolean;
}

/** `unknown` means that the logbook lacks what the check needs. It never counts as a pass. */
export type Verdict = 'pass' | 'fail' | 'unknown';

export interface FlightCheck {
  title: string;
  verdict: Verdict;
  detail: string;
}

function checkCurrency(currency: Currency): FlightCheck {
  return {
    title: currency.title,
    verdict: currency.status === 'notCurrent' ? 'fail' : 'pass',
    detail: summarizeCurrency(currency),
  };
}

function checkMedical({ credentials }: Logbook, date: CalendarDate): FlightCheck {
  const checks = listPrivateMedicals(credentials, date).map(checkCurrency);
  const missingMedical: FlightCheck = {
    title: 'Medical',
    verdict: 'unknown',
    detail: 'Enter your medical or BasicMed dates',
  };
  return checks.find(({ verdict }) => verdict === 'pass') ?? checks[0] ?? missingMedical;
}

function listSoloChecks(logbook: Logbook, plan: PlannedFlight): FlightCheck[] {
  const { credentials, flights, isStudent } = logbook;
  const { aircraft, date } = plan;
  const isEndorsedType =
    aircraft.type !== '' &&
    normalizeDesignator(credentials.soloAircraftType ?? '') === normalizeDesignator(aircraft.type);
  const checks: FlightCheck[] = [
    isEndorsedType
      ? checkCurrency(computeSoloCurrency(credentials, date))
      : {
          title: 'Solo endorsement',
          verdict: 'fail',
          detail: `No rating or solo endorsement entered for the ${aircraft.type || aircraft.registration}`,
        },
  ];

  if (!isStudent)
    checks.push(checkCurrency(computeReviewCurrency(listDatedFlights(flights, date), date)));
  if (plan.hasPassengers)
    checks.push({
      title: 'Passengers',
      verdict: 'fail',
      detail: 'Not allowed without a rating for this class',
    });
  if (plan.isIfr)
    checks.push({
      title: 'IFR',
      verdict: 'fail',
      detail: 'Not allowed without a rating for this class',
    });
  if (plan.isNight)
    checks.push({
      title: 'Night solo',
      verdict: 'unknown',
      detail: 'Ask your instructor about a night endorsement',
    });

  const model = getRobinsonModel(aircraft);
  if (model) {
    const trainingHours = sumFlights(
      listModelFlights(flights, model),
      (flight) => flight.dualHours,
    );
    checks.push(
      trainingHours < SFAR_SOLO_TRAINING_HOURS
        ? {
            title: 'SFAR 73',
            verdict: 'fail',
            detail: `${formatHours(trainingHours)} of 20 hours of training in the ${model}`,
          }
        : {
            title: 'SFAR 73',
            verdict: 'unknown',
            detail: 'Check that your SFAR 73 solo endorsement is under 90 days old',
          },
    );
  }
  return checks;
}

function listRatedChecks(logbook: Logbook, plan: PlannedFlight): FlightCheck[] {
  const { aircraft, date } = plan;
  const flights = listDatedFlights(logbook.flights, date);
  const currencies = [computeReviewCurrency(flights, date)];

  const model = getRobinsonModel(aircraft);
  if (model)
    currencies.push(
      computeSfarCurrency(
        logbook.flights.filter((flight) => flight.date <= date),
        model,
        date,
      ),
    );
  if (plan.hasPassengers) {
    currencies.push(
      computePassengerCurrency(aircraft.isTailwheel ? 'tailwheel' : 'day', flights, aircraft, date),
    );
    if (plan.isNight) currencies.push(computePassengerCurrency('night', flights, aircraft, date));
  }

  const checks = currencies.map(checkCurrency);
  if (aircraft.requiresTypeRating)
    checks.push({
      title: 'Type rating',
      verdict: 'unknown',
      detail: 'Runup does not track type ratings or their proficiency checks',
    });
  if (plan.isIfr) {
    const category = getInstrumentCategory(aircraft);
    checks.push(
      category && logbook.credentials.instrumentCategories?.includes(category)
        ? checkCurrency(computeInstrumentCurrency(flights, category, date))
        : { title: 'Instrument rating', verdict: 'fail', detail: 'None entered for this category' },
    );
  }
  return checks;
}

function listPrivilegeChecks(logbook: Logbook, plan: PlannedFlight): FlightCheck[] {
  const { categoryClass, registration } = plan.aircraft;
  const { ratedClasses } = logbook.credentials;
  if (!categoryClass)
    return [
      {
        title: 'Aircraft',
        verdict: 'unknown',
        detail: `Set the category and class of ${registration}`,
      },
    ];
  if (logbook.isStudent || (ratedClasses && !ratedClasses.includes(categoryClass)))
    return listSoloChecks(logbook, plan);

  const ratingCheck: FlightCheck = ratedClasses
    ? { title: 'Rating', verdict: 'pass', detail: CLASS_LABELS[categoryClass] }
    : { title: 'Rating', verdict: 'unknown', detail: 'Enter the ratings that you hold' };
  return [ratingCheck, ...listRatedChecks(logbook, plan)];
}

/** Whether the pilot may act as pilot in command with student or private privileges, and why. */
export function checkFlight(
  logbook: Logbook,
  plan: PlannedFlight,
): { verdict: Verdict; checks: FlightCheck[] } {
  const checks = [...listPrivilegeChecks(logbook, plan), checkMedical(logbook, plan.date)];
  const verdicts = checks.map((check) => check.verdict);
  const verdict =
    (['fail', 'unknown'] as const).find((candidate) => verdicts.includes(candidate)) ?? 'pass';
  return { verdict, checks };
}
