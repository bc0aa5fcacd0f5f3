import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { Dialog } from './dialog';
import { Sheet } from './sheet';
import { Text } from './text';
import { showToast, ToastHost } from './toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function TestSheet({ title = 'Streak', visible = true, children = null }) {
  return (
    <Sheet visible={visible} title={title} onClose={jest.fn()}>
      {children}
    </Sheet>
  );
}

describe('two sibling sheets', () => {
  const createSheets = (isFirstVisible: boolean) => (
    <>
      <TestSheet visible={isFirstVisible} />
      <TestSheet title="Saver" />
    </>
  );

  it('presents only the first', () => {
    render(createSheets(true));

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Streak']);
  });

  it('presents the second after the first has closed', async () => {
    render(createSheets(true));

    screen.rerender(createSheets(false));

    expect(await screen.findByText('Saver')).toBeOnTheScreen();
  });
});

it('presents a dialog over the sheet that contains it', () => {
  render(
    <TestSheet>
      <Dialog
        visible
        title="Discard?"
        confirmLabel="Discard"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
    </TestSheet>,
  );

  expect(screen.getByText('Discard?')).toBeOnTheScreen();
});

describe('a sheet whose screen is covered', () => {
  function coverSheet() {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef<{ Paywall: undefined }>();
    render(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Path">{() => <TestSheet />}</Stack.Screen>
          <Stack.Screen name="Paywall">{() => <Text>Plans</Text>}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigation.navigate('Paywall'));
    return navigation;
  }

  it('is not presented', () => {
    coverSheet();

    expect(screen.queryByText('Streak', { includeHiddenElements: true })).toBeNull();
  });

  it('is presented again after going back', () => {
    const navigation = coverSheet();

    act(() => navigation.goBack());

    expect(screen.getByText('Streak')).toBeOnTheScreen();
  });
});

it('dismisses the keyboard when a sheet is presented', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  render(<TestSheet />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('shows a toast inside the open modal', () => {
  render(
    <>
      <TestSheet />
      <ToastHost />
    </>,
  );

  act(() => showToast({ message: 'Could not save' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Could not save')).toBeOnTheScreen();
});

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
