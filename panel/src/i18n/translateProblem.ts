import type { Problem } from '@arriero/core/refusal';
import type { TFunction } from 'i18next';

export function translateProblem(t: TFunction, { code, missing = [] }: Problem): string {
  if (missing.length === 0) return t(`problems.codes.${code}`);
  const names = missing.map((requirement) => t(`problems.requirements.${requirement}`));
  return t('problems.missing', { names });
}
