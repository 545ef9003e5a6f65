import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Screen } from '@/component/common/Screen';

/** Shown in place of the app when its storage cannot be read or a screen fails to draw. */
export function Breakdown({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button variant="primary" label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState icon="wrench" title={t('problems.crashed')} message={t('problems.crashedHint')} />
    </Screen>
  );
}
