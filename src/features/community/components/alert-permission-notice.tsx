import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { useNotificationPermission } from '@/features/settings';

export function AlertPermissionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="bell"
      title="Alerts are off"
      message="Homework and news from friends still arrive here."
      action={{ label: 'Turn on', onPress: () => navigation.navigate('Settings') }}
    />
  );
}
