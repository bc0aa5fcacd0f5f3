import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Notice } from '@/components/notice';
import { useNotificationPermission } from '@/features/settings';

export function AlertPermissionNotice(): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="bell"
      title="Alerts are off"
      message="Homework and news from friends still reach your inbox."
      action={{
        label: 'Turn on',
        onPress: permission === 'denied' ? () => void Linking.openSettings() : requestPermission,
      }}
    />
  );
}
