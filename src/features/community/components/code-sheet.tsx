import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import type { ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';

import { usePeopleMutation } from '../people-queries';

const MAX_INPUT_LENGTH = 16;

interface CodeFormProps {
  label: string;
  hint: string;
  codeLength: number;
  request: (api: ApiClient, code: string) => Promise<{ displayName: string }>;
  onClose: () => void;
}

function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

function CodeForm({ label, hint, codeLength, request, onClose }: CodeFormProps): ReactElement {
  const { mutateAsync: sendCode, error } = usePeopleMutation(request);
  const codeSchema = z
    .string()
    .refine(
      (text) => normalizeCode(text).length === codeLength,
      `Enter all ${codeLength} characters.`,
    );
  const form = useAppForm({
    defaultValues: { code: '' },
    validators: { onChange: z.object({ code: codeSchema }) },
    async onSubmit({ value }) {
      // The mutation's `error` shows a failure.
      const person = await sendCode(normalizeCode(value.code)).catch(() => undefined);
      if (!person) return;
      onClose();
      showToast({ message: `${person.displayName} added`, tone: 'success' });
    },
  });

  return (
    <View className="gap-3">
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            label={label}
            hint={hint}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={MAX_INPUT_LENGTH}
            returnKeyType="done"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <form.AppForm>
        <form.SubmitButton label="Add" />
      </form.AppForm>
    </View>
  );
}

/** Adds a person by their code. The form mounts with the sheet, so it always starts empty. */
export function CodeSheet({
  visible,
  title,
  ...formProps
}: CodeFormProps & { visible: boolean; title: string }): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={formProps.onClose}>
      <CodeForm {...formProps} />
    </Sheet>
  );
}
