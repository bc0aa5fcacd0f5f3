import { useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { withForm } from '@/components/form/use-app-form';
import { NumberField } from '@/components/number-field';
import { Stepper } from '@/components/stepper';

import { HOUR_LABELS, TEXT_LENGTH_LIMITS } from '../entry-fields';
import { WHOLE_FLIGHT_FIELDS, entryFormOptions } from '../entry-form';
import type { Flight } from '../types';
import type { Logbook } from '../use-logbook';
import { AircraftChooser } from './aircraft-chooser';

type WholeFlightField = (typeof WHOLE_FLIGHT_FIELDS)[number];

function listWholeFlightFields(flight: Flight | undefined): WholeFlightField[] {
  return WHOLE_FLIGHT_FIELDS.filter((field) => flight?.hours && flight[field] === flight.hours);
}

/** What a usual flight needs. `modelFlight` is the edited flight, or the last one for a new entry. */
export const EntryMainFields = withForm({
  ...entryFormOptions,
  props: {} as { logbook: Logbook; modelFlight?: Flight },
  render: function EntryMainFields({ form, logbook, modelFlight }): ReactElement {
    const values = useStore(form.store, (state) => state.values);
    const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
    // Cross-country time is a claim about this route, so a new entry does not inherit it.
    const [chosenFields, setChosenFields] = useState(() =>
      listWholeFlightFields(modelFlight).filter(
        (field) => values.hours !== undefined || field !== 'crossCountryHours',
      ),
    );
    // A field that was given its own time under "More" no longer follows the total.
    const linkedFields = chosenFields.filter((field) => Object.is(values[field], values.hours));

    function changeTotalHours(hours: number | undefined): void {
      for (const field of [...linkedFields, 'hours'] as const) form.setFieldValue(field, hours);
    }

    function toggleWholeFlight(field: WholeFlightField): void {
      const isLinked = linkedFields.includes(field);
      setChosenFields(
        isLinked ? linkedFields.filter((other) => other !== field) : [...linkedFields, field],
      );
      form.setFieldValue(field, isLinked ? undefined : values.hours);
    }

    function changeLandings(landingCount: number): void {
      if (values.dayTakeoffs === values.dayLandings)
        form.setFieldValue('dayTakeoffs', landingCount);
      form.setFieldValue(
        'dayFullStopLandings',
        Math.min(values.dayFullStopLandings ?? 0, landingCount),
      );
      form.setFieldValue('dayLandings', landingCount);
    }

    return (
      <>
        <View className="flex-row gap-3">
          <form.AppField name="date">
            {(field) => (
              <field.DateField label="Date" maximumDate={new Date()} className="flex-[1.4]" />
            )}
          </form.AppField>
          <form.Field name="hours">
            {(field) => (
              <NumberField
                label="Total time"
                suffix="h"
                value={field.state.value}
                error={wasSubmitted ? field.state.meta.errors[0] : undefined}
                onChange={changeTotalHours}
                className="flex-1"
              />
            )}
          </form.Field>
        </View>
        <ChipGroup label="The whole flight was">
          {WHOLE_FLIGHT_FIELDS.map((field) => (
            <Chip
              key={field}
              label={HOUR_LABELS[field]}
              selected={linkedFields.includes(field)}
              onPress={() => toggleWholeFlight(field)}
            />
          ))}
        </ChipGroup>
        <form.Field name="aircraftId">
          {(field) => (
            <AircraftChooser
              logbook={logbook}
              selectedId={field.state.value}
              error={wasSubmitted ? field.state.meta.errors[0] : undefined}
              onSelect={field.handleChange}
            />
          )}
        </form.Field>
        <form.AppField name="route">
          {(field) => (
            <field.TextField
              label="Route"
              placeholder="KPAO KHAF KPAO"
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={TEXT_LENGTH_LIMITS.route}
            />
          )}
        </form.AppField>
        <Card padding="compact">
          <Stepper label="Day landings" value={values.dayLandings ?? 0} onChange={changeLandings} />
        </Card>
        <form.AppField name="remarks">
          {(field) => (
            <field.TextField label="Remarks" multiline maxLength={TEXT_LENGTH_LIMITS.remarks} />
          )}
        </form.AppField>
      </>
    );
  },
});
