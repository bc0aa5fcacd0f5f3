import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** Open for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
