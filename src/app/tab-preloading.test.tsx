import { act, screen } from '@testing-library/react-native';

import { runIdleCallbacks } from '@/testing/idle-callbacks';
import { renderApp } from '@/testing/render-app';

import { navigationRef } from './navigation-ref';

const TAB_COUNT = 5;

afterEach(() => jest.useRealTimers());

const queryMoreRow = () =>
  screen.queryByText('Decision scenarios', { includeHiddenElements: true });

it('mounts only the first tab at launch', async () => {
  await renderApp();
  expect(queryMoreRow()).toBeNull();
});

it('mounts the other tabs in idle periods, without leaving the Path', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['requestIdleCallback', 'cancelIdleCallback'],
  });
  await renderApp();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  for (let tabIndex = 0; tabIndex < TAB_COUNT; tabIndex += 1) await runIdleCallbacks();

  expect(queryMoreRow()).not.toBeNull();
  expect(navigationRef.getCurrentRoute().name).toBe('Path');
});
