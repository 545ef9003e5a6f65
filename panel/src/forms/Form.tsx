import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getErrorCode } from '../api/http';
import { invalidatePath } from '../api/queries';
import { AlreadyCreatedError } from '../api/useSaveRecord';
import { Button, type ButtonVariant } from '../common/Button';
import { Dialog, Footer, type DialogProps } from '../common/Dialog';
import { ErrorNotice, Notice, type ErrorMessages } from '../common/Notice';
import { useGoBack } from '../common/useGoBack';
import { ConflictsContext } from './conflicts';
import { mergeValues, type Conflicts } from './mergeValues';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useSchemaForm } from './useSchemaForm';

export interface FormProps<Values, Parsed> {
  schema: z.ZodType<Parsed, Values>;
  /** The server's latest values. The form keeps its initial ones, `version` included, until a merge. */
  values: NoInfer<Values>;
  save: (parsed: Parsed) => Promise<unknown>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  cancelLabel?: string;
  errorMessages?: ErrorMessages;
  /** Without it, the form stays open and confirms the save. */
  onSaved?: () => void;
  onCancel?: () => void;
  children: ReactNode;
}

const isStaleVersion = (error: unknown) => getErrorCode(error) === 'stale_version';

/** Validates and saves. A failed save keeps the input. */
export function Form<Values extends FieldValues, Parsed>(props: FormProps<Values, Parsed>) {
  const { schema, values, save, submitVariant = 'primary', onSaved, onCancel, children } = props;
  const { t } = useTranslation();
  const form = useSchemaForm(schema, values);
  const { isDirty, defaultValues = {} } = form.formState;
  const [conflicts, setConflicts] = useState<Conflicts>(new Map());
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (parsed: Parsed) => save(parsed),
    async onSuccess() {
      setConflicts(new Map());
      await invalidatePath();
    },
    async onError(error) {
      if (isStaleVersion(error)) await invalidatePath();
    },
  });

  // An effect, so that `UnsavedChangesGuard` has unmounted before `onSaved` navigates.
  const handleSaved = useEffectEvent(() => (onSaved ? onSaved() : form.reset(values)));
  useEffect(() => {
    if (isSuccess) handleSaved();
  }, [isSuccess]);

  function mergeLatestValues() {
    const result = mergeValues(defaultValues, form.getValues(), values);
    form.reset(values);
    form.reset(result.merged, { keepDefaultValues: true });
    setConflicts(result.conflicts);
    reset();
  }

  const mergeButton = <Button onPress={mergeLatestValues}>{t('common.merge')}</Button>;
  const notices = (
    <>
      {error instanceof AlreadyCreatedError ? (
        <Notice tone="error">{t('common.alreadyCreated')}</Notice>
      ) : (
        <ErrorNotice
          error={error}
          messages={props.errorMessages}
          action={isStaleVersion(error) && mergeButton}
        />
      )}
      {conflicts.size > 0 && !error && <Notice tone="warning">{t('common.conflicts')}</Notice>}
      {isSuccess && !onSaved && !isDirty && <Notice tone="success">{t('common.saved')}</Notice>}
    </>
  );

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={form.handleSubmit((parsed) => !isPending && mutate(parsed))}>
        <ConflictsContext value={conflicts}>
          <div className="space-y-4">{children}</div>
        </ConflictsContext>
        <Footer notice={notices}>
          {onCancel && (
            <Button onPress={onCancel}>{props.cancelLabel ?? t('common.cancel')}</Button>
          )}
          <Button type="submit" variant={submitVariant} isPending={isPending}>
            {props.submitLabel ?? t('common.save')}
          </Button>
        </Footer>
      </form>
      {isDirty && !(isSuccess && onSaved) && <UnsavedChangesGuard />}
    </FormProvider>
  );
}

export type FormDialogProps<Values, Parsed> = FormProps<Values, Parsed> &
  Pick<DialogProps, 'title' | 'width'> & { parentPath: string };

/** A form in a dialog that has its own route under `parentPath`. */
export function FormDialog<Values extends FieldValues, Parsed>({
  title,
  width,
  parentPath,
  ...formProps
}: FormDialogProps<Values, Parsed>) {
  const goBack = useGoBack(parentPath);
  return (
    <Dialog title={title} width={width} onClose={goBack}>
      <Form {...formProps} onSaved={goBack} onCancel={goBack} />
    </Dialog>
  );
}
