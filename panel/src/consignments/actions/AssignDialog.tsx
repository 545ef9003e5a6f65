import { REASON_CHARACTERS } from '@arriero/core/consignment/consignment';
import { assignRequestSchema } from '@arriero/core/consignment/officeRequests';
import { id, text } from '@arriero/core/fields';
import { useTranslation } from 'react-i18next';
import { useUsers } from '../../api/records';
import { QueryResult } from '../../common/QueryResult';
import { TextField } from '../../forms/fields';
import { useRouteConsignment } from '../ConsignmentRoute';
import { DriverField } from '../transportFields';
import { ActionDialog } from './ActionDialog';

/** Changing the driver of a signed note is an amendment, which requires a reason. */
const createAssignSchema = (isSigned: boolean) =>
  assignRequestSchema.extend({
    driverId: id.nullable().pipe(id),
    reason: text(REASON_CHARACTERS).min(isSigned ? 1 : 0),
  });

export function AssignDialog() {
  const { t } = useTranslation();
  const { version, driverId, signatures } = useRouteConsignment();
  const isSigned = signatures.length > 0;
  return (
    <ActionDialog
      action="assign"
      schema={createAssignSchema(isSigned)}
      values={{ version, driverId, reason: '' }}
      submitLabel={t('consignments.assign')}
      errorMessages={{ not_found: t('consignments.driverUnavailable') }}
    >
      <QueryResult query={useUsers()}>{({ users }) => <DriverField users={users} />}</QueryResult>
      <TextField
        name="reason"
        label={t('fields.reason')}
        hint={t(isSigned ? 'consignments.reasonPrinted' : 'consignments.reasonOptional')}
      />
    </ActionDialog>
  );
}
