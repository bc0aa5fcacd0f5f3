import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPlan, PALO_ALTO, TRACY } from '@/testing/flight-plan-fixtures';
import { renderApp } from '@/testing/render-app';

import type { FlightPlan } from './plan';

function renderFlyTab(plan?: FlightPlan) {
  return renderApp({
    route: 'Tabs',
    params: { screen: 'Fly' },
    records: { flightPlans: plan ? { 'plan-1': plan } : {} },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));
}

it('keeps the nav log offline and says that the minimums need a connection', async () => {
  await renderFlyTab(createPlan());
  expect(
    await screen.findByRole('button', { name: 'Minimums not checked, Needs connection' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^KPAO → SUNOL, TC 059°/ })).toBeOnTheScreen();
});

it('exports a PDF with identifiers escaped', async () => {
  const { services } = await renderFlyTab(
    createPlan({ waypoints: [PALO_ALTO, { ...TRACY, ident: '<i>' }] }),
  );
  await pressButton('Export PDF');
  await waitFor(() =>
    expect(services.exporter.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('<td>KPAO → &#60;i&#62;</td>') }),
    ),
  );
});

it('does not save a plan without a destination', async () => {
  await renderFlyTab();
  await pressButton('Plan a flight');
  await pressButton('Save plan');
  expect(await screen.findByText('Add a departure and a destination.')).toBeOnTheScreen();
});

it('names the identifier of a pasted route that is unknown', async () => {
  await renderFlyTab();
  await pressButton('Plan a flight');
  await pressButton('Paste a route');
  fireEvent.changeText(await screen.findByLabelText('Route text'), 'KPAO V334 KTCY');
  await waitFor(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Use this route' }));
    expect(screen.getByText(/^V334 was not found/)).toBeOnTheScreen();
  });
});

it('asks for the pilot’s own figures when the aircraft has no cruise table', async () => {
  await renderFlyTab(createPlan());
  await pressButton('Edit plan');
  await pressButton(/^Cessna 172S/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Robinson R22/ }));
  await pressButton('Save plan');
  expect(await screen.findAllByText('Enter your handbook’s figure')).toHaveLength(2);
});
