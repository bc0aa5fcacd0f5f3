import { readFileSync } from 'node:fs';

import { getAirportShardName } from './airport-schema';
import { findAirport, findNearestAirports, searchAirports } from './airport-search';

const readAsset = (name: string) =>
  JSON.parse(readFileSync(`generated/app/data/${name}.data`, 'utf8'));
const index = readAsset('airports/index');
const searchIdents = (query: string) => searchAirports(index, query).map(({ ident }) => ident);

it.each(['KPAO', 'pao', ' kpao '])('finds Palo Alto by the identifier "%s"', (ident) => {
  expect(findAirport(index, ident)).toMatchObject({
    ident: 'KPAO',
    name: 'Palo Alto',
    state: 'CA',
  });
});

it('finds no airport for an unknown identifier', () => {
  expect(findAirport(index, 'ZZZZ')).toBeUndefined();
});

it('puts an exact identifier first', () => {
  expect(searchIdents('san')[0]).toBe('KSAN');
});

it('matches word prefixes in any order', () => {
  expect(searchIdents('alto pal')).toContain('KPAO');
});

it('ignores apostrophes and accents', () => {
  expect(searchIdents('ohare')[0]).toBe('KORD');
  expect(searchIdents('San José')).toContain('KSJC');
});

it.each(['', '  ', '#|'])('returns nothing for the query "%s"', (query) => {
  expect(searchIdents(query)).toEqual([]);
});

it('lists the nearest public airport first', () => {
  expect(findNearestAirports(index, { lat: 37.46, lon: -122.11 })[0].ident).toBe('KPAO');
});

it('finds no airport near a position outside the United States', () => {
  expect(findNearestAirports(index, { lat: 48.85, lon: 2.35 })).toEqual([]);
});

it("keeps an airport's runways in its shard", () => {
  expect(readAsset(getAirportShardName('KPAO')).KPAO.runways[0].id).toBe('13/31');
});

it('ranks a whole word above a longer word that starts with it', () => {
  expect(searchAirports(index, 'palo')[0].name).toBe('Palo Alto');
});
