import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';

import type { SavedPlan } from '../plan';
import { usePlans } from '../queries';

interface ActivePlanScreenProps {
  /** The title while there is no plan to show. */
  title: string;
  renderScreen: (plan: SavedPlan) => ReactElement;
}

/** Renders a screen about the active plan, or the loading or empty state. */
export function ActivePlanScreen({ title, renderScreen }: ActivePlanScreenProps): ReactElement {
  const navigation = useNavigation();
  const { activePlan } = usePlans();
  if (activePlan) return <Fragment key={activePlan.id}>{renderScreen(activePlan)}</Fragment>;
  return (
    <Screen title={title}>
      {activePlan === undefined ? (
        <LoadingView />
      ) : (
        <EmptyView
          title="No flight planned"
          message="Pick a route first, and it shows up here."
          action={{ label: 'Plan a flight', onPress: () => navigation.navigate('PlanEditor') }}
        />
      )}
    </Screen>
  );
}
