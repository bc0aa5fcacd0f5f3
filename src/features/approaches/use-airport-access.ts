import { FREE_AIRPORT_RADIUS_SM, useProAccess } from '@/features/pro';

interface AirportAccess {
  isLocked: boolean;
  /** Runs `action` at once for an open airport, otherwise after a purchase on the paywall. */
  requireAccess(action?: () => void): void;
}

/** `distanceSm` is from the home airport, and undefined when there is none. */
export function useAirportAccess(distanceSm: number | undefined): AirportAccess {
  const { isUnlocked, requirePro } = useProAccess('everyAirport');
  const isFree = distanceSm !== undefined && distanceSm <= FREE_AIRPORT_RADIUS_SM;
  return {
    isLocked: !isUnlocked && !isFree,
    requireAccess: (action) => (isFree ? action?.() : requirePro(action)),
  };
}
