import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { Text } from '@/component/common/Text';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPendingWork, sendNow } from '@/store/syncSlice';
import { ConnectionBanner } from './ConnectionBanner';
import { PendingCard } from './PendingCard';

export function Outbox({ navigation }: ScreenProps<'Outbox'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pending = useAppSelector(selectPendingWork);
  // Refused work goes only by its own Retry, so Send now would do nothing for it.
  const hasWaitingWork = pending.some(({ refusal }) => !refusal);

  const footer = hasWaitingWork ? (
    <Button
      key="send"
      variant="primary"
      icon="cloud-arrow-up"
      label={t('outbox.sendNow')}
      onPress={() => dispatch(sendNow())}
    />
  ) : (
    <Button variant="primary" label={t('common.close')} onPress={navigation.goBack} />
  );

  return (
    <Screen header={<Header title={t('outbox.title')} />} footer={footer}>
      {pending.length > 0 ? (
        <ConnectionBanner />
      ) : (
        <EmptyState icon="check" title={t('outbox.allSent')} message={t('outbox.allSentHint')} />
      )}
      {pending.map((work) => (
        <PendingCard key={work.id} work={work} />
      ))}
      {hasWaitingWork && (
        <Text size="small" color="soft">
          {t('outbox.howItGoes')}
        </Text>
      )}
    </Screen>
  );
}
