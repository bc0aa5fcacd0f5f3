import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { computeEnduranceMin, formatMinutes, formatNumber } from '@/aviation';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { NumberField } from '@/components/number-field';
import { Stat } from '@/components/stat';
import { EmptyView } from '@/components/state-views';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import type { CruiseTable } from '@/content/performance-schema';
import { WorkingCard } from '@/features/e6b';

import { NO_VALUE } from '../log/leg-cells';
import type { SavedPlan } from '../plan';
import { useUpdatePlan } from '../use-update-plan';
import { AircraftIllustration } from './aircraft-illustration';
import { resolveCruiseFigures } from './cruise-figures';
import { lookUpCruise } from './table-lookup';
import { useBoundedInput } from './use-bounded-input';

function formatRange(values: number[]): string {
  return [...new Set([Math.min(...values), Math.max(...values)])]
    .map((value) => formatNumber(value))
    .join(' to ');
}

function CruiseLookupView({
  plan,
  table,
  onEditPlan,
}: {
  plan: SavedPlan;
  table: CruiseTable;
  onEditPlan: () => void;
}): ReactElement {
  const updatePlan = useUpdatePlan(plan.id);
  const altitude = useBoundedInput(plan.altitudeFt, 0, 18_000);
  const setting = useBoundedInput(table.defaultSetting, 1, 3000);
  const result =
    altitude.value !== undefined && setting.value !== undefined
      ? lookUpCruise(table, altitude.value, setting.value)
      : undefined;
  const fuelGal = resolveCruiseFigures(plan)?.usableFuelGal;

  return (
    <>
      <Card className="gap-3">
        <AircraftIllustration aircraftId={plan.aircraftId} />
        <View className="flex-row flex-wrap gap-2">
          <Stat
            label="TAS"
            value={result ? `${result.trueAirspeedKt} kt` : NO_VALUE}
            tone="primary"
            className="grow"
          />
          <Stat
            label="Fuel flow"
            value={result ? `${result.fuelFlowGph} GPH` : NO_VALUE}
            tone="primary"
            className="grow"
          />
          <Stat
            label="Endurance"
            value={
              result && fuelGal
                ? formatMinutes(computeEnduranceMin({ fuelGal, ...result }))
                : NO_VALUE
            }
            className="grow"
          />
        </View>
      </Card>
      <View className="flex-row gap-3">
        {' '}
        <NumberField label="Pressure alt." suffix="ft" integer {...altitude.fieldProps} />
        <NumberField label="Power" suffix={table.settingUnit} {...setting.fieldProps} />
      </View>
      {result ? (
        <>
          <Button
            label="Use in this plan"
            variant="outline"
            onPress={() => {
              updatePlan({
                trueAirspeedKt: result.trueAirspeedKt,
                fuelFlowGph: result.fuelFlowGph,
              });
              showToast({ message: 'The nav log now uses these figures.' });
            }}
          />
          <WorkingCard steps={result.steps} />
        </>
      ) : (
        <Notice
          tone="warning"
          message={`The table has no figure here, and Runup never extrapolates. It covers ${formatRange(table.rows.map((row) => row.altitudeFt))} ft and, where available, ${formatRange(table.rows.map((row) => row.setting))} ${table.settingUnit}.`}
          action={{ label: 'Enter mine', onPress: onEditPlan }}
        />
      )}
      <Text
        variant="caption"
        tone="muted"
      >{`${table.conditions}. Endurance leaves no reserve.`}</Text>
    </>
  );
}

export function CruisePerformance({
  plan,
  table,
}: {
  plan: SavedPlan;
  table: CruiseTable | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const editPlan = (): void => navigation.navigate('PlanEditor', { planId: plan.id });
  if (table) return <CruiseLookupView plan={plan} table={table} onEditPlan={editPlan} />;
  return (
    <EmptyView
      title="No cruise table"
      message="The nav log uses the airspeed and fuel flow that you enter from your own handbook."
      action={{ label: 'Edit my figures', onPress: editPlan }}
    />
  );
}
