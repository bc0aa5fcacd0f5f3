import type { ReactElement } from 'react';
import { z } from 'zod';

import { useAppForm } from '@/components/form/use-app-form';

const MAX_NAME_LENGTH = 60;
const nameSchema = z.object({ name: z.string().trim().min(1, 'Enter your name.') });

interface NameFormProps {
  currentName: string;
  onSave(name: string): void;
}

export function NameForm({ currentName, onSave }: NameFormProps): ReactElement {
  const form = useAppForm({
    defaultValues: { name: currentName },
    validators: { onChange: nameSchema },
    onSubmit: ({ value }) => onSave(value.name.trim()),
  });
  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label="Name"
            hint="Your instructor and other pilots see it."
            autoComplete="name"
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label="Save" />
      </form.AppForm>
    </>
  );
}
