import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

it('locks a commercial maneuver for a free pilot', async () => {
  await renderApp({ route: 'Maneuver', params: { maneuverId: 'chandelle' } });
  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
});

it('plays a commercial maneuver for a Pro pilot', async () => {
  await renderApp({ route: 'Maneuver', params: { maneuverId: 'chandelle' }, isPro: true });
  expect(await screen.findByLabelText('Animation of Chandelle')).toBeOnTheScreen();
});

it('shows the caption of a chosen phase of a free helicopter maneuver', async () => {
  await renderApp({ route: 'Maneuver', params: { maneuverId: 'quick-stop' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Phase 2, Flare' }));
  expect(await screen.findByText(/Aft cyclic and down collective/)).toBeOnTheScreen();
});

it('shows an error for an unknown maneuver', async () => {
  await renderApp({ route: 'Maneuver', params: { maneuverId: 'loop' } });
  expect(await screen.findByText('This maneuver did not load.')).toBeOnTheScreen();
});
