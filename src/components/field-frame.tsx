import { cva } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export const getInputBoxClasses = cva(
  'min-h-13 flex-row items-center gap-2 rounded-button border-2 bg-card px-3.5',
  {
    variants: {
      state: { idle: 'border-border', focused: 'border-primary', invalid: 'border-danger' },
    },
  },
);

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

/** The label above an input, and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View className={className}>
      {label ? (
        <Text variant="caption" weight="extrabold" tone="muted" className="mb-1.5">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" weight="bold" tone="danger" className="mt-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted" className="mt-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
