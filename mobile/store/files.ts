import { createUserThunk } from './thunk';

/** Downloads the file if it is not on the phone. Bytes with another hash are `hash_mismatch`. */
export const openFile = createUserThunk('files/open', (fileId: string, { services }) =>
  services.files.open(fileId),
);
