import { findAirport } from '@/content/airport-search';
import { readCompiledData } from '@/testing/cifp-data';

import { computeHomeDistanceSm, formatMiles, listAirports } from './airport-list';

const index = readCompiledData('airports/index');
const home = findAirport(index, 'KPAO');
const listIdents = (query) =>
  listAirports({ index, home, query }).map(({ airport }) => airport.ident);

it('lists matches nearest to home first', () => {
  expect(listIdents('intl').slice(0, 3)).toEqual(['KSJC', 'KSFO', 'KSMF']);
});

it('finds an airport by its city', () => {
  expect(listIdents('watsonville')).toContain('KWVI');
});

it('puts an exact identifier first, however far away it is', () => {
  expect(listIdents('SAN')[0]).toBe('KSAN');
});

it.each(['PKMJ', 'PTKK', 'PTPN', 'PTRO', 'PTSA', 'PTYA'])(
  'lists the Pacific airport %s',
  (ident) => {
    expect(listIdents(ident)[0]).toBe(ident);
  },
);

it('measures one degree of latitude as 69 statute miles', () => {
  expect(computeHomeDistanceSm({ lat: 37, lon: -122 }, { lat: 38, lon: -122 })).toBeCloseTo(
    69.05,
    1,
  );
});

it('rounds an airport just outside 25 miles up', () => {
  expect(formatMiles(25.1)).toBe('26 mi');
});
