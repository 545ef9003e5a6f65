import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../forms/addressFields';
import { FieldRow, TextField } from '../../forms/fields';
import { TaxIdField } from '../../forms/identifierFields';

export function PartyFields({ prefix }: { prefix: string }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <TextField name={`${prefix}name`} label={t('fields.legalName')} />
        <TaxIdField prefix={prefix} />
      </FieldRow>
      <AddressFields prefix={prefix} />
    </>
  );
}
