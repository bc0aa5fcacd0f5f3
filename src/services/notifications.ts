import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url?: string;
  trigger:
    | { type: 'now' }
    | { type: 'date'; date: Date }
    | { type: 'daily'; hour: number; minute: number };
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tapped notification's `url`, including the one that launched the app. */
  subscribeToTaps(onTap: (url: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function toExpoTrigger({ trigger }: LocalNotification): ExpoNotifications.NotificationTriggerInput {
  const { DAILY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'now':
      return { channelId: CHANNEL_ID };
    case 'date':
      return { ...trigger, type: DATE, channelId: CHANNEL_ID };
    case 'daily':
      return { ...trigger, type: DAILY, channelId: CHANNEL_ID };
  }
}

/** Android 13 shows the permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** Android 13 reports `denied` before it has ever asked, so `canAskAgain` tells the two apart. */
function toPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export const deviceNotifications: Notifications = {
  async getPermission() {
    return toPermission(await ExpoNotifications.getPermissionsAsync());
  },
  async requestPermission() {
    await ensureChannel();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },
  async schedule(notification) {
    const { id, title, body, url } = notification;
    await ensureChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url } },
      trigger: toExpoTrigger(notification),
    });
  },
  cancelAll: () => ExpoNotifications.cancelAllScheduledNotificationsAsync(),
  subscribeToTaps(onTap) {
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });

    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      ExpoNotifications.clearLastNotificationResponse();
      if (typeof url === 'string') onTap(url);
    }

    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
