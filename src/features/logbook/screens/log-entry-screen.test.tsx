import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

const records = {
  logAircraft: { skyhawk: { registration: 'N172RU', type: 'C172S', categoryClass: 'ASEL' } },
  logEntries: {
    last: { date: '2026-03-30', aircraftId: 'skyhawk', route: 'KPAO KHAF', hours: 1, dualHours: 1 },
  },
};

const getPendingEdits = (account) => account.outbox.getPendingItems().map(({ edit }) => edit);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('starts a new entry from the last flight', async () => {
  const { account } = await renderApp({ route: 'LogEntry', records });
  fireEvent.changeText(await screen.findByLabelText('Total time'), '1.4');
  pressButton('Save');
  await waitFor(() => expect(getPendingEdits(account)).toHaveLength(1));
  expect(getPendingEdits(account)[0].fields).toMatchObject({
    aircraftId: 'skyhawk',
    route: 'KHAF',
    hours: 1.4,
    dualHours: 1.4,
  });
});

it('chooses the only aircraft for the first entry', async () => {
  await renderApp({ route: 'LogEntry', records: { logAircraft: records.logAircraft } });

  expect(await screen.findByRole('button', { name: 'N172RU · C172S' })).toBeSelected();
});

it('refuses more night than total time at that field', async () => {
  await renderApp({ route: 'LogEntry', params: { entryId: 'last' }, records });
  fireEvent.press(await screen.findByRole('button', { name: 'Night, IFR and more' }));
  fireEvent.changeText(screen.getByLabelText('Night'), '2');
  pressButton('Save');
  expect(await screen.findByText('More than the total time.')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderApp({ route: 'LogEntry', records });
  fireEvent.changeText(await screen.findByLabelText('Remarks'), 'Steep turns');
  pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
