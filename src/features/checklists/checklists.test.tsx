import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

const ENGINE_FAILURE = { aircraftId: 'cessna-172s', procedureId: 'engine-failure-in-flight' };
const WING_FIRE = { aircraftId: 'cessna-172s', procedureId: 'wing-fire' };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('opens the emergencies of the aircraft that the user picks', async () => {
  await renderApp({ route: 'Tabs', params: { screen: 'Checklists' } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Helicopters' }));
  await pressButton(/Robinson R22/);
  expect(await screen.findByText('Power failure above 500 ft AGL')).toBeOnTheScreen();
});

it('names the true source of a checklist', async () => {
  await renderApp({ route: 'Checklist', params: { ...ENGINE_FAILURE, aircraftId: 'cessna-182t' } });
  expect(await screen.findByText('School checklist')).toBeOnTheScreen();
});

it('locks a fire checklist for a free user', async () => {
  await renderApp({ route: 'Checklist', params: WING_FIRE });
  expect(await screen.findByText('Train every emergency')).toBeOnTheScreen();
});

it('opens the same checklist as homework', async () => {
  await renderApp({ route: 'Checklist', params: { ...WING_FIRE, isHomework: true } });
  expect(await screen.findByRole('checkbox', { name: 'Pitot heat, OFF' })).toBeOnTheScreen();
});

it('reads the steps aloud in order', async () => {
  const speech = { speak: jest.fn(async () => undefined), stop: jest.fn() };
  await renderApp({ route: 'Checklist', params: ENGINE_FAILURE, services: { speech } });
  const button = await screen.findByRole('button', { name: 'Read aloud' });
  await act(async () => fireEvent.press(button));
  await waitFor(() => expect(speech.speak).toHaveBeenCalledTimes(7));
  expect(speech.speak).toHaveBeenNthCalledWith(1, 'Airspeed: 68 knots');
});

it('offers a retry when a result cannot be saved', async () => {
  const { account } = await renderApp({
    route: 'Checklist',
    params: { aircraftId: 'robinson-r22', procedureId: 'oil-light', mode: 'recall' },
    isPro: true,
  });
  const addAttempt = jest
    .spyOn(account, 'addAttempt')
    .mockRejectedValueOnce(new Error('disk full'));
  for (const name of [
    /Engine tachometer · CHECK/,
    /Oil pressure gauge · CHECK/,
    /Land · IMMEDIATELY/,
  ]) {
    fireEvent.press(await screen.findByRole('radio', { name }));
  }
  await pressButton('Retry');
  await waitFor(() => expect(addAttempt).toHaveBeenCalledTimes(2));
  expect(addAttempt).toHaveBeenLastCalledWith(
    expect.objectContaining({
      kind: 'checklist',
      subjectId: 'robinson-r22/oil-light',
      scorePercent: 100,
    }),
  );
});

it('marks a control that is set to the wrong position in the cockpit', async () => {
  await renderApp({
    route: 'ChecklistRun',
    params: { ...ENGINE_FAILURE, procedureId: 'engine-failure-on-the-takeoff-roll', mode: 'test' },
  });
  await screen.findByText('What comes first?');
  await pressButton('Throttle, FULL');
  await pressButton('CRUISE');
  expect(screen.getByText('Wrong position')).toBeOnTheScreen();
});
