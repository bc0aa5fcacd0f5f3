import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/dialog';
import type { DateTimePickerProps } from '@/services/date-time-picker';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(value, pattern));
  return (
    <Dialog
      visible
      title={label}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={() => (text ? onConfirm(parse(text, pattern, value)) : onCancel())}
      onCancel={onCancel}
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 20, padding: 12 }}
      />
    </Dialog>
  );
}
