import { useState } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useFormat } from '@/i18n/useFormat';
import { PickerField, type PickerFieldProps } from './PickerField';

/** Dates are `YYYY-MM-DD`. */
interface Props extends Omit<PickerFieldProps, 'icon' | 'onPress'> {
  latest?: string;
  onChange: (date: string) => void;
}

export function DateField({ value, latest, onChange, ...props }: Props) {
  const { DatePicker } = useDevice().views;
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);

  function pick(date: string) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon="calendar-days"
        value={format.date(value)}
        onPress={() => setOpen(true)}
        {...props}
      />
      {isOpen && (
        <DatePicker value={value} latest={latest} onPick={pick} onDismiss={() => setOpen(false)} />
      )}
    </>
  );
}
