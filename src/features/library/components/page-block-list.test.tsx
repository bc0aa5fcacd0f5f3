import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { PageBlockList } from './page-block-list';

const BLOCKS = Array.from({ length: 200 }, (_, index) => ({
  type: 'paragraph',
  indentLevel: 0,
  text: index === 150 ? 'Night means the time after twilight.' : `Definition ${index}.`,
}));

function renderLongSection() {
  render(
    <PageBlockList
      blocks={BLOCKS}
      keyTerms={['twilight']}
      fontSize={16}
      header={<View />}
      footer={<View />}
    />,
    { wrapper: NavigationContainer },
  );
}

it('opens a long section at its key term, without the text far above it', () => {
  renderLongSection();
  expect(screen.getByText(/^Night means/)).toBeOnTheScreen();
  expect(screen.queryByText('Definition 0.')).toBeNull();
});

it('shows the start of a long section on request', () => {
  renderLongSection();
  fireEvent.press(screen.getByRole('button', { name: 'Read from the start' }));
  expect(screen.getByText('Definition 0.')).toBeOnTheScreen();
});
