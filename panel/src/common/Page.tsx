import { useId, type ReactNode } from 'react';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export const Page = ({ title, badge, actions, children }: Props & { badge?: ReactNode }) => (
  <div className="flex flex-col gap-5">
    <title>{`${title} · Arriero`}</title>
    <header className="flex min-h-10 flex-wrap items-center justify-between gap-3">
      <h1 className="text-2xl font-bold">{title}</h1>
      {badge}
      <div className="flex flex-wrap items-center gap-2 sm:ml-auto sm:gap-3">{actions}</div>
    </header>
    {children}
  </div>
);

export function Section({ title, actions, children }: Props) {
  const id = useId();
  return (
    <section aria-labelledby={id} className="min-w-0 space-y-4 rounded-2xl border border-rule p-5">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <h2 id={id} className="text-lg font-bold">
          {title}
        </h2>
        {actions}
      </div>
      {children}
    </section>
  );
}
