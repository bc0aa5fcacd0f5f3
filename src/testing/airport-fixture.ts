import { createPracticeApproaches } from '@/features/approaches/practice-approach';

/** A towered airport with crossing runways, where true and magnetic north agree. */
export function createAirportData() {
  const data = {
    airport: {
      ident: 'KTST',
      name: 'Test Field',
      city: 'Testville',
      lat: 40,
      lon: -100,
      elevationFt: 1000,
      hasTower: true,
    },
    details: {
      runways: [
        { id: '09L/27R', lengthFt: 6000, ends: [{ id: '09L' }, { id: '27R' }] },
        { id: '18/36', lengthFt: 4000, ends: [{ id: '18' }, { id: '36' }] },
        { id: 'H1', ends: [{ id: 'H1' }] },
      ],
      frequencies: [
        { use: 'LCL/P', frequencyMhz: 118.7 },
        { use: 'GND/P', frequencyMhz: 121.9 },
        { use: 'APCH/P DEP/P', frequencyMhz: 124.35 },
        { use: 'TESTVILLE RCAG', frequencyMhz: 132 },
      ],
    },
    variationDeg: 0,
  };
  return { ...data, approaches: createPracticeApproaches(data) };
}
