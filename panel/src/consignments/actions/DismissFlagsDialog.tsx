import { decisionRequestSchema } from '@arriero/core/consignment/officeRequests';
import { useTranslation } from 'react-i18next';
import { TextAreaField } from '../../forms/fields';
import { useRouteConsignment } from '../ConsignmentRoute';
import { ActionDialog } from './ActionDialog';

export function DismissFlagsDialog() {
  const { t } = useTranslation();
  const { version } = useRouteConsignment();
  return (
    <ActionDialog
      action="dismiss-flags"
      schema={decisionRequestSchema}
      values={{ version, reason: '' }}
      submitLabel={t('consignments.dismiss')}
    >
      <p>{t('consignments.dismissHint')}</p>
      <TextAreaField
        name="reason"
        label={t('consignments.resolution')}
        hint={t('consignments.reasonOptional')}
      />
    </ActionDialog>
  );
}
