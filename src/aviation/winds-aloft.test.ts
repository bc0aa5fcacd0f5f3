import { formatHeading } from './angles';
import { interpolateWindAloft } from './winds-aloft';

const position = { lat: 38, lon: -121 };
const createPoint = (lon: number, windDirectionDeg: number, windSpeedKt: number) => ({
  lat: 38,
  lon,
  windDirectionDeg,
  windSpeedKt,
});
const levels = [
  { altitudeFt: 3000, points: [createPoint(-121, 270, 10)] },
  { altitudeFt: 6000, points: [createPoint(-121, 270, 20)] },
];

it('interpolates between altitudes', () => {
  expect(interpolateWindAloft(levels, position, 4500)?.windSpeedKt).toBeCloseTo(15);
});

it('averages 350 and 010 to north', () => {
  const points = [createPoint(-122, 350, 20), createPoint(-120, 10, 20)];
  const wind = interpolateWindAloft([{ altitudeFt: 3000, points }], position, 3000);
  expect(formatHeading(wind?.windDirectionDeg ?? NaN)).toBe('360');
});

it('uses the lowest level below it', () => {
  expect(interpolateWindAloft(levels, position, 1500)?.windSpeedKt).toBeCloseTo(10);
});

it('has no wind above the highest level', () => {
  expect(interpolateWindAloft(levels, position, 6500)).toBeUndefined();
});

it('has no wind outside the grid', () => {
  expect(interpolateWindAloft(levels, { lat: 21, lon: -158 }, 3000)).toBeUndefined();
});
