import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@arriero/core/limits';
import { noteEditSchema } from '@arriero/core/notes/note';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';
import { Dialog } from '@/component/common/Dialog';
import { FormField } from '@/component/common/FormField';
import { Text } from '@/component/common/Text';
import { errorText } from '@/i18n/errorText';
import { useFormat } from '@/i18n/useFormat';
import { useAppDispatch } from '@/store/hooks';
import { writeNote } from '@/store/officeThunks';
import { useSchemaForm } from '@/utils/useSchemaForm';

interface Props {
  /** A note without `id` is created; one with `id` is updated. */
  note: { id?: string; consignmentId: string; text: string };
  onClose: () => void;
}

export function NoteEditor({ note, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { control, handleSubmit, setError } = useSchemaForm(noteEditSchema, { text: note.text });
  const currentText = useWatch({ control, name: 'text' });
  const isDirty = currentText !== note.text;
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const requestClose = () => (isDirty ? setConfirmingDiscard(true) : onClose());

  const saveNote = handleSubmit(async ({ text }) => {
    try {
      const op = note.id ? 'update' : 'create';
      if (text !== note.text) await dispatch(writeNote({ ...note, op, text })).unwrap();
      onClose();
    } catch (error) {
      setError('text', { message: errorText(t, error) });
    }
  });

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        icon="pen"
        title={t('common.discard.title')}
        confirmLabel={t('common.discard.leave')}
        cancelLabel={t('common.discard.stay')}
        onConfirm={onClose}
        onClose={() => setConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog
      title={t(note.id ? 'office.notes.edit' : 'office.notes.add')}
      onClose={requestClose}
      actions={
        // One row leaves room for the field above the keyboard on a small phone.
        <ButtonRow>
          <Button className="grow" label={t('common.cancel')} onPress={requestClose} />
          <Button variant="primary" label={t('common.save')} onPress={saveNote} />
        </ButtonRow>
      }
    >
      <FormField control={control} name="text" label={t('office.notes.text')} multiline autoFocus />
      <Text
        size="small"
        color={currentText.length > LIMITS.remarkCharacters ? 'stop' : 'soft'}
        className="text-right"
      >
        {`${format.number(currentText.length)} / ${format.number(LIMITS.remarkCharacters)}`}
      </Text>
    </Dialog>
  );
}
