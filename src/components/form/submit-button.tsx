import { useStore } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../button';
import { useFormContext } from './form-context';

/** Stays enabled on an invalid form, because a submit attempt is what reveals the errors. */
export function SubmitButton(
  props: Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'>,
): ReactElement {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button {...props} loading={isSubmitting} onPress={() => void form.handleSubmit()} />;
}
