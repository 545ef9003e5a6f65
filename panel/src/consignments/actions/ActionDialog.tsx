import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/session';
import { FormDialog, type FormDialogProps } from '../../forms/Form';
import { useRouteConsignment } from '../ConsignmentRoute';

type Props<Values, Parsed> = Omit<
  FormDialogProps<Values, Parsed>,
  'title' | 'parentPath' | 'save'
> & {
  action: 'assign' | 'amend' | 'cancel' | 'dismiss-flags';
};

/** Posts its form to the `action` endpoint of the route's consignment. */
export function ActionDialog<Values extends FieldValues, Parsed extends object>({
  action,
  ...dialogProps
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  const { id, number } = useRouteConsignment();
  return (
    <FormDialog<Values, Parsed>
      {...dialogProps}
      title={t(`consignments.decisions.${action}`, { number })}
      parentPath={`/consignments/${id}`}
      save={(body) => sendRequest(`/admin/consignments/${id}/${action}`, { body })}
    />
  );
}
