import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { tintClasses } from '@/theme/tone-classes';
import { formatCount } from '@/utils/format';

import { formatMiles, type AirportResult } from '../airport-list';
import { formatAirportLocation } from '../airport-data';
import { useAirportAccess } from '../use-airport-access';

export function AirportRow({ airport, distanceSm, publishedCount }: AirportResult): ReactElement {
  const navigation = useNavigation();
  const { isLocked, requireAccess } = useAirportAccess(distanceSm);
  // Sectional charts draw towered airports in blue and the others in magenta.
  const tone = airport.hasTower ? 'primary' : 'magenta';
  const procedures =
    publishedCount > 0 ? formatCount(publishedCount, 'approach', 'approaches') : 'Practice only';
  const distance = distanceSm === undefined ? undefined : formatMiles(distanceSm);
  const badge = distanceSm === 0 ? 'Home' : (distance ?? (isLocked ? 'Pro' : undefined));
  const openAirport = (): void =>
    navigation.navigate('ApproachAirport', { airport: airport.ident });

  return (
    <PressableCard
      label={[airport.ident, airport.name, procedures, badge, isLocked && 'locked']
        .filter(Boolean)
        .join(', ')}
      padding="compact"
      contentClassName="flex-row items-center gap-3"
      onPress={() => requireAccess(openAirport)}
    >
      <View
        className={`h-12 min-w-14 items-center justify-center rounded-button px-1 ${tintClasses[tone]}`}
      >
        <Text variant="caption" weight="black" tone={tone}>
          {airport.ident}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {airport.name}
        </Text>
        <Text variant="caption" tone="muted">
          {formatAirportLocation(airport)}
        </Text>
        <Text variant="small" weight="extrabold" tone={publishedCount > 0 ? 'primary' : 'muted'}>
          {procedures}
        </Text>
      </View>
      {badge && (
        <Pill
          label={badge}
          icon={isLocked ? Lock : undefined}
          tone={isLocked ? 'warning' : 'neutral'}
        />
      )}
    </PressableCard>
  );
}
