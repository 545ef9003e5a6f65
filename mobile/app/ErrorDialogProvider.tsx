import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/component/common/Dialog';
import { ShowErrorContext } from '@/context/ShowErrorContext';
import { errorText } from '@/i18n/errorText';
import { failureOf, type Failure } from '@/services/failure';

export function ErrorDialogProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<Failure | null>(null);
  const show = useCallback((error: unknown) => setFailure(failureOf(error)), []);
  const isTooEarly = failure?.code === 'incomplete';

  return (
    <ShowErrorContext value={show}>
      {children}
      {failure && (
        <Dialog
          icon={isTooEarly ? 'hand' : 'exclamation'}
          tone={isTooEarly ? 'notice' : 'stop'}
          title={t(isTooEarly ? 'problems.notYet' : 'problems.title')}
          message={errorText(t, failure)}
          onClose={() => setFailure(null)}
        />
      )}
    </ShowErrorContext>
  );
}
