import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../common/filters';
import type { Conflicts } from './mergeValues';

export const ConflictsContext = createContext<Conflicts>(new Map());

/** Names the value that another admin saved in field `name`, which saving would overwrite. */
export function useConflictWarning(name: string, options?: Option[]): string | undefined {
  const { t } = useTranslation();
  const conflicts = use(ConflictsContext);
  if (!conflicts.has(name)) return undefined;
  const remoteValue = conflicts.get(name);
  const option = options?.find(({ value }) => value === remoteValue);
  return t('common.conflict', { value: option?.label || remoteValue || '–' });
}
