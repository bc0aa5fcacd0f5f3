import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '@/testing/create-test-services';
import { renderApp } from '@/testing/render-app';

import { App } from './app';
import { ErrorBoundary } from './error-boundary';

it('opens on sign-in without a session', async () => {
  render(<App services={createTestServices()} />);
  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

it('offers Google only where it is configured', async () => {
  render(<App services={createTestServices({ googleSignIn: { requestIdToken: jest.fn() } })} />);
  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

it('offers Retry when the code request gets no response', async () => {
  render(<App services={createTestServices()} />);
  fireEvent.changeText(await screen.findByLabelText('Email'), 'amelia@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it.each(['Practice', 'Checklists', 'Fly', 'More'])('opens the %s tab offline', async (tabName) => {
  await renderApp({ route: 'Tabs', params: { screen: tabName } });
  expect(await screen.findByRole('heading', { name: tabName })).toBeOnTheScreen();
});

it('offers a way back after a crash', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let hasFault = true;
  function FaultyScreen() {
    if (hasFault) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onError={jest.fn()}>
      <FaultyScreen />
    </ErrorBoundary>,
  );
  hasFault = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Runup' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
