import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

const PRACTICE_PARAMS = { airport: '0Q3', approach: 'PRACTICE-25' };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('locks a deep link to an airport beyond 25 miles', async () => {
  await renderApp({ route: 'ApproachPlayer', params: PRACTICE_PARAMS });
  expect(await screen.findByText(/^0Q3 is \d+ mi from home/)).toBeOnTheScreen();
});

it('labels a practice approach as unpublished', async () => {
  await renderApp({ route: 'ApproachPlayer', params: PRACTICE_PARAMS, isPro: true });
  expect(await screen.findByText('Unpublished')).toBeOnTheScreen();
});

it('reads the selected step aloud while listening', async () => {
  const { services } = await renderApp({
    route: 'ApproachPlayer',
    params: PRACTICE_PARAMS,
    isPro: true,
  });
  await pressButton('Listen');
  await pressButton('Next step');
  expect(services.speech.speak).toHaveBeenLastCalledWith(expect.stringContaining('Start at WP1'));
});

it('falls back to typing when the microphone is denied', async () => {
  await renderApp({ route: 'Readbacks', params: { airport: 'KPAO' } });
  await pressButton('Start a mixed round');
  await pressButton('Record');
  expect(await screen.findByText(/microphone is off/)).toBeOnTheScreen();
});

it('returns to the kinds of call when a readback round is closed', async () => {
  await renderApp({ route: 'Readbacks', params: { airport: 'KPAO' } });
  await pressButton('Start a mixed round');

  await pressButton('Close');

  expect(await screen.findByText('Practice one kind')).toBeOnTheScreen();
});

it('locks the hold trainer for a free user', async () => {
  await renderApp({ route: 'HoldTrainer' });
  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
});

it('saves a finished round as a trainer attempt', async () => {
  const { account } = await renderApp({ route: 'HoldTrainer', isPro: true });
  const addAttempt = jest.spyOn(account, 'addAttempt');
  for (let problemIndex = 0; problemIndex < 5; problemIndex += 1) {
    await pressButton('Direct');
    await pressButton(/Continue|See your score/);
  }
  await screen.findByRole('button', { name: 'Practice again' });
  expect(addAttempt).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'trainer', details: { title: 'Holds' } }),
  );
});

it('gives a helicopter student the call sign of a helicopter', async () => {
  await renderApp({
    route: 'Readbacks',
    params: { airport: 'KPAO' },
    profile: { category: 'helicopter' },
  });
  await pressButton('Start a mixed round');
  expect(await screen.findByText(/^Robinson 472SP, /)).toBeOnTheScreen();
});
