import { use } from 'react';
import { ShowErrorContext } from '@/context/ShowErrorContext';

/** Runs what the user asked for, and explains a failure in the error dialog. True if it worked. */
export function useAttempt() {
  const showError = use(ShowErrorContext);
  return async (work: () => Promise<unknown>): Promise<boolean> => {
    try {
      await work();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
