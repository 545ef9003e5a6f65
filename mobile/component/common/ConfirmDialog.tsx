import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: () => unknown;
}

/** Confirms a destructive action. The primary button is the one that cancels. */
export function ConfirmDialog({ confirmLabel, cancelLabel, onConfirm, onClose, ...props }: Props) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      {...props}
      onClose={onClose}
      actions={
        <>
          <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
          <Button variant="primary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    />
  );
}
