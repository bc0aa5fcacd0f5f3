import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import { type ScrollView, View } from 'react-native';

import { DeferredContent } from '@/components/deferred-content';
import { DiscardChangesGuard } from '@/components/discard-changes-guard';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { findPerformance } from '@/content/performance';
import { useRecordWriter } from '@/sync';

import { SaveErrorNotice } from '../components/save-error-notice';
import { findHandbookFigures } from '../performance/cruise-figures';
import type { FlightPlan } from '../plan';
import { flightPlans, usePlans } from '../queries';
import { AlternateField } from './alternate-field';
import { AircraftField } from './aircraft-field';
import { convertToFormValues, convertToPlanFields, validatePlanForm } from './plan-form';
import { RouteBuilder } from './route-builder';

const RULES_OPTIONS = [
  { value: 'VFR', label: 'VFR' },
  { value: 'IFR', label: 'IFR' },
];
const FIGURE_FIELDS = [
  { name: 'trueAirspeedKt', label: 'True airspeed', suffix: 'kt' },
  { name: 'fuelFlowGph', label: 'Fuel flow', suffix: 'GPH' },
  { name: 'usableFuelGal', label: 'Usable fuel', suffix: 'gal' },
] as const;

interface PlanEditorProps {
  title: string;
  planId: string;
  initialPlan: Omit<FlightPlan, 'updatedAt'>;
}

export function PlanEditor({ title, planId, initialPlan }: PlanEditorProps): ReactElement {
  const navigation = useNavigation();
  const writer = useRecordWriter(flightPlans);
  const { selectPlan } = usePlans();
  const [defaultValues] = useState(() => convertToFormValues(initialPlan, new Date()));
  const [hasFailed, setHasFailed] = useState(false);
  const savedRef = useRef(false);
  const scrollRef = useRef<ScrollView>(null);
  const form = useAppForm({
    defaultValues,
    validators: { onChange: ({ value }) => validatePlanForm(value) },
    onSubmitInvalid({ value }) {
      // The route and the altitude are at the top, and the aircraft's figures at the bottom.
      const errors = validatePlanForm(value)?.fields ?? {};
      if (errors.waypoints || errors.altitudeFt) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    },
    async onSubmit({ value }) {
      try {
        await writer.save(planId, convertToPlanFields(value, new Date()));
        selectPlan(planId);
        savedRef.current = true;
        navigation.goBack();
      } catch {
        setHasFailed(true);
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const isDirty = useStore(form.store, (state) => state.isDirty);
  const hasVisibleErrors = useStore(
    form.store,
    (state) => state.submissionAttempts > 0 && !state.isValid,
  );

  const handbook = findHandbookFigures(values.aircraftId, values.altitudeFt);
  const cruise = findPerformance(values.aircraftId)?.cruise;
  const footer = (
    <form.AppForm>
      {hasVisibleErrors && <Notice tone="danger" message="Fix the marked fields to save." />}
      {hasFailed && <SaveErrorNotice />}
      <form.SubmitButton label="Save plan" />
    </form.AppForm>
  );

  return (
    <Screen title={title} header="close" scrollRef={scrollRef} footer={footer}>
      <form.AppField name="waypoints">{() => <RouteBuilder />}</form.AppField>
      <View className="flex-row gap-3">
        <form.AppField name="altitudeFt">
          {(field) => (
            <field.NumberField
              label="Altitude"
              suffix="ft MSL"
              integer
              maxLength={6}
              className="flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="rules">
          {(field) => (
            <field.SegmentedField label="Rules" options={RULES_OPTIONS} className="flex-1" />
          )}
        </form.AppField>
      </View>
      {values.rules === 'IFR' && (
        <form.AppField name="alternate">
          {() => <AlternateField destination={values.waypoints.at(-1)} />}
        </form.AppField>
      )}
      <form.AppField name="isLeavingNow">
        {(field) => (
          <field.SwitchField label="Leave now" description="Turn off to choose a departure time" />
        )}
      </form.AppField>
      {!values.isLeavingNow && (
        <View className="flex-row gap-3">
          <form.AppField name="departureDate">
            {(field) => <field.DateField label="Date" className="flex-1" />}
          </form.AppField>
          <form.AppField name="departureTime">
            {(field) => <field.DateField label="Your local time" mode="time" className="flex-1" />}
          </form.AppField>
        </View>
      )}
      <SectionLabel title="Aircraft" />
      <form.AppField
        name="aircraftId"
        listeners={{
          onChange: () => FIGURE_FIELDS.forEach(({ name }) => form.setFieldValue(name, undefined)),
        }}
      >
        {() => <AircraftField />}
      </form.AppField>
      <DeferredContent>
        <View className="flex-row flex-wrap gap-3">
          {FIGURE_FIELDS.map(({ name, ...fieldProps }) => (
            <form.AppField key={name} name={name}>
              {(field) => (
                <field.NumberField
                  {...fieldProps}
                  placeholder={handbook[name]?.toString()}
                  maxLength={6}
                  className="grow basis-2/5"
                />
              )}
            </form.AppField>
          ))}
        </View>
        <Text variant="caption" tone="muted">
          {cruise && handbook.trueAirspeedKt
            ? `A blank field uses the table at ${cruise.defaultSetting} ${cruise.settingUnit} and full standard tanks. Type over it to use your own figure.`
            : 'Runup has no cruise figure for this aircraft at this altitude. Enter the figures from your own handbook.'}
        </Text>
      </DeferredContent>
      <DiscardChangesGuard hasChanges={isDirty} savedRef={savedRef} />
    </Screen>
  );
}
