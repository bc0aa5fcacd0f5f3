import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';

import type { DateTimePickerProps } from './date-time-picker';

/**
 * Android's picker is its own dialog, opened once on mount. The library's component reopens it on
 * each render, which resets the selection.
 */
function AndroidPicker({
  label: _label,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): null {
  const { mode } = pickerProps;
  const confirmDate = useEffectEvent(onConfirm);
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openPicker();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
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
