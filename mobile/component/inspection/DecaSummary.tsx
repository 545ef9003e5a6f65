import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DECA_FIELDS, DECA_LABELS, decaDataOf } from '@arriero/core/compliance/deca';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Fact } from '@/component/common/Fact';
import { QrCode } from '@/component/common/QrCode';
import { RowGroup } from '@/component/common/RowGroup';
import { Text } from '@/component/common/Text';
import { useLanguage } from '@/i18n/i18n';
import { ControlDocumentNotice } from './ControlDocumentNotice';

/** With its quiet zone and the screen margins, it fits a 360 pt wide phone. */
const QR_CODE_SIZE = 280;

export function DecaSummary({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { number, decaUrl } = consignment;
  const decaData = decaDataOf(consignment);

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 py-3">
      <Text size="lead" weight="heavy" className="text-center">
        {t('inspection.caption', { number })}
      </Text>
      {decaUrl ? (
        <QrCode value={decaUrl} label={t('inspection.qrCode')} size={QR_CODE_SIZE} />
      ) : null}
      <ControlDocumentNotice consignment={consignment} />
      <RowGroup>
        {DECA_FIELDS.filter((field) => decaData[field]).map((field) => (
          <Fact key={field} label={DECA_LABELS[field][language]} value={decaData[field]} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
