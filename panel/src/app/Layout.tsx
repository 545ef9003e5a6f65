import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { SignOutButton } from '../account/SignOutButton';
import { useCompany } from '../api/records';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { LanguageSwitch } from '../common/LanguageSwitch';
import { Notice } from '../common/Notice';

const SECTIONS = [
  'consignments',
  'clients',
  'vehicles',
  'users',
  'expenses',
  'company',
  'account',
] as const;

function Sidebar() {
  const { t } = useTranslation();
  const company = useCompany().data;
  return (
    <header className="bg-night text-white lg:w-56 lg:shrink-0">
      <div className="flex flex-wrap items-center gap-y-1 px-1 py-2 max-sm:text-sm sm:p-3 lg:sticky lg:top-0 lg:h-screen lg:flex-col lg:flex-nowrap lg:items-stretch lg:gap-y-4 lg:overflow-y-auto lg:pt-6">
        <div className="grow px-3 lg:grow-0">
          <p className="text-2xl font-extrabold text-brand">Arriero</p>
          <p className="h-5 truncate text-sm text-rule max-sm:hidden">{company?.name}</p>
        </div>
        <nav className="flex w-full flex-wrap max-lg:order-last lg:grow lg:flex-col lg:flex-nowrap lg:gap-0.5">
          {SECTIONS.map((section) => (
            <NavLink key={section} to={`/${section}`} className="sidebar-item">
              {t(`${section}.title`)}
            </NavLink>
          ))}
        </nav>
        <div className="flex flex-wrap items-center lg:block">
          <LanguageSwitch />
          <SignOutButton />
        </div>
      </div>
    </header>
  );
}

export function Layout() {
  const { t } = useTranslation();
  const { isInterrupted } = useLiveUpdates();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <div className="min-h-screen lg:flex">
      <button
        type="button"
        className="fixed left-2 top-2 z-10 -translate-y-20 rounded-lg bg-brand px-4 py-2 font-bold focus:translate-y-0"
        onClick={() => mainRef.current?.focus()}
      >
        {t('common.skipToContent')}
      </button>
      <Sidebar />
      <main
        ref={mainRef}
        tabIndex={-1}
        className="min-w-0 max-w-[96rem] grow space-y-5 p-4 outline-none sm:p-6 lg:px-8"
      >
        {isInterrupted && <Notice tone="warning">{t('common.interrupted')}</Notice>}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
