import { threadSchema, type Note } from '@arriero/core/notes/note';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/queries';
import { Section } from '../../common/Page';
import { QueryResult } from '../../common/QueryResult';
import { joinParts, useFormat } from '../../i18n/format';

function NoteList({ notes }: { notes: Note[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (notes.length === 0) return <p className="text-soft">{t('consignments.noNotes')}</p>;
  return (
    <ol className="divided-list">
      {notes.map(({ id, text, authorName, createdAt, editedAt }) => (
        <li key={id}>
          <p className="whitespace-pre-line">{text}</p>
          <p className="text-sm text-soft">
            {joinParts(
              authorName,
              format.localDateTime(createdAt),
              editedAt && t('consignments.noteEdited'),
            )}
          </p>
        </li>
      ))}
    </ol>
  );
}

export function NotesSection({ consignmentId }: { consignmentId: string }) {
  const { t } = useTranslation();
  const thread = useApi(`/consignments/${consignmentId}/notes`, threadSchema);
  return (
    <Section title={t('consignments.notes')}>
      <QueryResult query={thread}>{({ notes }) => <NoteList notes={notes} />}</QueryResult>
    </Section>
  );
}
