import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { PressableCard } from '@/components/card';
import { Text } from '@/components/text';
import { formatInteger } from '@/utils/format';

interface RankingRowProps {
  row: Schemas['LeaderboardRow'];
  isOwn: boolean;
}

export function RankingRow({ row, isOwn }: RankingRowProps): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName, xp, rank } = row;
  const name = isOwn ? 'You' : displayName;
  const tone = isOwn ? 'primary' : undefined;
  return (
    <PressableCard
      label={`${rank ? `Rank ${rank}` : 'Not ranked'}, ${name}, ${formatInteger(xp)} XP`}
      tone={tone}
      padding="compact"
      contentClassName="flex-row items-center gap-3"
      onPress={() => navigation.navigate('PilotCard', { userId })}
    >
      <Text weight="black" tone={tone ?? 'muted'} tabular className="min-w-6 text-center">
        {rank ? formatInteger(rank) : '–'}
      </Text>
      <Avatar name={displayName} size={36} />
      <Text variant="strong" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text variant="caption" weight="extrabold" tone={tone ?? 'muted'} tabular>
        {formatInteger(xp)} XP
      </Text>
    </PressableCard>
  );
}
