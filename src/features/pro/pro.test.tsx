import { act, screen } from '@testing-library/react-native';

import { createAttempt } from '@/testing/fixtures';
import { renderApp } from '@/testing/render-app';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

const REMAINING_MS = 10_000;

function createLessonDaysAgo(dayCount: number) {
  return createAttempt({ localDate: addCalendarDays(toCalendarDate(new Date()), -dayCount) });
}

afterEach(() => jest.useRealTimers());

it('expires a cached plan on time while offline', async () => {
  jest.useFakeTimers();
  const expiresAt = new Date(Date.now() + REMAINING_MS).toISOString();
  await renderApp({
    route: 'Subscription',
    records: { entitlement: { me: { tier: 'pro', trial: false, expiresAt } } },
  });
  await screen.findByText('Pro monthly');

  await act(async () => jest.advanceTimersByTime(REMAINING_MS));

  expect(screen.getByRole('button', { name: 'Renew Pro' })).toBeOnTheScreen();
});

it('says that the paywall needs a connection while offline', async () => {
  await renderApp({ route: 'Paywall', params: { feature: 'mockOral' } });

  expect(await screen.findByText('Connect to see plans and prices.')).toBeOnTheScreen();
});

it('offers a saver at launch after one missed day', async () => {
  await renderApp({ attempts: [createLessonDaysAgo(3), createLessonDaysAgo(2)] });

  expect(await screen.findByText('Save your 2-day streak?')).toBeOnTheScreen();
});
