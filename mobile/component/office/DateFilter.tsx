import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@arriero/core/time';
import { useDevice } from '@/context/DeviceContext';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/utils/useNow';
import { FilterButton } from './FilterButton';

const RELATIVE_DAYS = [
  { name: 'yesterday', offset: -1 },
  { name: 'today', offset: 0 },
  { name: 'tomorrow', offset: 1 },
] as const;
const CALENDAR_OPTION = 'calendar';

interface Props {
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DateFilter({ date, onChange }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice().views;
  const format = useFormat();
  const today = useToday();
  const [isCalendarOpen, setCalendarOpen] = useState(false);

  const dateOptions: { value: string; title: string }[] = RELATIVE_DAYS.map(({ name, offset }) => ({
    value: toCalendarDate(addDays(parseISO(today), offset)),
    title: t(`office.filter.${name}`),
  }));
  if (date && !dateOptions.some(({ value }) => value === date)) {
    dateOptions.push({ value: date, title: format.date(date) });
  }

  function selectDate(selectedDate: string) {
    setCalendarOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <FilterButton
        title={t('office.filter.date')}
        options={[
          { value: undefined, title: t('office.filter.anyDate') },
          ...dateOptions,
          { value: CALENDAR_OPTION, title: t('office.filter.otherDay') },
        ]}
        selected={date}
        onSelect={(value) => (value === CALENDAR_OPTION ? setCalendarOpen(true) : onChange(value))}
      />
      {isCalendarOpen && (
        <DatePicker
          value={date ?? today}
          onPick={selectDate}
          onDismiss={() => setCalendarOpen(false)}
        />
      )}
    </>
  );
}
