import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { readData } from '@/api/client';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';
import { formatCount, formatInteger } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';
import { US_STATE_NAMES } from '@/utils/us-states';

import { BlockedPilotRow } from '../components/blocked-pilot-row';
import { CodeCard } from '../components/code-card';
import { CodeSheet } from '../components/code-sheet';
import { QueryState } from '../components/query-state';
import { usePullToRefresh } from '../people-queries';
import { useFriendList } from '../queries';

const FRIEND_CODE_LENGTH = 8;

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>): ReactElement {
  const query = useFriendList();
  const refreshProps = usePullToRefresh(query);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title="Friends"
      scroll={false}
      padded={false}
      footer={
        query.data && (
          <Button label="Add a friend" icon={UserPlus} onPress={() => setIsAdding(true)} />
        )
      }
    >
      <QueryState query={query}>
        {({ friendCode, friends, blockedPilots }) => (
          <FlatList
            {...refreshProps}
            data={friends}
            keyExtractor={({ userId }) => userId}
            contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
            initialNumToRender={6}
            windowSize={5}
            ListHeaderComponent={
              <View className="gap-3">
                <CodeCard
                  name="friend code"
                  code={friendCode}
                  tone="success"
                  description="Friends see your pilot card and your XP, never your answers."
                />
                {friends.length > 0 && (
                  <SectionLabel title={formatCount(friends.length, 'friend')} />
                )}
              </View>
            }
            ListEmptyComponent={
              <EmptyView
                pose="wave"
                title="Study with a wingman"
                message="Swap codes, or tap a pilot on the leaderboard."
              />
            }
            ListFooterComponent={
              blockedPilots.length > 0 ? (
                <View className="gap-2 pt-3">
                  <SectionLabel title="Blocked" />
                  {blockedPilots.map((pilot) => (
                    <BlockedPilotRow key={pilot.userId} pilot={pilot} />
                  ))}
                </View>
              ) : null
            }
            renderItem={({ item: { userId, displayName, state, xp } }) => (
              <View className="pt-2">
                <ListRow
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={US_STATE_NAMES[state]}
                  trailing={<Pill icon="high-voltage" tone="warning" label={formatInteger(xp)} />}
                  onPress={() => navigation.navigate('PilotCard', { userId })}
                />
              </View>
            )}
          />
        )}
      </QueryState>
      <CodeSheet
        visible={isAdding}
        title="Add a friend"
        label="Friend code"
        hint="They find it under More, Friends."
        codeLength={FRIEND_CODE_LENGTH}
        request={(api, code) => readData(api.POST('/friends', { body: { code } }))}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}
