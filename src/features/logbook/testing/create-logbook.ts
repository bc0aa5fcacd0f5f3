import { listFlights } from '../flights';

export const AIRCRAFT = {
  skyhawk: { id: 'skyhawk', registration: 'N172RU', type: 'C172S', categoryClass: 'ASEL' },
  cub: { id: 'cub', registration: 'N3CUB', type: 'J3', categoryClass: 'ASEL', isTailwheel: true },
  twin: { id: 'twin', registration: 'N42TW', type: 'DA42', categoryClass: 'AMEL' },
  r22: { id: 'r22', registration: 'N22RH', type: 'R22', categoryClass: 'helicopter' },
  r44: { id: 'r44', registration: 'N44RH', type: 'R-44 II', categoryClass: 'helicopter' },
  cabri: { id: 'cabri', registration: 'N2CG', type: 'G2', categoryClass: 'helicopter' },
  simulator: {
    id: 'simulator',
    registration: 'AATD',
    type: 'AATD',
    categoryClass: 'ASEL',
    isSimulator: true,
  },
};

/** Each entry is one hour in the Skyhawk unless it says otherwise. */
export function createLogbook(entries, credentials = {}) {
  const rows = entries.map((entry, index) => ({
    id: `entry-${index}`,
    hours: 1,
    aircraftId: 'skyhawk',
    ...entry,
  }));
  const aircraft = Object.values(AIRCRAFT);
  return {
    flights: listFlights(rows, aircraft),
    aircraft,
    credentials,
    isStudent: credentials.certificateLevel === 'student',
  };
}

/** Two flights a day, back from 2027-01-10, with instrument work on every third. */
export function generateEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) => ({
    date: new Date(Date.UTC(2027, 0, 10) - Math.floor(index / 2) * 86_400_000)
      .toISOString()
      .slice(0, 10),
    aircraftId: ['skyhawk', 'twin', 'cub', 'r22'][index % 4],
    route: `KPAO K${100 + (index % 700)}`,
    hours: 1 + (index % 20) / 10,
    picHours: 1,
    dayTakeoffs: 1,
    dayLandings: 1,
    remarks: `Flight ${index}`,
    ...(index % 3 === 0 && {
      approaches: 1,
      holds: index % 30 === 0,
      tracking: true,
      actualInstrumentHours: 0.5,
    }),
  }));
}
