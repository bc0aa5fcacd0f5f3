import { fireEvent, render, screen } from '@testing-library/react-native';

import { FigureCard } from './figure-card';

it('opens the figure in the full-screen viewer', () => {
  render(<FigureCard figure={{ type: 'altimeter', altitudeFt: 4500, settingInHg: 29.92 }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Enlarge figure' }));

  expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

it('explains that an official figure is missing from the build', () => {
  render(<FigureCard figure={{ type: 'official', doc: 'unknown', kind: 'figure', number: '2' }} />);

  expect(screen.getByText(/figure 2 is not included/)).toBeOnTheScreen();
});
