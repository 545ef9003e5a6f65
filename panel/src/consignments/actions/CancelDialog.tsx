import { decisionRequestSchema } from '@arriero/core/consignment/officeRequests';
import { useTranslation } from 'react-i18next';
import { TextAreaField } from '../../forms/fields';
import { useRouteConsignment } from '../ConsignmentRoute';
import { ActionDialog } from './ActionDialog';

export function CancelDialog() {
  const { t } = useTranslation();
  const { version } = useRouteConsignment();
  return (
    <ActionDialog
      action="cancel"
      schema={decisionRequestSchema}
      values={{ version, reason: '' }}
      submitLabel={t('consignments.cancel')}
      submitVariant="danger"
      cancelLabel={t('consignments.keep')}
    >
      <p>{t('consignments.cancelHint')}</p>
      <TextAreaField
        name="reason"
        label={t('fields.reason')}
        hint={t('consignments.reasonOnDeca')}
      />
    </ActionDialog>
  );
}
