import type { TFunction } from 'i18next';
import type { Requirement } from '@arriero/core/refusal';
import { failureOf } from '@/services/failure';

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listText(t: TFunction, items: string[]): string {
  const first = items.slice(0, -1).join(', ');
  const last = items.at(-1) ?? '';
  return first ? t('problems.and', { first, last }) : last;
}

export function missingText(t: TFunction, missing: Requirement[]): string {
  const names = missing.map((requirement) => t(`problems.requirement.${requirement}`));
  return t('problems.missing', { list: listText(t, names) });
}

/** Whatever was thrown or refused, in the user's words. */
export function errorText(t: TFunction, error: unknown): string {
  const { code, missing } = failureOf(error);
  return missing?.length ? missingText(t, missing) : t(`problems.code.${code}`);
}
