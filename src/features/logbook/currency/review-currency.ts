import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, toCalendarDate } from '@/utils/calendar-date';

import { type RobinsonModel, getRobinsonModel } from '../aircraft-classes';
import { getFlightHours, sumFlights } from '../flights';
import type { Flight } from '../types';
import {
  type Currency,
  citePart61,
  getEarliestDate,
  getEndOfCalendarMonths,
  getStatus,
} from './currency';

// 14 CFR 61.56(c).
const REVIEW_MONTHS = 24;
const REVIEW_WARNING_MONTHS = 23;

// SFAR 73 2(b)(1) and (2).
const SFAR_ENDORSEMENT_MONTHS = 12;
const SFAR_HELICOPTER_HOURS = 200;
const SFAR_MODEL_HOURS = 50;
const SFAR_R22_CREDIT_HOURS = 25;

/** A practical test replaces a review under 61.56(d). An IPC does not. */
const isReview = (flight: Flight): boolean => Boolean(flight.isFlightReview || flight.isCheckride);

export function computeReviewCurrency(flights: readonly Flight[], date: CalendarDate): Currency {
  const review = flights.find(isReview);
  const currency: Currency = {
    kind: 'review',
    title: 'Flight review',
    status: 'notCurrent',
    remedy:
      'Take a flight review, with at least 1 hour of ground and 1 hour of flight training, or pass a checkride.',
    rule: citePart61('61.56'),
    countedFlights: review ? [review] : [],
  };
  if (!review) return { ...currency, shortfall: 'None logged' };

  const validThrough = getEndOfCalendarMonths(review.date, REVIEW_MONTHS);
  if (date > validThrough) return { ...currency, validThrough };
  const warningDate = toCalendarDate(addMonths(parseISO(review.date), REVIEW_WARNING_MONTHS));
  if (date < warningDate) return { ...currency, validThrough, status: 'current' };
  return {
    ...currency,
    validThrough,
    status: 'dueSoon',
    shortfall: 'Due soon: book it within 30 days',
  };
}

export function listModelFlights(flights: readonly Flight[], model: RobinsonModel): Flight[] {
  return flights.filter(
    (flight) => !flight.aircraft?.isSimulator && getRobinsonModel(flight.aircraft) === model,
  );
}

function hasSfarExperience(flights: readonly Flight[], model: RobinsonModel): boolean {
  const sumModelHours = (summedModel: RobinsonModel): number =>
    sumFlights(listModelFlights(flights, summedModel), getFlightHours);
  const helicopterHours = sumFlights(
    flights.filter((flight) => flight.aircraft?.categoryClass === 'helicopter'),
    getFlightHours,
  );
  const creditHours = model === 'R44' ? Math.min(sumModelHours('R22'), SFAR_R22_CREDIT_HOURS) : 0;
  return (
    helicopterHours >= SFAR_HELICOPTER_HOURS &&
    sumModelHours(model) + creditHours >= SFAR_MODEL_HOURS
  );
}

/** `allFlights` includes totals brought forward, which count as experience but not as a review. */
export function computeSfarCurrency(
  allFlights: readonly Flight[],
  model: RobinsonModel,
  date: CalendarDate,
): Currency {
  const modelFlights = listModelFlights(allFlights, model).filter(
    (flight) => !flight.isBroughtForward,
  );
  const review = modelFlights.find(isReview);
  const endorsement = modelFlights.find((flight) => flight.isSfar73Endorsement);
  const isExperienced = hasSfarExperience(allFlights, model);

  const reviewEnd = review && getEndOfCalendarMonths(review.date, REVIEW_MONTHS);
  const endorsementEnd =
    endorsement && getEndOfCalendarMonths(endorsement.date, SFAR_ENDORSEMENT_MONTHS);
  const validThrough = isExperienced ? reviewEnd : getEarliestDate([reviewEnd, endorsementEnd]);
  const status = getStatus(validThrough, date);
  return {
    kind: 'sfar73',
    title: 'SFAR 73',
    scope: model,
    status,
    validThrough,
    shortfall:
      status === 'notCurrent'
        ? `Needs ${isExperienced ? 'a' : 'an endorsed'} review in the ${model}`
        : undefined,
    remedy: isExperienced
      ? `Take a flight review in the ${model} every 24 calendar months.`
      : `Below 200 helicopter hours or 50 in the model, take a flight review in the ${model} with an SFAR 73 endorsement every 12 calendar months, and mark both on the entry.`,
    rule: citePart61('SFAR 73'),
    countedFlights: [...new Set([review, endorsement])].filter((flight) => flight !== undefined),
  };
}
