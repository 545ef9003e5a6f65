import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, Footer } from './Dialog';
import { ErrorNotice } from './Notice';

interface Props {
  title: string;
  error: unknown;
  onClose: () => void;
}

export function ErrorDialog({ title, error, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <ErrorNotice error={error} />
      <Footer>
        <Button onPress={onClose}>{t('common.close')}</Button>
      </Footer>
    </Dialog>
  );
}
