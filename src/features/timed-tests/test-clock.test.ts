import { readTestClock } from './test-clock';

const START_MS = Date.parse('2027-01-11T12:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

it('keeps running after the device clock is set back', () => {
  readTestClock('set-back');
  jest.setSystemTime(START_MS - HOUR_MS);
  jest.advanceTimersByTime(5000);
  expect(readTestClock('set-back')).toBe(START_MS + 5000);
});

it('loses no time when the device clock is set back and then restored', () => {
  readTestClock('restored');
  jest.setSystemTime(START_MS - HOUR_MS);
  readTestClock('restored');
  jest.setSystemTime(START_MS);
  expect(readTestClock('restored')).toBe(START_MS);
});

it('counts the time that the device slept', () => {
  readTestClock('slept');
  jest.setSystemTime(START_MS + HOUR_MS);
  expect(readTestClock('slept')).toBe(START_MS + HOUR_MS);
});

it('continues from a checkpoint that is ahead of the device clock', () => {
  readTestClock('relaunched', START_MS + HOUR_MS);
  jest.advanceTimersByTime(5000);
  expect(readTestClock('relaunched')).toBe(START_MS + HOUR_MS + 5000);
});
