import { useWatch, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftFormValues } from '@arriero/core/scan/draft/form';
import type { FieldProps } from '@/component/common/Field';
import { FormField } from '@/component/common/FormField';
import { useDraftContext } from './DraftContext';

interface Props extends FieldProps {
  name: FieldPathByValue<DraftFormValues, string | null | undefined>;
  /** The draft can be saved without this field, but not confirmed. */
  isRequired?: boolean;
}

export function DraftField({ name, isRequired, ...props }: Props) {
  const { t } = useTranslation();
  const { form, getWarning } = useDraftContext();
  const value = useWatch({ control: form.control, name }) ?? '';
  const isMissing = isRequired && value.trim() === '';

  return (
    <FormField
      control={form.control}
      name={name}
      warning={isMissing ? t('scan.requiredField') : getWarning(name, value)}
      autoCorrect={false}
      {...props}
    />
  );
}
