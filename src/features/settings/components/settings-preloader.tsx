import { useBundledData } from '@/content/bundled-data';

import { useNotificationPermission } from '../use-notification-permission';

/** Loads the values whose late arrival would move the rows of Settings, About and the inbox. */
export function SettingsPreloader(): null {
  useNotificationPermission();
  useBundledData('editions');
  return null;
}
