import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { useServices } from '@/services/services-context';

/** Settings asks for the permission, and updates this query when it is granted. */
export function AlertPermissionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });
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
