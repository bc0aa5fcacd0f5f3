import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { EmptyView } from '@/components/state-views';

import { Podium, PODIUM_SIZE } from './podium';
import { RankingRow } from './ranking-row';

interface RankingListProps {
  board: Schemas['Leaderboard'];
  scope: Schemas['LeaderboardScope'];
  refreshing: boolean;
  onRefresh: () => void;
}

export function RankingList({ board, scope, ...refreshProps }: RankingListProps): ReactElement {
  const navigation = useNavigation();
  const { rows, ownRow, state } = board;

  if (scope === 'friends' && rows.every(({ userId }) => userId === ownRow.userId)) {
    return (
      <EmptyView
        pose="wave"
        title="No friends to race yet"
        message="Add a friend and compare your XP each week."
        action={{ label: 'Add friends', onPress: () => navigation.navigate('Friends') }}
      />
    );
  }
  if (scope === 'state' && state === '') {
    return (
      <EmptyView
        pose="thinking"
        title="Choose your state"
        message="Rankings compare pilots in the same state."
        action={{ label: 'Open settings', onPress: () => navigation.navigate('Settings') }}
      />
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyView
        title="First place is open"
        message="Finish a lesson to get on the board."
        action={{
          label: 'Go to your path',
          onPress: () => navigation.navigate('Tabs', { screen: 'Path' }, { pop: true }),
        }}
      />
    );
  }

  // A blocked pilot leaves a gap in the ranks, and a pilot without XP has not earned a step.
  const podiumRows = rows
    .slice(0, PODIUM_SIZE)
    .filter(({ rank = Infinity, xp }) => rank <= PODIUM_SIZE && xp > 0);
  return (
    <FlatList
      {...refreshProps}
      data={rows.slice(podiumRows.length)}
      keyExtractor={({ userId }) => userId}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      initialNumToRender={6}
      windowSize={5}
      ListHeaderComponent={podiumRows.length > 0 ? <Podium rows={podiumRows} /> : null}
      renderItem={({ item }) => (
        <View className="pt-2">
          <RankingRow row={item} isOwn={item.userId === ownRow.userId} />
        </View>
      )}
    />
  );
}
