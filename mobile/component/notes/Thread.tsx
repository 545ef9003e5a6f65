import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/component/common/Card';
import { EmptyState } from '@/component/common/EmptyState';
import { Section } from '@/component/common/Section';
import { Tag } from '@/component/common/Tag';
import { Text } from '@/component/common/Text';
import { QueryFallback } from '@/component/office/QueryFallback';
import { useFormat } from '@/i18n/useFormat';
import { dotted } from '@/utils/dotted';
import { OwnNoteActions } from './OwnNoteActions';
import type { ThreadView } from './useThread';

export function Thread({ thread: { notes, query, canWrite } }: { thread: ThreadView }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (notes.length === 0) {
    return query.data ? (
      <EmptyState
        icon="comment"
        title={t('office.notes.empty')}
        message={t('office.notes.audience')}
      />
    ) : (
      <QueryFallback query={query} />
    );
  }
  return (
    <Section title={t('office.notes.title')}>
      <Text size="small" color="soft">
        {t('office.notes.audience')}
      </Text>
      {notes.map((note) => (
        <Card key={note.id}>
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <View className="max-w-full">
              <Text weight="bold">{note.authorName}</Text>
              <Text size="small" color="soft">
                {dotted(format.dateTime(note.createdAt), note.editedAt && t('office.notes.edited'))}
              </Text>
            </View>
            {note.isUnsent && (
              <Tag icon="cloud-arrow-up" tone="quiet" label={t('office.notes.unsent')} />
            )}
          </View>
          <Text selectable>{note.text}</Text>
          {canWrite && note.isOwn && <OwnNoteActions note={note} />}
        </Card>
      ))}
    </Section>
  );
}
