import { type CalendarDate, addCalendarDays } from '@/utils/calendar-date';

import type { Credentials } from '../types';
import {
  type Currency,
  citePart61,
  getEarliestDate,
  getEndOfCalendarMonths,
  getStatus,
} from './currency';

const SOLO_ENDORSEMENT_DAYS = 90;

type DatedRule = Pick<Currency, 'kind' | 'title' | 'remedy' | 'rule'>;

function createCurrency(
  rule: DatedRule,
  validThrough: CalendarDate | undefined,
  date: CalendarDate,
): Currency {
  return { ...rule, validThrough, status: getStatus(validThrough, date), countedFlights: [] };
}

function createMedicalCurrency(
  title: string,
  examDate: CalendarDate,
  monthCount: number,
  date: CalendarDate,
): Currency {
  const remedy = `See an aviation medical examiner. For these privileges your certificate lasts ${monthCount} calendar months.`;
  return createCurrency(
    { kind: 'medical', title, remedy, rule: citePart61('61.23') },
    getEndOfCalendarMonths(examDate, monthCount),
    date,
  );
}

/** The medical certificate and BasicMed, either of which allows student and private flying. */
export function listPrivateMedicals(credentials: Credentials, date: CalendarDate): Currency[] {
  const { medicalExamDate, wasUnder40AtExam, basicMedCourseDate, basicMedExamDate } = credentials;
  const medicals: Currency[] = [];
  if (medicalExamDate)
    medicals.push(
      createMedicalCurrency('Medical', medicalExamDate, wasUnder40AtExam ? 60 : 24, date),
    );
  if (basicMedCourseDate || basicMedExamDate) {
    const validThrough = getEarliestDate([
      basicMedCourseDate && getEndOfCalendarMonths(basicMedCourseDate, 24),
      basicMedExamDate && getEndOfCalendarMonths(basicMedExamDate, 48),
    ]);
    const remedy =
      'Take the course every 24 calendar months and the examination every 48. The aircraft and flight limits of 61.113(i) apply.';
    medicals.push(
      createCurrency(
        { kind: 'medical', title: 'BasicMed', remedy, rule: citePart61('61.23') },
        validThrough,
        date,
      ),
    );
  }
  return medicals;
}

/** The shorter durations of 61.23(d), for a pilot whose certificate and medical class allow them. */
function listProfessionalMedicals(credentials: Credentials, date: CalendarDate): Currency[] {
  const { certificateLevel, medicalClass, medicalExamDate, wasUnder40AtExam } = credentials;
  if (!medicalExamDate) return [];
  const medicals: Currency[] = [];
  if (
    (certificateLevel === 'commercial' || certificateLevel === 'atp') &&
    (medicalClass === 'first' || medicalClass === 'second')
  ) {
    medicals.push(createMedicalCurrency('Medical, commercial', medicalExamDate, 12, date));
  }
  if (certificateLevel === 'atp' && medicalClass === 'first') {
    medicals.push(
      createMedicalCurrency(
        'Medical, airline transport',
        medicalExamDate,
        wasUnder40AtExam ? 12 : 6,
        date,
      ),
    );
  }
  return medicals;
}

export function computeSoloCurrency(
  { soloEndorsementDate, soloAircraftType }: Credentials,
  date: CalendarDate,
): Currency {
  const remedy = `Ask your instructor for a new endorsement in the ${soloAircraftType ?? 'make and model'}. Each lasts 90 days.`;
  const validThrough =
    soloEndorsementDate && addCalendarDays(soloEndorsementDate, SOLO_ENDORSEMENT_DAYS);
  return createCurrency(
    { kind: 'solo', title: 'Solo endorsement', remedy, rule: citePart61('61.87') },
    validThrough,
    date,
  );
}

/** One item for each date that the pilot has entered. */
export function listCredentialCurrencies(credentials: Credentials, date: CalendarDate): Currency[] {
  const { soloEndorsementDate, knowledgeTestDate, isAtpMultiengineTest, remotePilotDate } =
    credentials;
  const currencies = [
    ...listPrivateMedicals(credentials, date),
    ...listProfessionalMedicals(credentials, date),
  ];
  if (soloEndorsementDate) currencies.push(computeSoloCurrency(credentials, date));
  if (knowledgeTestDate) {
    const remedy =
      'Pass the checkride while the result is valid, or take the knowledge test again.';
    const validThrough = getEndOfCalendarMonths(knowledgeTestDate, isAtpMultiengineTest ? 60 : 24);
    currencies.push(
      createCurrency(
        { kind: 'knowledgeTest', title: 'Knowledge test', remedy, rule: citePart61('61.39') },
        validThrough,
        date,
      ),
    );
  }
  if (remotePilotDate) {
    const remedy = 'Complete the recurrent training every 24 calendar months.';
    const rule = { doc: '14 CFR 107', locator: '107.65' };
    currencies.push(
      createCurrency(
        { kind: 'remotePilot', title: 'Part 107', remedy, rule },
        getEndOfCalendarMonths(remotePilotDate, 24),
        date,
      ),
    );
  }
  return currencies;
}
