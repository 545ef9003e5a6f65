import { revokeRequestSchema } from '@arriero/core/compliance/requests';
import type { LinkKind } from '@arriero/core/consignment/links';
import { hasEnded } from '@arriero/core/consignment/status';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../api/session';
import { Notice } from '../common/Notice';
import { useRouteConsignment } from '../consignments/ConsignmentRoute';
import { FormDialog } from '../forms/Form';

export function RevokeLinkDialog({ kind }: { kind: LinkKind }) {
  const { t } = useTranslation();
  const { id, status } = useRouteConsignment();
  return (
    <FormDialog
      title={t(`compliance.links.revokeTitles.${kind}`)}
      parentPath={`/consignments/${id}`}
      schema={revokeRequestSchema}
      values={{ kind }}
      save={(body) => sendRequest(`/admin/consignments/${id}/revoke-link`, { body })}
      submitLabel={t('compliance.links.revoke')}
      submitVariant="danger"
    >
      <Notice tone="warning">{t('compliance.links.revokeWarning')}</Notice>
      <p>
        {t(hasEnded(status) ? 'compliance.links.noReplacement' : 'compliance.links.replacement')}
      </p>
    </FormDialog>
  );
}
