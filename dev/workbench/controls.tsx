import type { ReactNode } from 'react';

const ROW = 'flex min-h-9 items-center justify-between gap-3';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2 className="mb-1 text-base font-bold">{title}</h2>
      {children}
    </section>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label className={`${ROW} cursor-pointer`}>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
        className="h-6 w-10 cursor-pointer appearance-none rounded-full bg-line p-1 before:block before:h-4 before:w-4 before:rounded-full before:bg-white before:transition checked:bg-ink checked:before:translate-x-4 checked:before:bg-brand"
      />
    </label>
  );
}

export function Choice<Value extends string>({
  label,
  value,
  onChange,
  options,
}: ControlProps<Value> & { options: [value: string, name: string][] }) {
  return (
    <label className={ROW}>
      {label}
      <select
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
        className="h-8 w-40 rounded-lg border border-line bg-white px-2"
      >
        {options.map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Lamp({ label, on }: { label: string; on: boolean }) {
  return (
    <p className="flex justify-between py-1 text-soft">
      {label}
      <b className={on ? 'text-ok' : undefined}>{on ? '● Yes' : 'No'}</b>
    </p>
  );
}
