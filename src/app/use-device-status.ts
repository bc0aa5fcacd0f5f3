import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '@/services/connectivity';

/** Feeds the connection and foreground state to TanStack Query, where the app reads them. */
export function useDeviceStatus(connectivity: Connectivity): void {
  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
  }, [connectivity]);
}
