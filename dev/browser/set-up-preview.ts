import { enableScreens } from 'react-native-screens';

import { navigationRef } from '@/app/navigation-ref';

export function setUpPreview(): void {
  // Detaches inactive tabs, which is the default on a phone only.
  enableScreens();
  // The screen benchmark opens each route through this global.
  Object.assign(globalThis, { navigationRef });
  // Safari has no idle callbacks.
  if (!('requestIdleCallback' in globalThis)) {
    Object.assign(globalThis, {
      requestIdleCallback: (callback: () => void) => setTimeout(callback),
      cancelIdleCallback: (callbackId: number) => clearTimeout(callbackId),
    });
  }
}
