import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/testing/create-test-services';
import { renderApp } from '@/testing/render-app';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function enableDailyReminder() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));
  await screen.findByText('7:00 PM');
}

it('schedules the daily reminder when it is turned on', async () => {
  const { services } = await renderApp({ route: 'Settings' });

  await enableDailyReminder();

  await waitFor(() =>
    expect(services.notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: { type: 'daily', hour: 19, minute: 0 } }),
    ),
  );
});

it('says that notifications are off when the permission is denied', async () => {
  const notifications = {
    ...createTestServices().notifications,
    getPermission: async () => 'denied',
  };

  await renderApp({ route: 'Settings', services: { notifications } });

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it('warns of unsynced work before signing out', async () => {
  await renderApp({ route: 'Settings' });
  await enableDailyReminder();

  await pressButton('Sign out');

  expect(await screen.findByText('1 change has not synced')).toBeOnTheScreen();
});

it('cancels the reminders at sign-out', async () => {
  const { services } = await renderApp({ route: 'Settings' });
  await pressButton('Sign out');
  await waitFor(() => expect(services.notifications.cancelAll).toHaveBeenCalled());
  services.notifications.cancelAll.mockClear();

  await pressButton('Yes, sign out');

  await waitFor(() => expect(services.notifications.cancelAll).toHaveBeenCalled());
});

it('queues a rejected edit again on Retry', async () => {
  const { account } = await renderApp({ route: 'SyncStatus' });
  const edit = {
    editId: 'edit',
    collection: 'logEntries',
    id: 'entry',
    fields: {},
    baseSequence: 0,
  };
  const item = { id: 'edit', type: 'edit', edit };
  await act(() => account.outbox.complete(new Set(['batch']), [{ item, message: 'Too long' }]));
  await screen.findByText('Logbook: an edit');

  await pressButton('Retry');

  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
});
