import { useId, type InputHTMLAttributes, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Options, type Option } from '../common/filters';
import { useConflictWarning } from './conflicts';
import { useField } from './useSchemaForm';

export interface FieldProps {
  name: string;
  label: string;
  hint?: ReactNode;
  /** Shown beside the field without blocking the save. */
  warning?: string | false;
  /** Replaces the generic text of a validation error. */
  errorMessage?: string;
  /** Runs when the user, not the code, changes the value. */
  onEdit?: (value: string) => void;
}

interface FrameProps extends Pick<
  FieldProps,
  'name' | 'label' | 'hint' | 'warning' | 'errorMessage'
> {
  options?: Option[];
  error?: string;
  children: (control: {
    id: string;
    'aria-labelledby': string;
    'aria-describedby': string;
    'aria-invalid': boolean;
  }) => ReactNode;
}

/** A control's label above it, and its error, warning and hint below. */
export function FieldFrame(props: FrameProps) {
  const { name, label, hint, options, error, children } = props;
  const warning = useConflictWarning(name, options) ?? props.warning;
  const id = useId();
  return (
    <div className="min-w-0">
      <label id={`${id}label`} htmlFor={id} className="control-label">
        {label}
      </label>
      {children({
        id,
        'aria-labelledby': `${id}label`,
        'aria-describedby': `${id}notes`,
        'aria-invalid': Boolean(error),
      })}
      <div id={`${id}notes`} aria-live="polite" className="text-sm *:mt-1">
        {error && <p className="font-medium text-stop">{props.errorMessage ?? error}</p>}
        {!error && warning && (
          <p className="rounded-lg border border-brand bg-wash px-3 py-1.5">{warning}</p>
        )}
        {hint && <p className="text-soft">{hint}</p>}
      </div>
    </div>
  );
}

function useControl({ name, onEdit }: FieldProps) {
  const { error, onChange, ...field } = useField(name);
  const handleChange = ({ target }: { target: { value: string } }) => {
    onChange(target.value);
    onEdit?.(target.value);
  };
  return { error, control: { ...field, onChange: handleChange, className: 'control' } };
}

type InputProps = Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus'
>;

export function TextField(props: FieldProps & InputProps) {
  const { type, inputMode, autoFocus, autoComplete = 'off' } = props;
  const { error, control } = useControl(props);
  return (
    <FieldFrame {...props} error={error}>
      {(aria) => <input {...aria} {...control} {...{ type, inputMode, autoFocus, autoComplete }} />}
    </FieldFrame>
  );
}

export function TextAreaField(props: FieldProps) {
  const { error, control } = useControl(props);
  return (
    <FieldFrame {...props} error={error}>
      {(aria) => <textarea {...aria} {...control} className="control block" rows={2} />}
    </FieldFrame>
  );
}

export function SelectField(props: FieldProps & { options: Option[] }) {
  const { error, control } = useControl(props);
  return (
    <FieldFrame {...props} error={error}>
      {(aria) => (
        <select {...aria} {...control}>
          <Options options={props.options} />
        </select>
      )}
    </FieldFrame>
  );
}

export function CheckField({ name, label, hint }: FieldProps) {
  const { register } = useFormContext();
  return (
    <label className="flex cursor-pointer gap-3 rounded-xl bg-tile px-4 py-3">
      <input type="checkbox" className="mt-1 size-4 shrink-0 accent-ink" {...register(name)} />
      <span>
        <span className="block font-medium">{label}</span>
        <span className="block text-sm text-soft">{hint}</span>
      </span>
    </label>
  );
}

export const FieldGroup = ({ title, children }: { title: string; children: ReactNode }) => (
  <fieldset className="min-w-0">
    <legend className="mb-2 font-bold">{title}</legend>
    <div className="space-y-4">{children}</div>
  </fieldset>
);

/** Fields side by side, as many to a line as fit. */
export const FieldRow = ({ children }: { children: ReactNode }) => (
  <div className="grid grid-cols-[repeat(auto-fit,minmax(8.5rem,1fr))] gap-4">{children}</div>
);
