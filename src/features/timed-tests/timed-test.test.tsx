import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation-ref';
import { renderApp } from '@/testing/render-app';

async function goBackFromRunningTest() {
  await renderApp({ route: 'TestBriefing', params: { kind: 'checkride' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Start test', disabled: false }));
  await screen.findByRole('button', { name: 'Flag for review' });
  await act(async () => navigationRef.goBack());
}

it('warns that the clock keeps running on a system back action', async () => {
  await goBackFromRunningTest();
  expect(screen.getByRole('heading', { name: 'Leave the test?' })).toBeOnTheScreen();
});

it('leaves the test after the warning is confirmed', async () => {
  await goBackFromRunningTest();
  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  expect(navigationRef.getCurrentRoute()?.name).not.toBe('TimedTest');
});
