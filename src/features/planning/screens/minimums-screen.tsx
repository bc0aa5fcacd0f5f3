import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { StatTile } from '@/components/stat-tile';
import { EmptyView, LoadingView } from '@/components/state-views';
import { TrainingBanner } from '@/components/training-banner';
import type { ScreenProps } from '@/utils/navigation-types';

import { formatLimits, MINIMUM_ITEMS } from '../minimums/check-minimums';
import { MinimumsSheet } from '../minimums/minimums-sheet';
import { PlanChecks } from '../minimums/plan-checks';
import { ITEM_STYLES } from '../minimums/status-styles';
import { usePersonalMinimums, usePlans } from '../queries';

const TITLE = 'Personal minimums';

export function MinimumsScreen({ navigation }: ScreenProps<'PersonalMinimums'>): ReactElement {
  const { minimums, isDefault, isLoading } = usePersonalMinimums();
  const { activePlan } = usePlans();
  const [isEditing, setIsEditing] = useState(false);
  if (isLoading || activePlan === undefined)
    return (
      <Screen title={TITLE}>
        <LoadingView />
      </Screen>
    );
  const limits = formatLimits(minimums);
  return (
    <Screen
      title={TITLE}
      headerRight={
        <Button label="Edit" variant="ghost" size="small" onPress={() => setIsEditing(true)} />
      }
    >
      <TrainingBanner />
      {[MINIMUM_ITEMS.slice(0, 2), MINIMUM_ITEMS.slice(2)].map((items) => (
        <View key={items[0]} className="flex-row gap-3">
          {items.map((item) => (
            <StatTile key={item} {...ITEM_STYLES[item]} value={limits[item]} />
          ))}
        </View>
      ))}
      {isDefault && (
        <Notice message="These are starter values. Set your own with your instructor." />
      )}
      {activePlan ? (
        <PlanChecks plan={activePlan} />
      ) : (
        <EmptyView
          title="Check a flight"
          message="Plan a flight to see how its weather compares."
          action={{ label: 'Plan a flight', onPress: () => navigation.navigate('PlanEditor') }}
        />
      )}
      <MinimumsSheet visible={isEditing} minimums={minimums} onClose={() => setIsEditing(false)} />
    </Screen>
  );
}
