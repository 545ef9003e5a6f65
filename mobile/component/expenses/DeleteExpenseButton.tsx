import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Dialog } from '@/component/common/Dialog';

export function DeleteExpenseButton({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);

  function confirmDeletion() {
    closeDialog();
    onConfirm();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t('expenses.delete')}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="stop"
          title={t('expenses.deleteTitle')}
          message={t('expenses.deleteMessage')}
          onClose={closeDialog}
          actions={
            <>
              <Button variant="danger" label={t('common.delete')} onPress={confirmDeletion} />
              <Button variant="primary" label={t('expenses.keep')} onPress={closeDialog} />
            </>
          }
        />
      )}
    </>
  );
}
