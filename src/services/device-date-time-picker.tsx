import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';

import type { DateTimePickerProps } from './date-time-picker';

/** Android's picker is its own dialog. */
function AndroidPicker({
  label: _label,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...pickerProps}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  );
}

/** The iOS picker is an inline view, so a sheet presents it. */
function IosPicker({
  label,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      visible
      title={label}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <View className="items-center">
        <NativePicker
          {...pickerProps}
          value={selectedDate}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
