import { useIsFocused, useLinkTo } from '@react-navigation/native';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { EmptyView, LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import { useRecordWriter } from '@/sync';

import { AlertPermissionNotice } from '../components/alert-permission-notice';
import { type Inbox, inboxState, useInbox } from '../inbox';
import {
  describeNotification,
  getNotificationPath,
  type InboxNotification,
  listNewerThan,
} from '../notifications';

function NotificationRow({
  notification,
  isNew,
}: {
  notification: InboxNotification;
  isNew: boolean;
}): ReactElement {
  const linkTo = useLinkTo();
  const { title, body, icon, tone } = describeNotification(notification);
  const age = formatDistanceToNowStrict(
    Math.min(Date.parse(notification.createdAt), new Date().getTime()),
  );
  return (
    <View className="pt-2">
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={body}
        trailing={isNew ? <View className="mr-1.5 h-3 w-3 rounded-full bg-primary" /> : undefined}
        onPress={() => linkTo(`/${getNotificationPath(notification)}`)}
      >
        <Text variant="small" weight="bold" tone={isNew ? 'primary' : 'muted'}>
          {age.includes('second') ? 'Just now' : `${age} ago`}
        </Text>
      </ListRow>
    </View>
  );
}

function NotificationList({ inbox }: { inbox: Inbox }): ReactElement {
  const { notifications, unreadCount } = inbox;
  const writer = useRecordWriter(inboxState);
  const isFocused = useIsFocused();
  // Opening the inbox marks it read, and its rows stay highlighted until it closes.
  const [initialReadThrough] = useState(inbox.readThrough);
  const newCount = listNewerThan(notifications, initialReadThrough).length;
  const newestUnreadAt = unreadCount > 0 ? notifications[0]?.createdAt : undefined;

  useEffect(() => {
    if (isFocused && newestUnreadAt)
      writer.save('me', { readThrough: newestUnreadAt }).catch(showSaveError);
  }, [isFocused, newestUnreadAt, writer]);

  if (notifications.length === 0) {
    return (
      <EmptyView
        title="All quiet on frequency"
        message="Homework and news from friends arrive here."
      />
    );
  }
  return (
    <FlatList
      data={notifications}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      initialNumToRender={7}
      windowSize={5}
      renderItem={({ item, index }) => (
        <NotificationRow notification={item} isNew={index < newCount} />
      )}
    />
  );
}

export function InboxScreen(): ReactElement {
  const inbox = useInbox();
  return (
    <Screen title="Inbox" scroll={false} padded={false}>
      <View className="px-4">
        <AlertPermissionNotice />
      </View>
      {inbox ? <NotificationList inbox={inbox} /> : <LoadingView />}
    </Screen>
  );
}
