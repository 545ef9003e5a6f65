import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';

export function DeleteExpenseButton({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);

  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t('expenses.delete')}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          icon="trash"
          tone="stop"
          title={t('expenses.deleteTitle')}
          message={t('expenses.deleteMessage')}
          onClose={closeDialog}
          confirmLabel={t('common.delete')}
          cancelLabel={t('expenses.keep')}
          onConfirm={onConfirm}
        />
      )}
    </>
  );
}
