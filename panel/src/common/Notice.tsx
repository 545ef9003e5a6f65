import { Refusal, type RefusalCode } from '@arriero/core/refusal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateProblem } from '../i18n/translateProblem';

const TONE_CLASSES = {
  info: 'border-tile bg-tile',
  success: 'border-ok font-medium text-ok',
  warning: 'border-brand bg-wash',
  error: 'border-stop bg-white font-medium text-stop',
};

interface NoticeProps {
  tone?: keyof typeof TONE_CLASSES;
  action?: ReactNode;
  children: ReactNode;
}

export const Notice = ({ tone = 'info', action, children }: NoticeProps) => (
  <div
    role={tone === 'error' ? 'alert' : 'status'}
    className={`flex flex-wrap items-center gap-3 rounded-xl border-2 px-4 py-2.5 ${TONE_CLASSES[tone]}`}
  >
    <div className="min-w-0 grow basis-64">{children}</div>
    {action}
  </div>
);

/** Replaces the generic message of the given error codes. */
export type ErrorMessages = Partial<Record<RefusalCode, string>>;

interface ErrorNoticeProps {
  error: unknown;
  messages?: ErrorMessages;
  action?: ReactNode;
}

export function ErrorNotice({ error, messages, action }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="error" action={action}>
      {error instanceof Refusal
        ? (messages?.[error.problem.code] ?? translateProblem(t, error.problem))
        : t('problems.codes.internal')}
    </Notice>
  );
}
