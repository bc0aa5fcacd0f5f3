import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { useAppForm } from '@/components/form/use-app-form';
import { Sheet } from '@/components/sheet';
import { useRecordWriter } from '@/sync';

import { SaveErrorNotice } from '../components/save-error-notice';
import type { PersonalMinimums } from '../plan';
import { MINIMUMS_RECORD_ID, personalMinimums } from '../queries';
import { createRangeSchema } from '../range-schema';

const minimumsSchema = z.object({
  ceilingFt: createRangeSchema(0, 12_000, { isInteger: true }),
  visibilitySm: createRangeSchema(0, 10),
  windKt: createRangeSchema(0, 60, { isInteger: true }),
  crosswindKt: createRangeSchema(0, 40, { isInteger: true }),
});

interface MinimumsFormProps {
  minimums: PersonalMinimums;
  onClose: () => void;
}

function MinimumsForm({ minimums, onClose }: MinimumsFormProps): ReactElement {
  const writer = useRecordWriter(personalMinimums);
  const [hasFailed, setHasFailed] = useState(false);
  const form = useAppForm({
    defaultValues: minimums,
    validators: { onChange: minimumsSchema },
    onSubmit: ({ value }) =>
      writer
        .save(MINIMUMS_RECORD_ID, minimumsSchema.parse(value))
        .then(onClose, () => setHasFailed(true)),
  });
  return (
    <>
      <View className="flex-row gap-3">
        <form.AppField name="ceilingFt">
          {(field) => (
            <field.NumberField
              label="Min. ceiling"
              suffix="ft"
              integer
              maxLength={6}
              className="flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="visibilitySm">
          {(field) => (
            <field.NumberField
              label="Min. visibility"
              suffix="SM"
              maxLength={4}
              className="flex-1"
            />
          )}
        </form.AppField>
      </View>
      <View className="flex-row gap-3">
        <form.AppField name="windKt">
          {(field) => (
            <field.NumberField
              label="Max. wind"
              hint="Gusts count"
              suffix="kt"
              integer
              maxLength={2}
              className="flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="crosswindKt">
          {(field) => (
            <field.NumberField
              label="Max. crosswind"
              suffix="kt"
              integer
              maxLength={2}
              className="flex-1"
            />
          )}
        </form.AppField>
      </View>
      {hasFailed && <SaveErrorNotice />}
      <form.AppForm>
        <form.SubmitButton label="Save minimums" />
      </form.AppForm>
    </>
  );
}

export function MinimumsSheet({
  visible,
  ...props
}: MinimumsFormProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} title="Your minimums" onClose={props.onClose}>
      <MinimumsForm {...props} />
    </Sheet>
  );
}
