import { createFormHook } from '@tanstack/react-form';

import { fieldContext, formContext } from './form-context';
import {
  FormDateField,
  FormNumberField,
  FormSegmentedField,
  FormStepperField,
  FormSwitchField,
  FormTextField,
} from './form-fields';
import { SubmitButton } from './submit-button';

export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: FormTextField,
    NumberField: FormNumberField,
    DateField: FormDateField,
    SwitchField: FormSwitchField,
    SegmentedField: FormSegmentedField,
    StepperField: FormStepperField,
  },
  formComponents: { SubmitButton },
});
