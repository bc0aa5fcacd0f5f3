import type { ReactElement } from 'react';
import { View } from 'react-native';

import { withForm } from '@/components/form/use-app-form';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';

import {
  ENTRY_LABELS,
  type FlagField,
  HOUR_FIELDS,
  TEXT_LENGTH_LIMITS,
  type TextField,
} from '../entry-fields';
import { entryFormOptions } from '../entry-form';

const FLAG_DESCRIPTIONS: Partial<Record<FlagField, string>> = {
  isCheckride: 'A passed practical test also counts as a flight review',
  isIpc: 'Or a passed instrument checkride',
  isSfar73Endorsement: 'To act as PIC of an R22 or R44',
  isBroughtForward: 'Totals from an earlier logbook. They never count for currency',
};

const HALF_WIDTH_CLASSES = 'grow basis-2/5';
/** In pairs, so that day fills the left column and night the right. */
const DAY_AND_NIGHT_FIELDS = [
  'dayTakeoffs',
  'nightTakeoffs',
  'dayLandings',
  'nightLandings',
  'dayFullStopLandings',
  'nightFullStopLandings',
] as const;

export const EntryMoreFields = withForm({
  ...entryFormOptions,
  render({ form }): ReactElement {
    function renderSwitch(name: FlagField): ReactElement {
      return (
        <form.AppField key={name} name={name}>
          {(field) => (
            <field.SwitchField label={ENTRY_LABELS[name]} description={FLAG_DESCRIPTIONS[name]} />
          )}
        </form.AppField>
      );
    }

    function renderText(name: TextField, placeholder?: string): ReactElement {
      return (
        <form.AppField name={name}>
          {(field) => (
            <field.TextField
              label={ENTRY_LABELS[name]}
              placeholder={placeholder}
              maxLength={TEXT_LENGTH_LIMITS[name]}
            />
          )}
        </form.AppField>
      );
    }

    return (
      <>
        <SectionLabel title="Time" />
        <View className="flex-row flex-wrap items-end gap-3">
          {HOUR_FIELDS.filter((name) => name !== 'hours').map((name) => (
            <form.AppField key={name} name={name}>
              {(field) => (
                <field.NumberField
                  label={ENTRY_LABELS[name]}
                  placeholder="0.0"
                  className={HALF_WIDTH_CLASSES}
                />
              )}
            </form.AppField>
          ))}
        </View>
        <SectionLabel title="Takeoffs and landings" />
        <Text variant="caption" tone="muted">
          Night here is from 1 hour after sunset to 1 hour before sunrise. Landings include the full
          stops.
        </Text>
        <View className="flex-row flex-wrap items-end gap-3">
          {DAY_AND_NIGHT_FIELDS.map((name) => (
            <form.AppField key={name} name={name}>
              {(field) => (
                <field.NumberField
                  label={ENTRY_LABELS[name]}
                  integer
                  className={HALF_WIDTH_CLASSES}
                />
              )}
            </form.AppField>
          ))}
        </View>
        <SectionLabel title="Instrument" />
        <form.AppField name="approaches">
          {(field) => (
            <field.NumberField
              label="Approaches"
              integer
              hint="They count for currency with instrument or simulator time."
            />
          )}
        </form.AppField>
        {renderText('approachDetails', 'ILS 25R KLVK')}
        {(['holds', 'tracking'] as const).map(renderSwitch)}
        {renderText('safetyPilot')}
        <SectionLabel title="Training and checks" />
        {renderText('instructorName')}
        {(
          [
            'isFlightReview',
            'isCheckride',
            'isIpc',
            'isSfar73Endorsement',
            'isBroughtForward',
          ] as const
        ).map(renderSwitch)}
      </>
    );
  },
});
