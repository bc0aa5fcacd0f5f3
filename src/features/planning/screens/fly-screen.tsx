import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { IdleContent } from '@/components/idle-content';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { LoadingView } from '@/components/state-views';
import { TrainingBanner } from '@/components/training-banner';
import { useThemeColors } from '@/theme/theme-provider';

import { FirstPlanPrompt } from '../components/first-plan-prompt';
import { PlanOverview } from '../components/plan-overview';
import { HandLogPreloader } from '../preloaders';
import { usePlans } from '../queries';

const SECTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'approaches', label: 'Approaches' },
];

function PlanSection(): ReactElement {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const queryClient = useQueryClient();
  const { activePlan } = usePlans();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshWeather(): void {
    setIsRefreshing(true);
    void queryClient
      .invalidateQueries({ queryKey: ['weather'] })
      .finally(() => setIsRefreshing(false));
  }

  if (activePlan === undefined) return <LoadingView />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom: 24 }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshWeather}
          tintColor={colors.muted}
          colors={[colors.primary.fill]}
        />
      }
    >
      {activePlan ? <PlanOverview key={activePlan.id} plan={activePlan} /> : <FirstPlanPrompt />}
      <ListRow
        title="E6B"
        subtitle="Tools that show the math"
        icon="abacus"
        tone="teal"
        onPress={() => navigation.navigate('E6b')}
      />
      {activePlan && (
        <IdleContent>
          <HandLogPreloader />
        </IdleContent>
      )}
    </ScrollView>
  );
}

/** `approaches` fills the space below the banner and scrolls by itself. */
export function FlyScreen({ approaches }: { approaches: ReactElement }): ReactElement {
  const [section, setSection] = useState('plan');
  return (
    <Screen
      title="Fly"
      header="large"
      scroll={false}
      padded={false}
      headerRight={
        <SegmentedControl
          compact
          label="Fly"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      }
    >
      <View className="px-4 pb-3">
        <TrainingBanner />
      </View>
      <View className="flex-1">{section === 'plan' ? <PlanSection /> : approaches}</View>
    </Screen>
  );
}
