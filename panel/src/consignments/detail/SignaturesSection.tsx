import type { Consignment } from '@arriero/core/consignment/consignment';
import { currentSignatures, type Signature } from '@arriero/core/consignment/signature';
import { formatCoordinates } from '@arriero/core/directory/coordinates';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../common/Chip';
import { FilePreview } from '../../common/FilePreview';
import { Section } from '../../common/Page';
import { joinParts, useFormat } from '../../i18n/format';

interface SummaryProps {
  signature: Omit<Signature, 'driverId' | 'reservationIds'>;
  isSuperseded?: boolean;
}

export function SignatureSummary({ signature, isSuperseded }: SummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, signerName, signerIdDoc, imageFileId, signedAt } = signature;
  return (
    <div className="flex flex-wrap items-center gap-4">
      <FilePreview
        fileId={imageFileId}
        title={t('consignments.signatureOf', { name: signerName })}
      />
      <div className="min-w-0 grow basis-40">
        <p className="text-sm text-soft">{t(`fields.${role}`)}</p>
        <p className="font-bold">{joinParts(signerName, signerIdDoc)}</p>
        <p className="text-sm text-soft">{format.dateTime(signedAt)}</p>
        <p className="text-sm text-soft">{formatCoordinates(signature)}</p>
      </div>
      {isSuperseded && <Chip>{t('consignments.superseded')}</Chip>}
    </div>
  );
}

export function SignaturesSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const { signatures } = consignment;
  const current = currentSignatures(consignment);
  return (
    <Section title={t('consignments.signatures')}>
      {signatures.length === 0 && <p className="text-soft">{t('consignments.noSignatures')}</p>}
      {signatures.map((signature) => (
        <SignatureSummary
          key={signature.id}
          signature={signature}
          isSuperseded={!current.includes(signature)}
        />
      ))}
    </Section>
  );
}
