import type { Schemas } from '@/api/schemas';

type FlightPlan = Schemas['FlightPlan'];
type Waypoint = Schemas['Waypoint'];

export const PALO_ALTO: Waypoint = {
  ident: 'KPAO',
  name: 'Palo Alto',
  kind: 'airport',
  lat: 37.46112,
  lon: -122.11505,
  elevationFt: 7,
};
const SUNOL: Waypoint = {
  ident: 'SUNOL',
  name: 'Fix',
  kind: 'fix',
  lat: 37.60547,
  lon: -121.81032,
};
export const TRACY: Waypoint = {
  ident: 'KTCY',
  name: 'Tracy Muni',
  kind: 'airport',
  lat: 37.68897,
  lon: -121.44161,
  elevationFt: 193,
};

export function createPlan(overrides: Partial<FlightPlan> = {}): FlightPlan {
  return {
    rules: 'VFR',
    aircraftId: 'cessna-172s',
    altitudeFt: 3500,
    waypoints: [PALO_ALTO, SUNOL, TRACY],
    updatedAt: '2026-10-12T17:00:00Z',
    ...overrides,
  };
}
