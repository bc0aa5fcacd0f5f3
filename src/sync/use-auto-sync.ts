import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { useServices } from '@/services/services-context';

import { connectLiveEvents } from './connect-live-events';
import { getRetryDelayMs } from './get-retry-delay';
import type { Account } from './open-account';

const subscribeToFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Syncs now, after each local write, and again after each failure. Returns the stop function. */
function startSyncing({ sync, outbox }: Account): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const unsubscribeFromOutbox = outbox.store.subscribe((state, previousState) => {
    if (state.batches.length > previousState.batches.length) void sync.run();
  });
  const unsubscribeFromSync = sync.store.subscribe(({ isSyncing, error }) => {
    clearTimeout(retryTimer);
    if (isSyncing) return;
    failureCount = error ? failureCount + 1 : 0;
    if (error) retryTimer = setTimeout(() => void sync.run(), getRetryDelayMs(failureCount - 1));
  });
  void sync.run();

  return () => {
    unsubscribeFromOutbox();
    unsubscribeFromSync();
    clearTimeout(retryTimer);
  };
}

/** Keeps `account` in sync while the app is online and in the foreground. */
export function useAutoSync(account: Account, token: string): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const stopSyncing = startSyncing(account);
    const disconnect = connectLiveEvents(services, token, () => void account.sync.run());
    return () => {
      stopSyncing();
      disconnect();
    };
  }, [account, isForeground, isOnline, services, token]);
}
