import { useTranslation } from 'react-i18next';
import { decaStateOf, missingFromDeca } from '@arriero/core/compliance/deca';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Banner } from '@/component/common/Banner';
import { listText } from '@/i18n/errorText';
import { useLanguage } from '@/i18n/i18n';

/** Warns that a required DeCA is unpublished or incomplete. It blocks no status transition. */
export function ControlDocumentNotice({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const decaState = decaStateOf(consignment);
  if (decaState === 'notNeeded' || consignment.status === 'draft') return null;

  const missingFields = missingFromDeca(consignment).map((field) => field[language]);
  return (
    <>
      {decaState !== 'published' && (
        <Banner
          tone="stop"
          icon="qrcode"
          title={t(`inspection.${decaState}.title`)}
          message={t(`inspection.${decaState}.message`)}
        />
      )}
      {missingFields.length > 0 && (
        <Banner
          tone="notice"
          icon="triangle-exclamation"
          title={t('inspection.incomplete.title', { list: listText(t, missingFields) })}
          message={t('inspection.incomplete.message')}
        />
      )}
    </>
  );
}
