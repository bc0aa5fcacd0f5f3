import { LOCAL_ORIGIN } from '@/aviation';
import { fitViewport } from '@/components/local-map/viewport';

import { chooseBadgeSide } from './choose-badge-side';

const MAP_SIZE = { width: 340, height: 300 };

it('moves the wind badge to the right when the station is in the top left corner', () => {
  const viewport = fitViewport([LOCAL_ORIGIN, { eastNm: 10, northNm: -10 }], MAP_SIZE);
  expect(chooseBadgeSide(viewport)).toBe('right');
});

it('keeps the wind badge on the left when the station is in the top right corner', () => {
  const viewport = fitViewport([LOCAL_ORIGIN, { eastNm: -10, northNm: -10 }], MAP_SIZE);
  expect(chooseBadgeSide(viewport)).toBe('left');
});
