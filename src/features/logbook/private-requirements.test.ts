import { listPrivateRequirements } from './private-requirements';
import { createLogbook } from './testing/create-logbook';

function getLoggedHours(title, entries, category = 'airplane') {
  const requirements = listPrivateRequirements(
    createLogbook(entries).flights,
    category,
    '2027-01-11',
  );
  return requirements.find((requirement) => requirement.title === title)?.logged;
}

it('counts cross-country time as solo only when the flight was solo', () => {
  const entries = [
    { date: '2026-12-01', hours: 2, soloHours: 2, crossCountryHours: 2 },
    { date: '2026-12-02', hours: 3, dualHours: 3, crossCountryHours: 3 },
  ];
  expect(getLoggedHours('Solo cross-country', entries)).toBe(2);
});

it('counts recent training from the first day of the second month back', () => {
  const entries = [
    { date: '2026-11-01', dualHours: 1 },
    { date: '2026-10-31', dualHours: 1 },
  ];
  expect(getLoggedHours('Training in the last 2 calendar months', entries)).toBe(1);
});

it('does not count airplane training toward the helicopter certificate', () => {
  expect(
    getLoggedHours('Flight training', [{ date: '2026-12-01', dualHours: 1 }], 'helicopter'),
  ).toBe(0);
});

it('asks a helicopter student for no instrument training', () => {
  expect(getLoggedHours('Instrument training', [], 'helicopter')).toBeUndefined();
});
