import { AIRCRAFT, createLogbook } from '../testing/create-logbook';
import { checkFlight } from './check-flight';

const MEDICAL = { medicalExamDate: '2026-06-01' };
const PRIVATE_PILOT = { certificateLevel: 'private', ratedClasses: ['ASEL'], ...MEDICAL };
const STUDENT = {
  certificateLevel: 'student',
  soloEndorsementDate: '2027-01-01',
  soloAircraftType: 'C172S',
  ...MEDICAL,
};
const ENTRIES = [{ date: '2027-01-03', isFlightReview: true, dayTakeoffs: 3, dayLandings: 3 }];

it.each([
  ['a current pilot with passengers by day', PRIVATE_PILOT, { hasPassengers: true }, 'pass'],
  [
    'passengers at night without night landings',
    PRIVATE_PILOT,
    { hasPassengers: true, isNight: true },
    'fail',
  ],
  [
    'passengers on a date after the 90 days',
    PRIVATE_PILOT,
    { hasPassengers: true, date: '2027-04-04' },
    'fail',
  ],
  [
    'passengers in a tailwheel airplane',
    PRIVATE_PILOT,
    { hasPassengers: true, aircraft: AIRCRAFT.cub },
    'fail',
  ],
  ['IFR without the rating', PRIVATE_PILOT, { isIfr: true }, 'fail'],
  ['a class without the rating', PRIVATE_PILOT, { aircraft: AIRCRAFT.twin }, 'fail'],
  ['no medical entered', { ...PRIVATE_PILOT, medicalExamDate: undefined }, {}, 'unknown'],
  ['no ratings entered', MEDICAL, {}, 'unknown'],
  ['a student alone in the endorsed type', STUDENT, {}, 'pass'],
  ['a student in another type', STUDENT, { aircraft: AIRCRAFT.cub }, 'fail'],
  ['a student with passengers', STUDENT, { hasPassengers: true }, 'fail'],
])('judges %s', (_name, credentials, plan, expectedVerdict) => {
  const result = checkFlight(createLogbook(ENTRIES, credentials), {
    date: '2027-01-11',
    aircraft: AIRCRAFT.skyhawk,
    ...plan,
  });
  expect(result.verdict).toBe(expectedVerdict);
});
