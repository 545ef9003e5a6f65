import { fileURLToPath } from 'node:url';

/** A path from the server's folder. It holds for the build too, since dist/ lies beside src/. */
export const serverPath = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));
