import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

it('shares the result of a finished game', async () => {
  const { services } = await renderApp({ route: 'RegulationsGame' });
  const shareMessage = jest.spyOn(services.exporter, 'shareMessage');
  fireEvent.press(await screen.findByRole('button', { name: 'Play' }));
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    const [firstChoice] = await screen.findAllByRole('radio');
    fireEvent.press(firstChoice);
    fireEvent.press(await screen.findByRole('button', { name: /Next round|See result/ }));
  }

  fireEvent.press(await screen.findByRole('button', { name: 'Share result' }));
  expect(shareMessage).toHaveBeenCalledWith(expect.stringMatching(/\d\/5\n1-day streak$/));
});
