import type { Connectivity } from '@/services/connectivity';

import { getPreviewSetting } from './preview-settings';

export const browserConnectivity: Connectivity = {
  subscribe(onChange) {
    const reportState = (): void =>
      onChange(navigator.onLine && getPreviewSetting('offline') !== 'true');
    const controller = new AbortController();
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
