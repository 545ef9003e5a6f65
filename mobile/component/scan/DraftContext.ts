import { createContext, use } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Draft, DraftFormValues } from '@arriero/core/scan/draft/form';
import type { Directory } from '@arriero/core/scan/draft/terms';

export interface DraftContextValue {
  form: UseFormReturn<DraftFormValues, unknown, Draft>;
  directory: Directory;
  /** The warning for the field at `path`, while it holds a value read with low confidence. */
  getWarning(path: string, value: string): string | undefined;
}

export const DraftContext = createContext<DraftContextValue | null>(null);

export function useDraftContext(): DraftContextValue {
  const context = use(DraftContext);
  if (!context) throw new Error('useDraftContext requires a DraftContext provider');
  return context;
}
