import { useState, type ReactNode } from 'react';
import { get, useFormState } from 'react-hook-form';

interface Props {
  title: string;
  /** The contained fields. An error in any of them expands the group. */
  names: string[];
  defaultOpen?: boolean;
  children: ReactNode;
}

/** Rarely used fields, collapsed by default. */
export function CollapsibleFields({ title, names, defaultOpen = false, children }: Props) {
  const { errors } = useFormState();
  const [isOpen, setOpen] = useState(defaultOpen);
  const hasError = names.some((name) => get(errors, name));
  return (
    <details
      open={isOpen || hasError}
      onToggle={({ currentTarget }) => setOpen(currentTarget.open)}
    >
      <summary>{title}</summary>
      <div className="mt-3 space-y-4 border-l-2 border-rule pl-4">{children}</div>
    </details>
  );
}
