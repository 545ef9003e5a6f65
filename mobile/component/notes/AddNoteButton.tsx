import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { NoteEditor } from './NoteEditor';

export function AddNoteButton({ consignmentId }: { consignmentId: string }) {
  const { t } = useTranslation();
  const [isEditorOpen, setEditorOpen] = useState(false);
  return (
    <>
      <Button
        variant="primary"
        icon="plus"
        label={t('office.notes.add')}
        onPress={() => setEditorOpen(true)}
      />
      {isEditorOpen && (
        <NoteEditor note={{ consignmentId, text: '' }} onClose={() => setEditorOpen(false)} />
      )}
    </>
  );
}
