import { createFormHookContexts, useStore } from '@tanstack/react-form';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

export { fieldContext, formContext, useFormContext };

interface FieldBinding<Value> {
  value: Value;
  /** The first validation message, once the field was blurred or the form submitted. */
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

export function useFieldBinding<Value>(): FieldBinding<Value> {
  const field = useFieldContext<Value>();
  const { value, meta } = useStore(field.store, (state) => state);
  const wasSubmitted = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  // Function validators return strings; zod validators return issues.
  const firstError: string | { message: string } | undefined = meta.errors[0];
  const message = typeof firstError === 'string' ? firstError : firstError?.message;
  return {
    value,
    error: meta.isBlurred || wasSubmitted ? message : undefined,
    onChange: field.handleChange,
    onBlur: field.handleBlur,
  };
}
