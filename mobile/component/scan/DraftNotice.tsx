import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { missingFromTerms } from '@arriero/core/consignment/status';
import { Banner } from '@/component/common/Banner';
import { missingText } from '@/i18n/errorText';

export function DraftNotice({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const missing = missingFromTerms(consignment);

  return (
    <Banner
      tone="notice"
      icon="pen"
      title={t('scan.draftSaved')}
      message={missing.length > 0 ? missingText(t, missing) : t('scan.confirmToStart')}
    />
  );
}
