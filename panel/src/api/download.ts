import type { Query } from './http';
import { sendRequest } from './session';

export interface Download {
  path: string;
  query?: Query;
  /** Without an extension, the browser derives one from the content type. */
  fileName: string;
}

/** Saves an API response as a file. A plain link could not carry the access token. */
export async function downloadFile({ path, query, fileName }: Download): Promise<void> {
  const response = await sendRequest(path, { query });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
