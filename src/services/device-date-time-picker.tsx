import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './date-time-picker';

export function DeviceDateTimePicker({ label, onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): ReactElement {
  return <NativePicker {...pickerProps} onValueChange={(_event, date) => onConfirm(date)} onDismiss={onCancel} />;
}
