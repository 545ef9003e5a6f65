import type { ReactNode } from 'react';

const TONE_CLASSES = {
  quiet: 'border-tile bg-tile text-soft',
  plain: 'border-ink bg-white text-ink',
  brand: 'border-ink bg-brand text-ink',
  dark: 'border-ink bg-ink text-brand',
  ok: 'border-ok bg-ok text-white',
  stop: 'border-stop bg-white text-stop',
};
export type ChipTone = keyof typeof TONE_CLASSES;

export const Chip = ({ tone = 'quiet', children }: { tone?: ChipTone; children: ReactNode }) => (
  <span
    className={`inline-block whitespace-nowrap rounded-full border-2 px-3 text-sm font-bold leading-6 ${TONE_CLASSES[tone]}`}
  >
    {children}
  </span>
);
