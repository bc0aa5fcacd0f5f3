import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { useProfile } from '@/features/profile';
import { useProgress } from '@/features/progress';
import { useAccount } from '@/sync';
import { formatInteger } from '@/utils/format';

import { usePilotCard } from '../queries';

/** Everything but the rank comes from the device, so it shows offline. */
export function PilotSummaryCard(): ReactElement {
  const navigation = useNavigation();
  const { displayName, homeAirport, state } = useProfile();
  const progress = useProgress();
  const stateRank = usePilotCard(useAccount().userId).data?.stateRank;

  return (
    <ListRow
      leading={<Avatar name={displayName} size={64} />}
      title={displayName}
      subtitle={`Pilot card · ${stateRank ? `#${stateRank} in ${state}` : homeAirport}`}
      onPress={() => navigation.navigate('PilotCard')}
    >
      <View className="mt-1 flex-row flex-wrap gap-1">
        <Pill icon="fire" tone="streak" label={formatInteger(progress?.streak ?? 0)} />
        <Pill icon="high-voltage" tone="warning" label={formatInteger(progress?.xp ?? 0)} />
      </View>
    </ListRow>
  );
}
