import { useQuery } from '@tanstack/react-query';
import { I18nProvider } from 'react-aria-components';
import { SignInDialog, SignInPage } from '../account/SignIn';
import { renewSession, useSession } from '../api/session';
import { QueryResult } from '../common/QueryResult';
import { LOCALES, useLanguage } from '../i18n/format';
import { Layout } from './Layout';

function SessionGate() {
  const { user, accessToken } = useSession();
  if (!user) return <SignInPage />;
  return (
    <>
      <Layout />
      {/* A dialog, so that an expired session does not unmount a form with unsaved input. */}
      {!accessToken && <SignInDialog />}
    </>
  );
}

export function App() {
  const language = useLanguage();
  const sessionRestore = useQuery({
    queryKey: ['sessionRestore'],
    queryFn: () => renewSession().then(() => true),
    staleTime: Infinity,
  });
  return (
    <I18nProvider locale={LOCALES[language]}>
      <QueryResult query={sessionRestore}>{() => <SessionGate />}</QueryResult>
    </I18nProvider>
  );
}
