import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { IdleContent } from '@/components/idle-content';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import type { ManeuverSummary } from '@/content/maneuver-schema';

import { FlightThumbnail } from '../drawing/flight-thumbnail';
import { ManeuverPreloader } from '../preloaders';

interface ManeuverTileProps {
  maneuver: ManeuverSummary;
  isLocked: boolean;
}

export function ManeuverTile({ maneuver, isLocked }: ManeuverTileProps): ReactElement {
  const navigation = useNavigation();
  const { id, title, animation } = maneuver;
  return (
    <PressableCard
      label={isLocked ? `${title}, Pro` : title}
      padding="none"
      className="grow"
      onPress={() => navigation.navigate('Maneuver', { maneuverId: id })}
    >
      <FlightThumbnail animation={animation} seed={id} />
      <View className="px-3 py-2">
        <Text variant="strong">{title}</Text>
      </View>
      {isLocked && (
        <Pill label="Pro" icon="crown" tone="warning" className="absolute right-2 top-2" />
      )}
      {!isLocked && (
        <IdleContent>
          <ManeuverPreloader maneuverId={id} />
        </IdleContent>
      )}
    </PressableCard>
  );
}
