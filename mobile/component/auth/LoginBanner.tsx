import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import { SignInAgain } from './SignInAgain';

/** The server no longer takes this login. Work goes on, and only sending waits for the password. */
export function LoginBanner({ login }: { login: 'ended' | 'disabled' }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Banner
        icon={login === 'ended' ? 'key' : 'user-lock'}
        tone="stop"
        title={t(`auth.${login}`)}
        message={t(`auth.${login}Hint`)}
        onPress={() => setAsking(true)}
      />
      {isAsking && <SignInAgain onClose={() => setAsking(false)} />}
    </>
  );
}
