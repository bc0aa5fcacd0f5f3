import { getFlightCategory, getFuelReserveMin, isCruisingAltitude } from './flight-rules';

it.each([
  [499, 10, 'LIFR'],
  [500, 10, 'IFR'],
  [1000, 10, 'MVFR'],
  [3000, 10, 'MVFR'],
  [3100, 10, 'VFR'],
  [Infinity, 0.75, 'LIFR'],
  [Infinity, 1, 'IFR'],
  [Infinity, 3, 'MVFR'],
  [Infinity, 5, 'MVFR'],
  [Infinity, 6, 'VFR'],
])('rates a ceiling of %d ft with %d SM as %s (AIM 7-1-7)', (ceilingFt, visibilitySm, expected) => {
  expect(getFlightCategory({ ceilingFt, visibilitySm })).toBe(expected);
});

it.each([
  ['airplane', 'VFR', false, 30],
  ['airplane', 'VFR', true, 45],
  ['airplane', 'IFR', false, 45],
  ['helicopter', 'VFR', false, 20],
  ['helicopter', 'VFR', true, 20],
  ['helicopter', 'IFR', true, 30],
] as const)('reserves fuel for %s %s, night %s', (category, rules, isNight, expectedMin) => {
  expect(getFuelReserveMin({ category, rules, isNight })).toBe(expectedMin);
});

it.each([
  ['VFR', 5500, 179, true],
  ['VFR', 5500, 180, false],
  ['VFR', 4500, 359, true],
  ['VFR', 4500, 360, false],
  ['VFR', 5000, 90, false],
  ['IFR', 5000, 90, true],
  ['IFR', 6000, 270, true],
] as const)('checks %s at %d ft on course %d', (rules, altitudeFt, magneticCourseDeg, expected) => {
  expect(isCruisingAltitude({ rules, altitudeFt, magneticCourseDeg })).toBe(expected);
});
