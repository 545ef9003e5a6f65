import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/component/common/Button';
import { Card } from '@/component/common/Card';
import { Tag } from '@/component/common/Tag';
import { Text } from '@/component/common/Text';
import { useAttempt } from '@/component/common/useAttempt';
import { useSummary } from '@/component/consignments/useSummary';
import { SharePdfButton } from '@/component/documents/SharePdfButton';
import { errorText } from '@/i18n/errorText';
import { useFormat } from '@/i18n/useFormat';
import type { PendingWork } from '@/services/sync/snapshot';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryWork } from '@/store/syncSlice';
import { dotted } from '@/utils/dotted';
import { useNow } from '@/utils/useNow';
import { describeItem } from './describeItem';

function LastTry({ work: { lastTriedAt, lastError, refusal } }: { work: PendingWork }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const serverFailed =
    !refusal && (lastError?.code === 'internal' || lastError?.code === 'unavailable');
  return (
    <Text size="small" color="soft">
      {lastTriedAt
        ? t('outbox.lastTried', { ago: format.ago(lastTriedAt, now) })
        : t('outbox.notTried')}
      {serverFailed && ` ${t('outbox.serverDown')}`}
    </Text>
  );
}

export function PendingCard({ work }: { work: PendingWork }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const format = useFormat();
  const summary = useSummary();
  const { id, kind, number, items, refusal, pdfFileId } = work;
  const consignment = useAppSelector((state) => selectConsignment(state, id));
  // Any other record is replaced whole by each write, so only its last item describes it.
  const describedItems = kind === 'consignment' ? items : items.slice(-1);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text weight="bold">{(kind === 'consignment' && number) || t(`outbox.kind.${kind}`)}</Text>
        {refusal ? (
          <Tag icon="triangle-exclamation" tone="stop" label={t('outbox.refused')} />
        ) : (
          <Tag icon="clock" tone="plain" label={t('outbox.waiting')} />
        )}
      </View>
      {consignment && (
        <Text size="title" weight="heavy">
          {summary.route(consignment)}
        </Text>
      )}
      <Text>{dotted(...new Set(describedItems.map((item) => describeItem(item, t, format))))}</Text>
      <LastTry work={work} />
      {refusal && (
        <>
          <Text weight="bold" color="stop">
            {errorText(t, refusal)}
          </Text>
          <Text size="small">{t('outbox.refusedHint')}</Text>
          <Button
            icon="rotate-right"
            label={t('common.retry')}
            onPress={() => attempt(() => dispatch(retryWork(id)).unwrap())}
          />
        </>
      )}
      {consignment && pdfFileId && <SharePdfButton consignment={{ ...consignment, pdfFileId }} />}
    </Card>
  );
}
