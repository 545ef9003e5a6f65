import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { doubtfulFields, isBlank, type ScannedNote } from '@arriero/core/scan/recognition';
import { Photo } from '@/component/common/Photo';
import { Text } from '@/component/common/Text';

function getInstructions(t: TFunction, source: Consignment | ScannedNote): string {
  if (!('recognition' in source)) return t('scan.finishDraft');
  if (isBlank(source.recognition)) return t('scan.unreadable');
  return doubtfulFields(source.recognition).length > 0 ? t('scan.checkMarked') : t('scan.checkAll');
}

/** The photo of the paper note, beside what the driver should do with the form. */
export function ScanSummary({ source }: { source: Consignment | ScannedNote }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border-2 border-brand bg-wash p-2.5">
      {source.scanFileId && (
        <Photo fileId={source.scanFileId} label={t('scan.photo')} className="h-24 w-[72px]" />
      )}
      <Text role="status" size="small" weight="bold" className="flex-1">
        {getInstructions(t, source)}
      </Text>
    </View>
  );
}
