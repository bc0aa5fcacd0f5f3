import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { formatFeet, formatMinutes } from '@/aviation';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { EmptyView, LoadingView } from '@/components/state-views';
import { findAircraft } from '@/features/aircraft';
import { useRecordWriter } from '@/sync';
import { formatCount } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { formatRoute, getRouteEnds, type SavedPlan } from '../plan';
import { flightPlans, MAX_PLAN_COUNT, usePlans } from '../queries';

const MAX_LISTED_WAYPOINT_COUNT = 3;
const INITIAL_PLAN_COUNT = 7;

function describePlan({ rules, altitudeFt, waypoints, legs = [] }: SavedPlan): string {
  const enrouteIdents = waypoints.slice(1, -1).map(({ ident }) => ident);
  const routeDescription =
    enrouteIdents.length > MAX_LISTED_WAYPOINT_COUNT
      ? formatCount(enrouteIdents.length, 'waypoint')
      : enrouteIdents.join(', ');
  const timeMin = legs.reduce((sum, { minutes }) => sum + minutes, 0);
  const summary = [rules, formatFeet(altitudeFt), timeMin > 0 && formatMinutes(timeMin)]
    .filter(Boolean)
    .join(' · ');
  return routeDescription ? `Via ${routeDescription}\n${summary}` : summary;
}

function PlanRow({
  plan,
  isActive,
  onOpen,
  onDelete,
}: {
  plan: SavedPlan;
  isActive: boolean;
  onOpen: () => void;
  onDelete: () => void;
}): ReactElement {
  const Drawing = findAircraft(plan.aircraftId)?.Drawing;
  const { departure, destination } = getRouteEnds(plan);
  const title = formatRoute([departure, destination]);
  return (
    <View className="flex-row items-center gap-1 pb-3">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={describePlan(plan)}
          leading={Drawing && <Drawing width={64} />}
          cardTone={isActive ? 'primary' : undefined}
          onPress={onOpen}
        />
      </View>
      <IconButton icon={Trash} label={`Delete ${title}`} onPress={onDelete} />
    </View>
  );
}

export function SavedPlansScreen({ navigation }: ScreenProps<'SavedPlans'>): ReactElement {
  const { plans, activePlan, selectPlan } = usePlans();
  const writer = useRecordWriter(flightPlans);
  const [planToDelete, setPlanToDelete] = useState<SavedPlan>();

  function deletePlan(): void {
    if (planToDelete) writer.remove(planToDelete.id).catch(showSaveError);
    setPlanToDelete(undefined);
  }

  const footer =
    (plans?.length ?? 0) >= MAX_PLAN_COUNT ? (
      <Notice
        tone="warning"
        message={`You have ${MAX_PLAN_COUNT} plans. Delete one to add another.`}
      />
    ) : (
      <Button label="New plan" icon={Plus} onPress={() => navigation.replace('PlanEditor')} />
    );
  return (
    <Screen title="Saved plans" scroll={false} padded={false} footer={footer}>
      <FlatList
        data={plans}
        initialNumToRender={INITIAL_PLAN_COUNT}
        windowSize={3}
        extraData={activePlan}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingLeft: 16, paddingRight: 8, paddingTop: 4 }}
        ListEmptyComponent={
          plans ? (
            <EmptyView title="No saved plans" message="Each flight that you plan is kept here." />
          ) : (
            <LoadingView />
          )
        }
        renderItem={({ item: plan }) => (
          <PlanRow
            plan={plan}
            isActive={plan.id === activePlan?.id}
            onDelete={() => setPlanToDelete(plan)}
            onOpen={() => {
              selectPlan(plan.id);
              navigation.goBack();
            }}
          />
        )}
      />
      <Dialog
        visible={planToDelete !== undefined}
        title="Delete this plan?"
        message="It is removed from all your devices."
        confirmLabel="Delete"
        tone="danger"
        onConfirm={deletePlan}
        onCancel={() => setPlanToDelete(undefined)}
      />
    </Screen>
  );
}
