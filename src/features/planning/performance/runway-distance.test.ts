import { findPerformance } from '@/content/performance';

import { lookUpRunwayDistance, type RunwayConditions } from './runway-distance';
import { lookUpCruise } from './table-lookup';

// Expected values are from pages 5-12 and 5-16 of the Cessna 172N handbook.
const { takeoff: [takeoffTable] = [], cruise: cruiseTable } = findPerformance('cessna-172n') ?? {};
if (!takeoffTable || !cruiseTable) throw new Error('cessna-172n has no takeoff or cruise table');

const lookUpTakeoff = (conditions: Partial<RunwayConditions>) => {
  const { groundRollFt, obstacleFt } = lookUpRunwayDistance(takeoffTable, {
    pressureAltitudeFt: 2000,
    temperatureC: 20,
    headwindKt: 0,
    isGrass: false,
    ...conditions,
  });
  return [groundRollFt, obstacleFt];
};

it.each([
  ['reads a printed cell', {}, [1000, 1790]],
  [
    'interpolates altitude and temperature',
    { pressureAltitudeFt: 2500, temperatureC: 25 },
    [1090, 1948],
  ],
  ['takes 10% off for 9 kt of headwind', { headwindKt: 9 }, [900, 1611]],
  ['adds 10% for 2 kt of tailwind', { headwindKt: -2 }, [1100, 1969]],
  ['adds 15% of the ground roll for grass', { isGrass: true }, [1150, 1940]],
  [
    'uses the lowest and coldest cell below the table',
    { pressureAltitudeFt: -200, temperatureC: -5 },
    [720, 1300],
  ],
  ['has no figure above the highest row', { pressureAltitudeFt: 8001 }, [undefined, undefined]],
  ['has no figure above the hottest column', { temperatureC: 41 }, [undefined, undefined]],
  ['has no figure beyond 10 kt of tailwind', { headwindKt: -11 }, [undefined, undefined]],
])('%s', (_, conditions, expectedDistancesFt) => {
  expect(lookUpTakeoff(conditions)).toEqual(expectedDistancesFt);
});

it('interpolates cruise between altitudes', () => {
  expect(lookUpCruise(cruiseTable, 5000, 2500)).toMatchObject({
    trueAirspeedKt: 115,
    fuelFlowGph: 7.8,
  });
});

it('has no cruise figure at a power that one of the altitudes lacks', () => {
  expect(lookUpCruise(cruiseTable, 5000, 2600)).toBeUndefined();
});
