import { formatCoordinates, parseCoordinates } from '@arriero/core/directory/coordinates';
import { countryName } from '@arriero/core/directory/countries';
import { ROAD_COUNTRIES } from '@arriero/core/roadCountries';
import { useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/format';
import { FieldRow, SelectField, TextField, type FieldProps } from './fields';

/** `prefix` is the path of the object that holds the fields, with its dot: `shipper.`. */
interface Props extends Pick<FieldProps, 'onEdit'> {
  prefix?: string;
}

function CountryField(props: FieldProps) {
  const language = useLanguage();
  const selected: string = useWatch({ name: props.name });
  const options = useMemo(
    () =>
      [...new Set(['', selected, ...ROAD_COUNTRIES])]
        .map((value) => ({ value, label: value && countryName(value, language) }))
        .sort((left, right) => left.label.localeCompare(right.label, language)),
    [selected, language],
  );
  return <SelectField {...props} options={options} />;
}

export function AddressFields({ prefix = '', onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField name={`${prefix}address`} label={t('fields.address')} onEdit={onEdit} />
      <FieldRow>
        <TextField name={`${prefix}postcode`} label={t('fields.postcode')} onEdit={onEdit} />
        <TextField name={`${prefix}town`} label={t('fields.town')} onEdit={onEdit} />
        <CountryField name={`${prefix}country`} label={t('fields.country')} onEdit={onEdit} />
      </FieldRow>
    </>
  );
}

/** A loading or unloading site: address, coordinates and contact. */
export function PlaceFields({ prefix = '' }: Props) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const name = `${prefix}coordinates`;
  const coordinatesText: string = useWatch({ name });
  const address: string = useWatch({ name: `${prefix}address` });
  const [wasCleared, setCleared] = useState(false);

  // Stale coordinates would send the truck to the old address.
  function clearCoordinates() {
    if (!coordinatesText) return;
    setValue(name, '', { shouldDirty: true });
    setCleared(true);
  }

  function getMessages(): Pick<FieldProps, 'hint' | 'warning'> {
    if (!coordinatesText.trim()) {
      const warning = t(wasCleared ? 'fields.coordinatesCleared' : 'fields.noCoordinates');
      return { hint: t('fields.coordinatesHint'), warning: Boolean(address) && warning };
    }
    const parsed = parseCoordinates(coordinatesText);
    if (typeof parsed === 'string') return { warning: t(`problems.faults.${parsed}`) };
    const formatted = formatCoordinates(parsed);
    return { hint: formatted !== coordinatesText && t('fields.pinRead', { pin: formatted }) };
  }

  return (
    <>
      <AddressFields prefix={prefix} onEdit={clearCoordinates} />
      <TextField name={name} label={t('fields.coordinates')} {...getMessages()} />
      <FieldRow>
        <TextField name={`${prefix}contactName`} label={t('fields.contactName')} />
        <TextField name={`${prefix}contactPhone`} label={t('fields.contactPhone')} type="tel" />
      </FieldRow>
    </>
  );
}
