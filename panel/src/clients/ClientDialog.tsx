import { clientSchema, type Client } from '@arriero/core/directory/records';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useSaveRecord } from '../api/useSaveRecord';
import { PlaceFields } from '../forms/addressFields';
import { CheckField, FieldRow, SelectField, TextField } from '../forms/fields';
import { FormDialog } from '../forms/Form';
import { TaxIdField } from '../forms/identifierFields';
import { flattenCoordinates, placeFields, toPlaceValues } from '../forms/placeValues';
import { useRecordId } from '../forms/useRecordId';

const kindSchema = clientSchema.shape.kind;

const clientFormSchema = clientSchema
  .omit({ companyId: true, lat: true, lng: true })
  .partial({ version: true })
  .extend(placeFields)
  .transform(flattenCoordinates);

export function ClientDialog({ client }: { client?: Client }) {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const saveClient = useSaveRecord('/admin/clients');
  const values = {
    id: useRecordId(client),
    version: client?.version,
    name: client?.name ?? '',
    taxId: client?.taxId ?? '',
    kind: client?.kind ?? kindSchema.catch('shipper').parse(searchParams.get('kind')),
    archived: client?.archived ?? false,
    ...toPlaceValues(client),
  };
  const kindOptions = kindSchema.options.map((value) => ({ value, label: t(`fields.${value}`) }));
  return (
    <FormDialog
      title={t(client ? 'clients.edit' : 'clients.new')}
      width="medium"
      parentPath="/clients"
      schema={clientFormSchema}
      values={values}
      save={saveClient}
    >
      <TextField name="name" label={t('fields.legalName')} autoFocus />
      <FieldRow>
        <TaxIdField />
        <SelectField name="kind" label={t('clients.kind')} options={kindOptions} />
      </FieldRow>
      <PlaceFields />
      {client && (
        <CheckField name="archived" label={t('fields.archived')} hint={t('fields.archivedHint')} />
      )}
    </FormDialog>
  );
}
