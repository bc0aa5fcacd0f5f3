import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { showSaveError } from '@/components/show-save-error';
import { useErrorBoundary } from '@/utils/use-error-boundary';

import { useAccount } from './account-context';
import type { LocalValue } from './local-value-store';

export function defineLocalValue<Value>(localValue: LocalValue<Value>): LocalValue<Value> {
  return localValue;
}

/** The value is `undefined` while it loads and `null` when unset. Setting `null` clears it. */
export function useLocalValue<Value>(
  localValue: LocalValue<Value>,
): [value: Value | null | undefined, setValue: (value: Value | null) => void] {
  const { localValues } = useAccount();
  const showError = useErrorBoundary();
  useEffect(() => {
    localValues.load(localValue).catch(showError);
  }, [localValue, localValues, showError]);

  const value = useStore(localValues.store, (values) => values[localValue.name]);
  const setValue = useCallback(
    (newValue: Value | null) => {
      localValues.set(localValue, newValue).catch(showSaveError);
    },
    [localValue, localValues],
  );
  return [value as Value | null | undefined, setValue];
}
