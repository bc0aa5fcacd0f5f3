import { useManeuver, useManeuverSummaries, useSpinAwareness } from './queries';

/** Loads the data of the Maneuvers and Spin awareness screens. */
export function ManeuversPreloader(): null {
  useManeuverSummaries();
  useSpinAwareness();
  return null;
}

/** Loads the data of one maneuver's screen. */
export function ManeuverPreloader({ maneuverId }: { maneuverId: string }): null {
  useManeuver(maneuverId);
  return null;
}
