import { createContext } from 'react';

/** Opens the app's one error dialog. */
export const ShowErrorContext = createContext<(error: unknown) => void>((error) => {
  throw error;
});
