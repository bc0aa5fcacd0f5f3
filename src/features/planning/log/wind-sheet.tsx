import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/button';
import { useAppForm } from '@/components/form/use-app-form';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

import { formatRoute, type SavedPlan, type TypedWind } from '../plan';
import { createRangeSchema } from '../range-schema';
import { useUpdatePlan } from '../use-update-plan';
import type { Leg } from './nav-log';

const windSchema = z.object({
  windDirectionDeg: createRangeSchema(0, 360),
  windSpeedKt: createRangeSchema(0, 250),
  isForEveryLeg: z.boolean(),
});

interface WindSheetProps {
  plan: SavedPlan;
  legs: Leg[];
  leg: Leg;
  visible: boolean;
  onClose: () => void;
}

function WindForm({ plan, legs, leg, onClose }: Omit<WindSheetProps, 'visible'>): ReactElement {
  const updatePlan = useUpdatePlan(plan.id);

  /** Rebuilds the list from the current legs, which drops the winds of legs that no longer exist. */
  function saveWind(wind: Leg['wind'] | undefined, isForEveryLeg: boolean): void {
    const typedWinds = legs.flatMap(({ from, to, ...other }): TypedWind[] => {
      const isChanged =
        isForEveryLeg || (from.ident === leg.from.ident && to.ident === leg.to.ident);
      const legWind = isChanged ? wind : other.windSource === 'typed' && other.wind;
      return legWind ? [{ fromIdent: from.ident, toIdent: to.ident, ...legWind }] : [];
    });
    updatePlan({ typedWinds });
    onClose();
  }

  const form = useAppForm({
    defaultValues: { ...leg.wind, isForEveryLeg: false },
    validators: { onChange: windSchema },
    onSubmit: ({ value: { isForEveryLeg, ...wind } }) => saveWind(wind, isForEveryLeg),
  });

  return (
    <>
      <Text tone="muted">
        Type a wind from your briefing or a test question. It replaces the forecast.
      </Text>
      <View className="flex-row gap-3">
        <form.AppField name="windDirectionDeg">
          {(field) => (
            <field.NumberField
              label="Wind from"
              suffix="° true"
              integer
              maxLength={3}
              className="flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="windSpeedKt">
          {(field) => (
            <field.NumberField
              label="Wind speed"
              suffix="kt"
              integer
              maxLength={3}
              className="flex-1"
            />
          )}
        </form.AppField>
      </View>
      {legs.length > 1 && (
        <form.AppField name="isForEveryLeg">
          {(field) => <field.SwitchField label="Apply to every leg" />}
        </form.AppField>
      )}
      <form.AppForm>
        <form.SubmitButton label="Use this wind" />
      </form.AppForm>
      {leg.windSource === 'typed' && (
        <Button
          label="Use the forecast"
          variant="ghost"
          onPress={() => saveWind(undefined, form.state.values.isForEveryLeg)}
        />
      )}
    </>
  );
}

export function WindSheet({ visible, ...props }: WindSheetProps): ReactElement {
  const title = formatRoute([props.leg.from, props.leg.to]);
  return (
    <Sheet visible={visible} title={`Wind, ${title}`} onClose={props.onClose}>
      <WindForm key={title} {...props} />
    </Sheet>
  );
}
