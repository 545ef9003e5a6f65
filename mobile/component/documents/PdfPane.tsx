import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Loading } from '@/component/common/Loading';
import { useDevice } from '@/context/DeviceContext';
import { errorText } from '@/i18n/errorText';
import type { OpenFile } from '@/services/files/fileStore';
import { openFile } from '@/store/files';
import { useLoaded, type Loaded } from '@/store/useLoaded';

/** Fills its parent with a PDF, or with why it cannot be shown. */
export function LoadedPdf({ value: file, failure, retry }: Loaded<OpenFile>) {
  const { t } = useTranslation();
  const { PdfView } = useDevice().views;
  const [unreadable, setUnreadable] = useState<OpenFile | null>(null);

  if (failure || file === unreadable) {
    return (
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState
          icon="file-pdf"
          title={t('documents.unavailable')}
          message={errorText(t, failure)}
        >
          <Button icon="rotate-right" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </ScrollView>
    );
  }
  if (!file) return <Loading label={t('documents.opening')} />;
  return (
    <View className="flex-1 bg-rule">
      <PdfView uri={file.uri} onError={() => setUnreadable(file)} />
    </View>
  );
}

export function PdfPane({ fileId }: { fileId: string }) {
  return <LoadedPdf {...useLoaded(openFile, fileId)} />;
}
