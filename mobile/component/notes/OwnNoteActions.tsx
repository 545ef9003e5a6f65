import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Note } from '@arriero/core/notes/note';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';
import { useAttempt } from '@/component/common/useAttempt';
import { useAppDispatch } from '@/store/hooks';
import { writeNote } from '@/store/officeThunks';
import { NoteEditor } from './NoteEditor';

export function OwnNoteActions({ note: { id, consignmentId, text } }: { note: Note }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  function deleteNote() {
    return attempt(() => dispatch(writeNote({ op: 'delete', id, consignmentId, text })).unwrap());
  }

  return (
    <>
      <ButtonRow>
        <Button icon="pen" label={t('common.edit')} onPress={() => setOpenDialog('edit')} />
        <Button
          icon="trash"
          variant="danger"
          label={t('common.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      </ButtonRow>
      {openDialog === 'edit' && (
        <NoteEditor note={{ id, consignmentId, text }} onClose={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          icon="trash"
          tone="stop"
          title={t('office.notes.deleteTitle')}
          message={t('office.notes.deleteMessage')}
          onClose={closeDialog}
          confirmLabel={t('common.delete')}
          onConfirm={deleteNote}
        />
      )}
    </>
  );
}
