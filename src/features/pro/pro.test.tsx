import { act, screen } from '@testing-library/react-native';

import { createAttempt } from '@/testing/fixtures';
import { renderApp } from '@/testing/render-app';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { setPendingAction } from './pending-action';

function createLessonDaysAgo(dayCount: number) {
  return createAttempt({ localDate: addCalendarDays(toCalendarDate(new Date()), -dayCount) });
}

it('says that the paywall needs a connection while offline', async () => {
  await renderApp({ route: 'Paywall', params: { feature: 'mockOral' } });

  expect(await screen.findByText('Connect to see plans and prices.')).toBeOnTheScreen();
});

it('runs the tapped action once Pro arrives', async () => {
  const action = jest.fn();
  setPendingAction(action);
  const { account } = await renderApp({ route: 'Paywall', params: { feature: 'mockOral' } });
  await screen.findByText('Rehearse your oral exam');
  const fields = { tier: 'lifetime', trial: false };

  await act(() =>
    account.records.putConfirmed([
      { collection: 'entitlement', id: 'me', fields, deleted: false, sequence: 2 },
    ]),
  );

  expect(action).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Rehearse your oral exam')).toBeNull();
});

it('offers a saver at launch after one missed day', async () => {
  await renderApp({ attempts: [createLessonDaysAgo(3), createLessonDaysAgo(2)] });

  expect(await screen.findByText('Save your 2-day streak?')).toBeOnTheScreen();
});
