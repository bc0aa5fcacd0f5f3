import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Pill } from '@/components/pill';
import { Stat } from '@/components/stat';
import { Text } from '@/components/text';

import { formatRoute } from '../plan';
import { formatLegCells } from './leg-cells';
import type { Leg } from './nav-log';

/** With large text the second group moves to a line of its own. */
const COLUMN_GROUPS = [
  ['TC', 'WCA', 'MH'],
  ['GS', 'Min', 'Gal'],
] as const;

export function LegCard({
  leg,
  isAlternate,
  onPress,
}: {
  leg: Leg;
  isAlternate: boolean;
  onPress: () => void;
}): ReactElement {
  const cells = formatLegCells(leg);
  const title = formatRoute([leg.from, leg.to]);
  const wind = {
    typed: `Your wind ${cells.Wind}`,
    forecast: `Wind ${cells.Wind}`,
    none: 'Calm air assumed',
  }[leg.windSource];
  const spokenCells = Object.entries(cells).map(([name, text]) => `${name} ${text}`);
  return (
    <PressableCard
      label={[title, ...spokenCells].join(', ')}
      tone={leg.solution ? undefined : 'danger'}
      padding="compact"
      contentClassName="gap-1.5"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        {isAlternate && <Pill label="Alternate" tone="violet" />}
        <Pill label={`${cells.NM} NM`} tone="magenta" />
      </View>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {COLUMN_GROUPS.map((names) => (
          <View key={names[0]} className="grow flex-row gap-x-2">
            {names.map((name) => (
              <Stat key={name} label={name} value={cells[name]} className="grow" />
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">{`${wind} · Var ${cells.Var}`}</Text>
    </PressableCard>
  );
}
