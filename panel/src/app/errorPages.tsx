import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';

export function NotFoundPage() {
  const { t } = useTranslation();
  const listLink = <LinkButton to="/consignments">{t('consignments.showList')}</LinkButton>;
  return (
    <Page title={t('common.notFound')}>
      <Notice action={listLink}>{t('problems.codes.not_found')}</Notice>
    </Page>
  );
}

export function CrashPage() {
  const { t } = useTranslation();
  const reloadButton = <Button onPress={() => location.reload()}>{t('common.retry')}</Button>;
  return (
    <main className="mx-auto max-w-2xl p-8">
      <Page title={t('common.crashed')}>
        <Notice tone="error" action={reloadButton}>
          {t('problems.codes.internal')}
        </Notice>
      </Page>
    </main>
  );
}
