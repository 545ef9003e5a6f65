import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { NotePane } from '@/component/documents/NotePane';
import { LoadedPdf } from '@/component/documents/PdfPane';
import { SharePdfButton } from '@/component/documents/SharePdfButton';
import { openFile } from '@/store/files';
import { useLoaded } from '@/store/useLoaded';

function Mismatch({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 py-2">
      <View role="alert" accessible className="items-center gap-3 rounded-2xl bg-stop p-5">
        <Icon name="triangle-exclamation" size={48} color="white" />
        <Text size="title" weight="heavy" color="white" className="text-center">
          {t('office.document.mismatch')}
        </Text>
        <Text color="white" className="text-center">
          {t('office.document.mismatchHint')}
        </Text>
      </View>
      <Button icon="rotate-right" label={t('office.document.downloadAgain')} onPress={onRetry} />
    </ScrollView>
  );
}

/** The file is asked for by `docHash`, and the file store refuses bytes with any other hash. */
function CheckedPdf({ consignment, docHash }: { consignment: Consignment; docHash: string }) {
  const { t } = useTranslation();
  const pdf = useLoaded(openFile, docHash);
  if (pdf.failure?.code === 'hash_mismatch') return <Mismatch onRetry={pdf.retry} />;
  if (!pdf.value) return <LoadedPdf {...pdf} />;

  return (
    <>
      <View className="px-4 pb-3 pt-2">
        <Banner
          icon="circle-check"
          tone="ok"
          title={t('office.document.verified')}
          message={t('office.document.verifiedHint', { start: docHash.slice(0, 8) })}
        />
      </View>
      <LoadedPdf {...pdf} />
      <View className="px-4 py-3">
        <SharePdfButton consignment={consignment} />
      </View>
    </>
  );
}

export function OfficeDocument({ consignment }: { consignment: Consignment }) {
  return consignment.docHash ? (
    <CheckedPdf consignment={consignment} docHash={consignment.docHash} />
  ) : (
    <NotePane consignment={consignment} />
  );
}
