import { useState } from 'react';
import { DateDialog } from '@/services/device/DateDialog';
import type { DatePickerProps } from '@/services/device/device';

/** The browser's own date field, where iOS has its calendar. */
export function DatePicker({ value, latest, onPick, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <DateDialog date={date} onPick={onPick} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Calendar"
        required
        max={latest}
        defaultValue={value}
        onChange={({ target }) => target.validity.valid && setDate(target.value)}
        style={{
          height: 56,
          padding: 16,
          borderWidth: 2,
          borderRadius: 16,
          font: '18px Inter_500Medium',
        }}
      />
    </DateDialog>
  );
}
