import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { toCalendarDate } from '@/utils/calendar-date';

import { FieldFrame, getInputBoxClasses, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const modeSettings = {
  date: {
    valueFormat: 'yyyy-MM-dd',
    displayFormat: 'MMM d, yyyy',
    icon: Calendar,
    placeholder: 'Choose a date',
  },
  time: {
    valueFormat: 'HH:mm',
    displayFormat: 'h:mm a',
    icon: Clock,
    placeholder: 'Choose a time',
  },
};

export interface DateFieldProps extends FieldFrameProps {
  label: string;
  mode?: 'date' | 'time';
  /** 'yyyy-MM-dd' or 'HH:mm'; the empty string means no value. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: Date;
  maximumDate?: Date;
  clearable?: boolean;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  clearable = false,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  const { valueFormat, displayFormat, icon, placeholder } = modeSettings[mode];
  const date = parseISO(mode === 'date' ? value : `${toCalendarDate(new Date())}T${value}`);
  const hasValue = value !== '' && isValid(date);
  const displayText = hasValue ? format(date, displayFormat) : placeholder;

  return (
    <FieldFrame {...frameProps}>
      <View className={getInputBoxClasses({ state: error ? 'invalid' : 'idle' })}>
        <Pressable
          role="button"
          aria-label={`${label}, ${displayText}`}
          className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-60"
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        >
          <Icon icon={icon} size={20} />
          <Text weight="bold" tone={hasValue ? 'default' : 'muted'} className="flex-1">
            {displayText}
          </Text>
        </Pressable>
        {clearable && hasValue && (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            className="-mr-3"
            onPress={() => onChange('')}
          />
        )}
      </View>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={hasValue ? date : new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedDate) => {
            setIsOpen(false);
            onChange(format(pickedDate, valueFormat));
          }}
        />
      )}
    </FieldFrame>
  );
}
