import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Chip } from '@/components/chip';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useProfile } from '@/features/profile';
import type { ScreenProps } from '@/utils/navigation-types';
import { US_STATE_NAMES } from '@/utils/us-states';

import { QueryState } from '../components/query-state';
import { RankingList } from '../components/ranking-list';
import { RankingRow } from '../components/ranking-row';
import { usePullToRefresh } from '../people-queries';
import { useLeaderboard } from '../queries';

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>): ReactElement {
  const { state } = useProfile();
  const [scope, setScope] = useState<Schemas['LeaderboardScope']>('state');
  const [period, setPeriod] = useState<Schemas['LeaderboardPeriod']>('week');
  const query = useLeaderboard(scope, period);
  const refreshProps = usePullToRefresh(query);

  const footer =
    query.data &&
    (query.data.isRanked ? (
      <RankingRow row={query.data.ownRow} isOwn />
    ) : (
      <Notice
        message="You have left the rankings."
        action={{ label: 'Change', onPress: () => navigation.navigate('EditPilotCard') }}
      />
    ));

  return (
    <Screen title="Leaderboard" scroll={false} padded={false} footer={footer}>
      <View className="gap-2 px-4 pb-2 pt-1">
        <SegmentedControl<Schemas['LeaderboardScope']>
          label="Pilots"
          options={[
            { value: 'state', label: US_STATE_NAMES[state] ?? 'State' },
            { value: 'friends', label: 'Friends' },
          ]}
          value={scope}
          onChange={setScope}
        />
        <View className="flex-row items-center gap-2">
          <Chip label="This week" selected={period === 'week'} onPress={() => setPeriod('week')} />
          <Chip
            label="All time"
            selected={period === 'allTime'}
            onPress={() => setPeriod('allTime')}
          />
          {period === 'week' && (
            <Text variant="small" tone="muted" className="flex-1 text-right">
              Resets Monday
            </Text>
          )}
        </View>
      </View>
      <QueryState query={query}>
        {(board) => (
          <RankingList key={`${scope}-${period}`} board={board} scope={scope} {...refreshProps} />
        )}
      </QueryState>
    </Screen>
  );
}
