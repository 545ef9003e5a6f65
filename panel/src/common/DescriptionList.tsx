import type { ReactNode } from 'react';

export type DescriptionItem = [label: string, value: ReactNode];

/** Labelled values. Items with an empty value are omitted. */
export const DescriptionList = ({ items }: { items: DescriptionItem[] }) => (
  <dl className="space-y-1.5 empty:hidden">
    {items
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <div key={label} className="grid gap-x-3 sm:grid-cols-[9rem_minmax(0,1fr)]">
          <dt className="text-soft">{label}</dt>
          <dd className="min-w-0 whitespace-pre-line">{value}</dd>
        </div>
      ))}
  </dl>
);

export const Hash = ({ children }: { children: string }) => (
  <code className="break-all text-xs text-soft">{children}</code>
);
