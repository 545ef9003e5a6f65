import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../common/Button';
import { Dialog, Footer } from '../common/Dialog';

const confirmUnload = (event: BeforeUnloadEvent) => event.preventDefault();

/** While mounted, navigation and page unload require confirmation. */
export function UnsavedChangesGuard() {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useBeforeUnload(confirmUnload);
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title={t('common.discard.title')} onClose={blocker.reset}>
      <p>{t('common.discard.message')}</p>
      <Footer>
        <Button variant="danger" onPress={blocker.proceed}>
          {t('common.discard.leave')}
        </Button>
        <Button variant="primary" onPress={blocker.reset}>
          {t('common.discard.stay')}
        </Button>
      </Footer>
    </Dialog>
  );
}
