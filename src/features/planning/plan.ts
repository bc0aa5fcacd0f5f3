import type { Schemas } from '@/api/schemas';

export type FlightPlan = Schemas['FlightPlan'];
export type SavedPlan = FlightPlan & { id: string };
export type Waypoint = Schemas['Waypoint'];
export type TypedWind = Schemas['TypedWind'];
export type PersonalMinimums = Schemas['PersonalMinimums'];

export function getRouteEnds({ waypoints }: Pick<FlightPlan, 'waypoints'>): {
  departure: Waypoint;
  destination: Waypoint;
} {
  const [departure] = waypoints;
  const destination = waypoints.at(-1);
  if (!departure || !destination) throw new Error('getRouteEnds: waypoints is empty');
  return { departure, destination };
}

export function formatRoute(waypoints: readonly Waypoint[]): string {
  return waypoints.map(({ ident }) => ident).join(' → ');
}
