import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function startOral() {
  const app = await renderApp({ route: 'MockOral', isPro: true });
  await pressButton('Start the oral');
  await screen.findByLabelText('Your answer');
  return app;
}

describe('the mock oral', () => {
  it('is locked for a free user', async () => {
    await renderApp({ route: 'MockOral' });
    expect(await screen.findByText('Rehearse your oral exam')).toBeOnTheScreen();
  });

  it('speaks the question on screen', async () => {
    const { services } = await startOral();
    expect(screen.getByText(services.speech.speak.mock.lastCall[0])).toBeOnTheScreen();
  });

  it('asks for text when the microphone is denied', async () => {
    await startOral();
    await pressButton('Record');
    expect(await screen.findByText(/type your answer/)).toBeOnTheScreen();
  });
});
