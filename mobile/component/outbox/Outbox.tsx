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
  const header = <Header title={t('outbox.title')} />;

  if (pending.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button variant="primary" label={t('common.close')} onPress={navigation.goBack} />}
      >
        <EmptyState icon="check" title={t('outbox.allSent')} message={t('outbox.allSentHint')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          key="send"
          variant="primary"
          icon="cloud-arrow-up"
          label={t('outbox.sendNow')}
          onPress={() => dispatch(sendNow())}
        />
      }
    >
      <ConnectionBanner />
      {pending.map((work) => (
        <PendingCard key={work.id} work={work} />
      ))}
      <Text size="small" color="soft">
        {t('outbox.howItGoes')}
      </Text>
    </Screen>
  );
}
