import { decaStateOf } from '@arriero/core/compliance/deca';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '../common/FilePreview';
import { Notice } from '../common/Notice';
import { Section } from '../common/Page';
import { useFormat, useLanguage } from '../i18n/format';
import { getMissingDecaData } from './missingDecaData';
import { useCompliance } from './useCompliance';

export function MissingDecaDataNotice({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = getMissingDecaData(consignment).map((name) => name[language]);
  if (names.length === 0) return null;
  return <Notice tone="warning">{t('compliance.deca.missing', { names })}</Notice>;
}

export function DecaSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const versions = useCompliance(consignment.id).data?.decaVersions ?? [];
  const state = decaStateOf(consignment);
  const isAwaitingAssignment = state === 'unpublished' && consignment.status === 'draft';
  return (
    <Section title={t('compliance.deca.title')}>
      <p className="text-soft">
        {t(`compliance.deca.states.${isAwaitingAssignment ? 'draft' : state}`)}
      </p>
      <ol className="space-y-2 empty:hidden">
        {versions.toReversed().map(({ number, issuedAt, fileId }) => {
          const label = t('compliance.deca.version', { number });
          return (
            <li key={number} className="flex flex-wrap items-baseline justify-between gap-x-3">
              <FilePreview fileId={fileId} title={`DeCA ${consignment.number}, ${label}`}>
                {label}
              </FilePreview>
              <span className="text-sm text-soft">{format.dateTime(issuedAt)}</span>
            </li>
          );
        })}
      </ol>
    </Section>
  );
}
