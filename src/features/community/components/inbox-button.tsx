import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';

import { useInbox } from '../inbox';

const MAX_SHOWN_COUNT = 9;

export function InboxButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useInbox()?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        variant="outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
        >
          <Text variant="small" weight="black" onFill="danger" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
