import { listFlights } from '../flights';
import { createLogbook } from '../testing/create-logbook';
import { planImport } from './plan-import';

const ENTRY = {
  date: '2026-03-14',
  hours: 1,
  route: 'KPAO',
  aircraft: { registration: 'N172RU', type: '' },
};

function applyPlan({ newEntries, newAircraft }) {
  const [entries, aircraft] = [newEntries, newAircraft].map((rows) =>
    rows.map(({ id, fields }) => ({ ...fields, id })),
  );
  return { flights: listFlights(entries, aircraft), aircraft };
}

it('keeps two identical flights of one file', () => {
  expect(planImport([ENTRY, ENTRY], [], []).newEntries).toHaveLength(2);
});

it('adds nothing on a second import', () => {
  const { flights, aircraft } = applyPlan(planImport([ENTRY, ENTRY], [], []));
  expect(planImport([ENTRY, ENTRY], flights, aircraft)).toEqual({
    newEntries: [],
    newAircraft: [],
    duplicateCount: 2,
  });
});

it('recognises an imported entry that was edited since', () => {
  const { flights, aircraft } = applyPlan(planImport([ENTRY], [], []));
  expect(planImport([ENTRY], [{ ...flights[0], hours: 2 }], aircraft).newEntries).toEqual([]);
});

it('recognises a flight that was logged by hand', () => {
  const { flights, aircraft } = createLogbook([{ date: '2026-03-14', route: 'KPAO' }]);
  expect(planImport([ENTRY, ENTRY], flights, aircraft).newEntries).toHaveLength(1);
});
