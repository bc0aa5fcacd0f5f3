import { act, screen } from '@testing-library/react-native';

import { createAttempt } from '@/testing/fixtures';
import { renderApp } from '@/testing/render-app';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

const HOUR_MS = 3_600_000;

function createLessonDaysAgo(dayCount: number) {
  return createAttempt({ localDate: addCalendarDays(toCalendarDate(new Date()), -dayCount) });
}

afterEach(() => jest.useRealTimers());

it('expires a cached plan on time while offline', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  await renderApp({
    route: 'Subscription',
    records: { entitlement: { me: { tier: 'pro', trial: false, expiresAt } } },
  });
  await screen.findByText('Pro monthly');

  await act(async () => jest.advanceTimersByTime(HOUR_MS + 1000));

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
