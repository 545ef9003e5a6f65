import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Dialog } from '@/component/common/Dialog';
import { useFormat } from '@/i18n/useFormat';
import type { DatePickerProps } from './device';

interface Props extends Pick<DatePickerProps, 'onPick' | 'onDismiss'> {
  date: string;
  children: ReactNode;
}

/** Holds a calendar that has no dialog of its own. */
export function DateDialog({ date, onPick, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Dialog
      title={format.date(date)}
      icon="calendar-days"
      onClose={onDismiss}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onDismiss} />
          <Button variant="primary" label={t('common.useDate')} onPress={() => onPick(date)} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
