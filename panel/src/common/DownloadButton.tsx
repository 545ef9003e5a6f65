import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFile, type Download } from '../api/download';
import { Button } from './Button';
import { ErrorDialog } from './ErrorDialog';

export function DownloadButton({ children, ...download }: Download & { children: ReactNode }) {
  const { t } = useTranslation();
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: downloadFile });
  return (
    <>
      <Button isPending={isPending} onPress={() => mutate(download)}>
        {children}
      </Button>
      {error && <ErrorDialog title={t('common.downloadFailed')} error={error} onClose={reset} />}
    </>
  );
}
