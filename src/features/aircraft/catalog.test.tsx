import { AIRCRAFT } from './catalog';
import { searchAircraft } from './search-aircraft';
import { AIRCRAFT_IDS, loadHandbook } from './testing/load-handbooks';

it('lists exactly the aircraft that have content', () => {
  expect(AIRCRAFT.map(({ id }) => id).sort()).toEqual([...AIRCRAFT_IDS].sort());
});

it('lists the aircraft with a rotor as helicopters', () => {
  expect(AIRCRAFT.filter(({ category }) => category === 'helicopter')).toEqual(
    AIRCRAFT.filter(({ id }) => loadHandbook(id).rotor),
  );
});

it.each([
  ['C172', ['cessna-172n', 'cessna-172p', 'cessna-172s']],
  ['pa28 archer', ['piper-pa28-181']],
  ['R-22', ['robinson-r22']],
  ['cirrus', []],
])('finds "%s"', (query, expectedIds) => {
  expect(searchAircraft(AIRCRAFT, query).map(({ id }) => id)).toEqual(expectedIds);
});
