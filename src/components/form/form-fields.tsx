import type { ReactElement } from 'react';

import { DateField, type DateFieldProps } from '../date-field';
import { FieldFrame } from '../field-frame';
import { NumberField, type NumberFieldProps } from '../number-field';
import { SegmentedControl, type SegmentedControlProps } from '../segmented-control';
import { Stepper, type StepperProps } from '../stepper';
import { SwitchRow, type SwitchRowProps } from '../switch-row';
import { TextField, type TextFieldProps } from '../text-field';
import { useFieldBinding } from './form-context';

type UnboundProps<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error'>;

export function FormTextField(props: UnboundProps<TextFieldProps>): ReactElement {
  const { value, error, onChange, onBlur } = useFieldBinding<string | undefined>();
  return (
    <TextField
      {...props}
      value={value ?? ''}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormNumberField(props: UnboundProps<NumberFieldProps>): ReactElement {
  const binding = useFieldBinding<number | undefined>();
  return <NumberField {...props} {...binding} />;
}

export function FormDateField(props: UnboundProps<DateFieldProps>): ReactElement {
  const { value, error, onChange } = useFieldBinding<string | undefined>();
  return <DateField {...props} value={value ?? ''} error={error} onChange={onChange} />;
}

export function FormSwitchField(props: UnboundProps<SwitchRowProps>): ReactElement {
  const { value, error, onChange } = useFieldBinding<boolean>();
  return (
    <FieldFrame error={error}>
      <SwitchRow {...props} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormSegmentedField({
  className,
  ...props
}: UnboundProps<SegmentedControlProps<string | number>>): ReactElement {
  const { value, error, onChange } = useFieldBinding<string | number>();
  return (
    <FieldFrame label={props.label} error={error} className={className}>
      <SegmentedControl {...props} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormStepperField(props: UnboundProps<StepperProps>): ReactElement {
  const { value, error, onChange } = useFieldBinding<number>();
  return (
    <FieldFrame error={error}>
      <Stepper {...props} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
