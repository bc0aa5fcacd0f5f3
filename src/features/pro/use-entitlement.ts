import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { defineCollection, useRecord } from '@/sync';

export type Entitlement = Schemas['Entitlement'];

/** A longer delay overflows `setTimeout` and fires at once. */
const MAXIMUM_TIMEOUT_MS = 2 ** 31 - 1;
const FREE_ENTITLEMENT: Entitlement = { tier: 'free', trial: false };

const entitlements = defineCollection<Entitlement>('entitlement');

/** Calls `onChange` at `deadlineMs` and on each return to the app. Returns the stop function. */
function subscribeToDeadline(deadlineMs: number, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDeadline(): void {
    clearTimeout(timer);
    onChange();
    const remainingMs = deadlineMs - Date.now();
    if (remainingMs > 0)
      timer = setTimeout(checkDeadline, Math.min(remainingMs, MAXIMUM_TIMEOUT_MS));
  }
  checkDeadline();
  // Timers stand still while the app is suspended.
  const subscription = AppState.addEventListener('change', checkDeadline);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function useHasPassed(instant: string | undefined): boolean {
  const subscribe = useCallback(
    (onChange: () => void) =>
      instant ? subscribeToDeadline(Date.parse(instant), onChange) : () => undefined,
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
