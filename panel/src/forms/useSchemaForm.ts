import { faultOf, faultSchema } from '@arriero/core/typed/faults';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

// A field's error is stored as "<fault> <limit>" and translated on render, so it follows the language.

export const useSchemaForm = <Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  values: Values,
) =>
  useForm<Values, unknown, Parsed>({
    defaultValues: values as DefaultValues<Values>,
    resolver: zodResolver(schema, {
      error(issue) {
        const { fault, limit = '' } = faultOf(issue);
        return `${fault} ${limit}`;
      },
    }),
  });

export function useField(name: string) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const [fault, limit] = fieldState.error?.message?.split(' ') ?? [];
  const error =
    fault && t(`problems.faults.${faultSchema.catch('invalid').parse(fault)}`, { limit });
  return { ...field, value: field.value ?? '', error };
}
