import { missingFromEfti } from '@arriero/core/compliance/eftiGaps';
import type { Fault } from '@arriero/core/compliance/verification';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../common/DownloadButton';
import { Notice } from '../common/Notice';
import { Section } from '../common/Page';
import { QueryResult } from '../common/QueryResult';
import { useLanguage } from '../i18n/format';
import { useCompliance } from './useCompliance';

function VerificationResult({ faults }: { faults: Fault[] }) {
  const { t } = useTranslation();
  if (faults.length === 0)
    return <Notice tone="success">{t('compliance.verification.passed')}</Notice>;
  return (
    <Notice tone="error">
      {t('compliance.verification.failed')}
      <ul className="list-disc pl-5">
        {faults.map(({ subject, place, fault }, index) => (
          <li key={index}>
            {t(`compliance.verification.faults.${fault}`, {
              subject: t(`compliance.verification.subjects.${subject}`, { location: place }),
            })}
          </li>
        ))}
      </ul>
    </Notice>
  );
}

function MissingEftiData({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = missingFromEfti(consignment).map((name) => name[language]);
  if (names.length === 0) return null;
  return (
    <details className="text-sm">
      <summary>{t('compliance.efti.missing', { count: names.length })}</summary>
      <ul className="mt-1 list-disc pl-8 text-soft">
        {names.map((name) => (
          <li key={name}>{name}</li>
        ))}
      </ul>
    </details>
  );
}

export function EvidenceSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const { id, number } = consignment;
  return (
    <Section title={t('compliance.evidence.title')}>
      <QueryResult query={useCompliance(id)}>
        {({ faults }) => <VerificationResult faults={faults} />}
      </QueryResult>
      <p className="text-soft">{t('compliance.evidence.contents')}</p>
      <div className="flex flex-wrap gap-3">
        <DownloadButton
          path={`/admin/consignments/${id}/evidence`}
          fileName={`${t('compliance.evidence.title')} ${number}.zip`}
        >
          {t('compliance.evidence.download')}
        </DownloadButton>
        <DownloadButton path={`/admin/consignments/${id}/efti`} fileName={`eFTI ${number}.xml`}>
          {t('compliance.efti.download')}
        </DownloadButton>
      </div>
      <MissingEftiData consignment={consignment} />
    </Section>
  );
}
