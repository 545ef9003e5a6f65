import { useId, useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';

/** Filters are stored in the query string, so that a view survives reloading and can be shared. */
function useFilter(name: string) {
  const [params, setParams] = useSearchParams();
  const urlValue = params.get(name) ?? '';
  // The router updates the URL asynchronously, and a controlled input must update synchronously.
  const [pendingValue, setPendingValue] = useState<string>();
  if (pendingValue === urlValue) setPendingValue(undefined);

  function setValue(value: string) {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setPendingValue(value);
    setParams(next, { replace: true, preventScrollReset: true });
  }
  return [pendingValue ?? urlValue, setValue] as const;
}

export interface Option {
  value: string;
  label: string;
}

interface Props {
  name: string;
  label: string;
}

export const Filters = ({ children }: { children: ReactNode }) => (
  <div role="search" className="flex flex-wrap items-end gap-2 text-sm">
    {children}
  </div>
);

interface InputFilterProps extends Props {
  type: 'search' | 'date';
  placeholder?: string;
}

export function InputFilter({ name, label, type, placeholder }: InputFilterProps) {
  const [value, setValue] = useFilter(name);
  const id = useId();
  return (
    <div
      className={
        type === 'search' ? 'grow basis-full sm:basis-64 md:max-xl:basis-96' : 'w-36 max-sm:grow'
      }
    >
      <label htmlFor={id} className="control-label">
        {label}
      </label>
      <input
        id={id}
        type={type}
        placeholder={placeholder}
        maxLength={120}
        className="control"
        value={value}
        onChange={({ target }) => setValue(target.value)}
      />
    </div>
  );
}

export const Options = ({ options }: { options: Option[] }) =>
  options.map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));

export function SelectFilter({ name, label, options }: Props & { options: Option[] }) {
  const [value, setValue] = useFilter(name);
  const id = useId();
  return (
    <div className="max-sm:w-36 max-sm:grow sm:max-w-44">
      <label htmlFor={id} className="control-label">
        {label}
      </label>
      <select
        id={id}
        className="control"
        value={value}
        onChange={({ target }) => setValue(target.value)}
      >
        <Options options={options} />
      </select>
    </div>
  );
}

export function CheckFilter({ name, label }: Props) {
  const [value, setValue] = useFilter(name);
  return (
    <label className="flex min-h-10 cursor-pointer items-center gap-2 rounded-lg border border-line px-3 has-[:checked]:bg-wash">
      <input
        type="checkbox"
        className="size-4 accent-ink"
        checked={value === 'true'}
        onChange={({ target }) => setValue(target.checked ? 'true' : '')}
      />
      {label}
    </label>
  );
}
