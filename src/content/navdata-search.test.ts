import { createWaypointIndex, searchWaypoints } from './navdata-search';

const woodside = {
  ident: 'OSI',
  kind: 'vor',
  lat: 37.3925,
  lon: -122.2813,
  frequency: 113.9,
  name: 'WOODSIDE',
};
const index = createWaypointIndex([
  { ident: 'OSIRS', kind: 'fix', lat: 30, lon: -90 },
  woodside,
  { ident: 'SUNOL', kind: 'fix', lat: 37.6055, lon: -121.8105 },
]);

it('lists an exact identifier before a longer one', () => {
  expect(searchWaypoints(index, 'osi').map(({ ident }) => ident)).toEqual(['OSI', 'OSIRS']);
});

it('finds a navaid by the start of its name', () => {
  expect(searchWaypoints(index, 'Woods')).toEqual([woodside]);
});

it('does not match coordinates', () => {
  expect(searchWaypoints(index, '37')).toEqual([]);
});
