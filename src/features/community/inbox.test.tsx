import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation-ref';
import { renderApp } from '@/testing/render-app';

import { raiseInboxAlerts } from './raise-inbox-alerts';

const notifications = {
  friend: {
    kind: 'friendAdded',
    actorId: 'lee',
    actorName: 'Lee',
    createdAt: '2020-01-01T10:00:00Z',
  },
  link: {
    kind: 'instructorLinked',
    actorId: 'dana',
    actorName: 'Dana',
    createdAt: '2020-01-01T11:00:00.5Z',
  },
};

/** Returns the titles of the alerts after the app's own pass and one background sync. */
async function listAlertTitles(records: object = {}) {
  const { account, services } = await renderApp({ records: { notifications, ...records } });
  await raiseInboxAlerts(account, services.notifications);
  const schedule = jest.mocked(services.notifications.schedule);
  await waitFor(() => expect(schedule).toHaveBeenCalled());
  return schedule.mock.calls.map(([{ title }]) => title);
}

it('alerts once for each new notification', async () => {
  expect(await listAlertTitles()).toEqual([
    'Dana added you as a student',
    'Lee added you as a friend',
  ]);
});

it('raises no friend alert when that reminder is off', async () => {
  expect(await listAlertTitles({ reminderPreferences: { me: { friends: false } } })).toEqual([
    'Dana added you as a student',
  ]);
});

it('raises no alert for a notification that was read on another device', async () => {
  expect(
    await listAlertTitles({ inboxState: { me: { readThrough: notifications.friend.createdAt } } }),
  ).toEqual(['Dana added you as a student']);
});

it('clears the unread count when the inbox is opened', async () => {
  await renderApp({ route: 'Tabs', params: { screen: 'More' }, records: { notifications } });

  fireEvent.press(await screen.findByRole('button', { name: 'Inbox, 2 unread' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
});

it('opens the card of the pilot who added the user', async () => {
  await renderApp({ route: 'Inbox', records: { notifications } });

  fireEvent.press(await screen.findByRole('button', { name: /^Lee added you/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PilotCard',
    params: { userId: 'lee' },
  });
});
