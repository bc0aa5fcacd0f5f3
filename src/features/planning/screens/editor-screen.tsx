import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';
import { useChosenAircraft } from '@/features/aircraft';
import { useProfile } from '@/features/profile';
import { createId } from '@/utils/create-id';
import type { ScreenProps } from '@/utils/navigation-types';

import { PlanEditor } from '../editor/plan-editor';
import { usePlans } from '../queries';
import { useHomeRoute } from '../use-home-route';

/** A new plan starts this far above the home airport, rounded to a VFR altitude. */
const DEFAULT_HEIGHT_FT = 3000;

export function EditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactElement {
  const { category } = useProfile();
  const { plans } = usePlans();
  const homeRoute = useHomeRoute();
  const { aircraft: chosenAircraft } = useChosenAircraft();
  const [newPlanId] = useState(createId);
  if (!plans || !homeRoute || chosenAircraft === undefined)
    return (
      <Screen header="close">
        <LoadingView />
      </Screen>
    );

  const plan = plans.find(({ id }) => id === route.params?.planId);
  const {
    aircraftId = chosenAircraft?.id ?? (category === 'helicopter' ? 'robinson-r44' : 'cessna-172s'),
    trueAirspeedKt,
    fuelFlowGph,
    usableFuelGal,
  } = plans[0] ?? {};
  const altitudeFt =
    Math.floor((Math.max(0, homeRoute[0]?.elevationFt ?? 0) + DEFAULT_HEIGHT_FT) / 1000) * 1000 +
    500;
  return (
    <PlanEditor
      title={plan ? 'Edit plan' : 'New plan'}
      planId={plan?.id ?? newPlanId}
      initialPlan={
        plan ?? {
          rules: 'VFR',
          waypoints: homeRoute,
          altitudeFt,
          aircraftId,
          trueAirspeedKt,
          fuelFlowGph,
          usableFuelGal,
        }
      }
    />
  );
}
