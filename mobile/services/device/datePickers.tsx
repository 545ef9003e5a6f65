import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@arriero/core/time';
import { DateDialog } from './DateDialog';
import type { DatePickerProps } from './device';

/** `parseISO` reads a date in the phone's zone, where `new Date` would shift it from UTC. */
const pickerProps = (
  value: string,
  latest: string | undefined,
  onPick: (date: string) => void,
) => ({
  mode: 'date' as const,
  value: parseISO(value),
  maximumDate: latest ? endOfDay(parseISO(latest)) : undefined,
  onValueChange: (_event: unknown, date: Date) => onPick(toCalendarDate(date)),
});

/** Opened once: the library's component would reset the dialog whenever the screen renders. */
export function AndroidDatePicker({ value, latest, onPick, onDismiss }: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...pickerProps(value, latest, onPick), onDismiss }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function IosDatePicker({ value, latest, onPick, onDismiss }: DatePickerProps) {
  const { i18n } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <DateDialog date={date} onPick={onPick} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps(date, latest, setDate)}
        display="inline"
        themeVariant="light"
        locale={i18n.language}
        style={{ alignSelf: 'center' }}
      />
    </DateDialog>
  );
}
