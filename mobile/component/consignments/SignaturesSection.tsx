import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Signature } from '@arriero/core/consignment/signature';
import { Fact } from '@/component/common/Fact';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { StoredImage } from '@/component/common/StoredImage';
import { useFormat } from '@/i18n/useFormat';

export function SignaturesSection({ signatures }: { signatures: Signature[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (signatures.length === 0) return null;
  return (
    <Section title={t('detail.signatures')}>
      <RowGroup>
        {signatures.map(({ id, role, signerName, signedAt, imageFileId }) => (
          <View key={id} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Fact
                label={t(`common.signer.${role}`)}
                value={signerName}
                detail={format.dateTime(signedAt)}
              />
            </View>
            <StoredImage
              fileId={imageFileId}
              label={t(`common.signatureOf.${role}`)}
              className="h-16 w-28 rounded-xl bg-pad"
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
