import { useMutation } from '@tanstack/react-query';
import { DropZone, FileTrigger, isFileDropItem, Text, type DropItem } from 'react-aria-components';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { DownloadButton } from '../common/DownloadButton';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { useLanguage } from '../i18n/format';
import { previewImport } from './importApi';
import { ImportConfirmation, ImportFailure } from './ImportReport';

export function ImportPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    mutate,
    variables: selectedFile,
    isPending,
    error,
    data,
  } = useMutation({ mutationFn: previewImport });

  async function previewDroppedFile(items: DropItem[]) {
    const item = items.find(isFileDropItem);
    if (item) mutate(await item.getFile());
  }

  return (
    <Page
      title={t('imports.title')}
      actions={
        <DownloadButton
          path="/admin/imports/template"
          query={{ language }}
          fileName={`${t('imports.templateName')}.csv`}
        >
          {t('imports.template')}
        </DownloadButton>
      }
    >
      <p className="max-w-3xl text-soft">{t('imports.howTo')}</p>
      <DropZone
        onDrop={({ items }) => previewDroppedFile(items)}
        className="flex flex-wrap items-center justify-center gap-3 rounded-2xl border-2 border-dashed border-line p-8 data-[drop-target]:bg-wash data-[focus-visible]:border-pen"
      >
        <Text slot="label" className="min-w-0 font-medium">
          {selectedFile?.name ?? t('imports.drop')}
        </Text>
        <FileTrigger
          acceptedFileTypes={['.csv', '.txt', '.xls', '.xlsx', '.xlsm']}
          onSelect={(files) => files?.[0] && mutate(files[0])}
        >
          <Button variant={data ? 'plain' : 'primary'}>
            {t(selectedFile ? 'imports.chooseAnother' : 'imports.choose')}
          </Button>
        </FileTrigger>
      </DropZone>
      {isPending && <Notice>{t('imports.reading')}</Notice>}
      {error && <ImportFailure error={error} />}
      {data && <ImportConfirmation {...data} />}
    </Page>
  );
}
