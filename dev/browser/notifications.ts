import type { NotificationPermission, Notifications } from '@/services/notifications';

import { getPreviewSetting } from './preview-settings';

const getPermission = async (): Promise<NotificationPermission> =>
  getPreviewSetting('notificationPermission') ?? 'granted';

/** Logs each notification to the console. */
export const browserNotifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  schedule: async (notification) =>
    console.info('Notification scheduled', JSON.stringify(notification)),
  cancelAll: async () => console.info('Notifications cancelled'),
  subscribeToTaps: () => () => undefined,
};
