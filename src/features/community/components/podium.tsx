import { useNavigation } from '@react-navigation/native';
import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';
import { borderClasses, tintClasses } from '@/theme/tone-classes';
import { formatInteger } from '@/utils/format';

import { PODIUM_BADGES } from '../badges';
import { BadgeDrawing } from './badge-drawing';

export const PODIUM_SIZE = 3;

const ROW_INDEXES_LEFT_TO_RIGHT = [1, 0, 2];
const FIRST_STEP_HEIGHT = 108;
const STEP_HEIGHT_DIFFERENCE = 20;

function PodiumStep({ row }: { row: Schemas['LeaderboardRow'] }): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName, xp, rank = 1 } = row;
  const badge = PODIUM_BADGES[rank - 1];
  return (
    <Pressable
      role="button"
      aria-label={`Rank ${rank}, ${displayName}, ${formatInteger(xp)} XP`}
      className="flex-1 items-center active:opacity-70"
      onPress={() => navigation.navigate('PilotCard', { userId })}
    >
      <Avatar name={displayName} size={rank === 1 ? 68 : 56} />
      <Text variant="caption" weight="extrabold" numberOfLines={2} className="mt-1 text-center">
        {displayName}
      </Text>
      <Text variant="small" weight="bold" tone="muted" tabular>
        {formatInteger(xp)} XP
      </Text>
      {badge && (
        <View
          className={cx(
            'mt-1 w-full items-center justify-center rounded-t-card border-t-4',
            tintClasses[badge.tone],
            borderClasses[badge.tone],
          )}
          style={{ height: FIRST_STEP_HEIGHT - STEP_HEIGHT_DIFFERENCE * (rank - 1) }}
        >
          <BadgeDrawing badge={badge} size={rank === 1 ? 80 : 60} />
        </View>
      )}
    </Pressable>
  );
}

export function Podium({ rows }: { rows: Schemas['LeaderboardRow'][] }): ReactElement {
  return (
    <View className="flex-row items-end gap-2 border-b-4 border-border px-1 pt-2">
      {ROW_INDEXES_LEFT_TO_RIGHT.map((index) => {
        const row = rows[index];
        return row ? <PodiumStep key={index} row={row} /> : <View key={index} className="flex-1" />;
      })}
    </View>
  );
}
