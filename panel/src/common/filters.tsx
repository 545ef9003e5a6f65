import { useState, type ReactNode } from 'react';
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
  <div role="search" className="flex flex-wrap items-end gap-3">
    {children}
  </div>
);

const Caption = ({ children }: { children: string }) => (
  <span className="mb-1 block text-sm font-medium">{children}</span>
);

export function InputFilter({ name, label, type }: Props & { type: 'search' | 'date' }) {
  const [value, setValue] = useFilter(name);
  return (
    <label className={type === 'search' ? 'grow basis-72' : 'w-40'}>
      <Caption>{label}</Caption>
      <input
        type={type}
        maxLength={120}
        className="control"
        value={value}
        onChange={({ target }) => setValue(target.value)}
      />
    </label>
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
  return (
    <label className="max-w-48">
      <Caption>{label}</Caption>
      <select className="control" value={value} onChange={({ target }) => setValue(target.value)}>
        <Options options={options} />
      </select>
    </label>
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
