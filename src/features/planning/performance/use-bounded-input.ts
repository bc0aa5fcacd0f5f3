import { useState } from 'react';

import type { NumberFieldProps } from '@/components/number-field';

import { createRangeSchema } from '../range-schema';

interface BoundedInput {
  /** Undefined while the input is blank or out of range. */
  value: number | undefined;
  fieldProps: Pick<
    NumberFieldProps,
    'value' | 'onChange' | 'error' | 'signed' | 'maxLength' | 'className'
  >;
}

/** A number that updates a result as it is typed. It follows `suggestedValue` until it is edited. */
export function useBoundedInput(
  suggestedValue: number | undefined,
  min: number,
  max: number,
): BoundedInput {
  const [edit, setEdit] = useState<{ value: number | undefined }>();
  const typedValue = edit ? edit.value : suggestedValue;
  const { data, error } = createRangeSchema(min, max).optional().safeParse(typedValue);
  return {
    value: data,
    fieldProps: {
      value: typedValue,
      onChange: (value) => setEdit({ value }),
      error: error?.issues[0]?.message,
      signed: min < 0,
      maxLength: 6,
      className: 'grow basis-2/5',
    },
  };
}
