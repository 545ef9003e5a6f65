import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A form checked by the schema that the server uses, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useTranslation();

  const error: z.core.$ZodErrorMap = (issue) => {
    if (issue.code === 'too_small' && issue.origin === 'string') {
      return issue.minimum === 1
        ? t('common.field.required')
        : t('common.field.tooShort', { minimum: String(issue.minimum) });
    }
    return issue.code === 'too_big' && issue.origin === 'string'
      ? t('common.field.tooLong', { maximum: String(issue.maximum) })
      : t('common.field.invalid');
  };

  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error }),
    defaultValues,
  });
}
