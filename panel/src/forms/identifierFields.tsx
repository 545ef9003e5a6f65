import { isSpanishPlate } from '@arriero/core/directory/identifiers';
import { taxIdReplySchema } from '@arriero/core/directory/requests';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { requestJson } from '../api/queries';
import { TextField, type FieldProps } from './fields';

// Foreign tax ids and plates are legitimate, so a failed check is a warning and not an error.

const DEBOUNCE_MS = 600;

function useDebouncedField(name: string): string {
  const value: string | null = useWatch({ name });
  return useDebounce(value?.trim() ?? '', DEBOUNCE_MS)[0];
}

export function TaxIdField({ prefix = '' }: { prefix?: string }) {
  const { t } = useTranslation();
  const query = {
    taxId: useDebouncedField(`${prefix}taxId`),
    country: useDebouncedField(`${prefix}country`),
  };
  const { data } = useQuery({
    queryKey: ['taxId', query],
    queryFn: () => requestJson('/admin/tax-id-check', taxIdReplySchema, { query }),
    enabled: query.taxId !== '',
    staleTime: Infinity,
  });
  const warning = data?.doubtful && t('fields.doubtfulTaxId');
  return <TextField name={`${prefix}taxId`} label={t('fields.taxId')} warning={warning} />;
}

export function PlateField(props: FieldProps & { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const plate = useDebouncedField(props.name);
  const isDoubtful = plate !== '' && !isSpanishPlate(plate);
  return <TextField {...props} warning={isDoubtful && t('fields.doubtfulPlate')} />;
}
