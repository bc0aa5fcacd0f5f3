import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Sheet } from './sheet';
import { Text } from './text';
import { showToast, ToastHost } from './toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('calls onDismissed once the closed sheet has unmounted', async () => {
  const onDismissed = jest.fn();
  const createSheet = (visible: boolean) => (
    <Sheet visible={visible} onClose={jest.fn()} onDismissed={onDismissed}>
      <Text>Content</Text>
    </Sheet>
  );
  render(createSheet(true));

  screen.rerender(createSheet(false));

  await waitFor(() => expect(onDismissed).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Content')).toBeNull();
});

it('calls onUndo and hides the toast when Undo is pressed', () => {
  const onUndo = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Flight deleted', onUndo }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Flight deleted')).toBeNull();
});
