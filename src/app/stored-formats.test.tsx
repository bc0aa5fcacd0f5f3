import { fireEvent, render, screen } from '@testing-library/react-native';

import { SESSION_KEY } from '@/api/session';
import { createTestServices } from '@/testing/create-test-services';
import { createInMemorySecretStore, createInMemoryStorage } from '@/testing/in-memory-storage';

import { App } from './app';
import { getRuntime } from './runtime';
// Written by release 1. Never edit it: later releases must open it as it is.
import storedValues from './testing/release-1-storage.json';

const SESSION = { token: 'token', userId: 'fixture-user' };

function createReleaseOneServices() {
  return createTestServices({
    storage: createInMemoryStorage(new Map(Object.entries(storedValues))),
    secretStore: createInMemorySecretStore(new Map([[SESSION_KEY, JSON.stringify(SESSION)]])),
  });
}

it('shows the XP of the synced and the unsynced lesson', async () => {
  render(<App services={createReleaseOneServices()} />);
  expect(await screen.findByRole('button', { name: '100 XP' })).toBeOnTheScreen();
});

it('shows the hours of the synced and the unsynced log entry', async () => {
  render(<App services={createReleaseOneServices()} />);
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Logbook/ }));
  expect(await screen.findByText('2.7')).toBeOnTheScreen();
});

it('keeps the pending and the rejected writes', async () => {
  const { outbox } = await getRuntime(createReleaseOneServices()).getAccount(SESSION.userId);
  expect([outbox.getPendingItems().length, outbox.store.getState().rejectedItems.length]).toEqual([
    2, 1,
  ]);
});
