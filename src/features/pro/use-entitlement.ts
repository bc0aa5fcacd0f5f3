import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { defineCollection, useRecord } from '@/sync';

export type Entitlement = Schemas['Entitlement'];

/** A longer delay overflows `setTimeout` and fires at once. */
const MAXIMUM_TIMEOUT_MS = 2 ** 31 - 1;
const FREE_ENTITLEMENT: Entitlement = { tier: 'free', trial: false };

const entitlements = defineCollection<Entitlement>('entitlement');

function useHasPassed(instant: string | undefined): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!instant) return () => undefined;
      const delayMs = Math.min(Date.parse(instant) - Date.now() + 1, MAXIMUM_TIMEOUT_MS);
      const timer = setTimeout(onChange, delayMs);
      // Timers stand still while the app is suspended.
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [instant],
  );
  return useSyncExternalStore(subscribe, () => !!instant && Date.parse(instant) <= Date.now());
}

/** The synced entitlement. It is stored on the device, and expires on time without a connection. */
export function useEntitlement(): {
  entitlement: Entitlement;
  isPro: boolean;
  hasExpired: boolean;
} {
  const entitlement = useRecord(entitlements, 'me') ?? FREE_ENTITLEMENT;
  const hasExpired = useHasPassed(entitlement.expiresAt) && entitlement.tier === 'pro';
  return { entitlement, isPro: entitlement.tier !== 'free' && !hasExpired, hasExpired };
}
