import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Pill } from '@/components/pill';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { useProAccess } from '@/features/pro';

import { CHARTS } from '../charts';

export function ChartGrid(): ReactElement {
  const navigation = useNavigation();
  const { isUnlocked, requirePro } = useProAccess('weatherCharts');
  return (
    <TileGrid>
      {CHARTS.map(({ id, ...chart }) => (
        <Tile
          key={id}
          {...chart}
          tone="teal"
          badge={isUnlocked ? undefined : <Pill label="Pro" icon="crown" tone="warning" />}
          onPress={() => requirePro(() => navigation.navigate('WeatherChart', { chartId: id }))}
        />
      ))}
    </TileGrid>
  );
}
