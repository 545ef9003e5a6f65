import axios from 'axios';
import { Unreachable } from '@/services/failure';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  json?: object;
  /** Sent as the multipart field `file`. */
  file?: Blob;
  wantsBytes?: boolean;
  accessToken?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  contentType: string;
  body: string | Uint8Array;
}

/** Resolves to a reply of any status, and rejects with `Unreachable` when there is none. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

function multipart(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

export function axiosHttp(baseURL: string): Http {
  const client = axios.create({ baseURL, validateStatus: null });
  return async ({
    method,
    path,
    query,
    json,
    file,
    wantsBytes,
    accessToken,
    timeoutMs,
    signal,
  }) => {
    try {
      const { status, headers, data } = await client.request<string | ArrayBuffer>({
        method,
        url: path,
        params: query,
        data: file ? multipart(file) : json,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          // Android's networking fails on the URL-encoded type that axios would default to.
          ...(file && { 'Content-Type': 'multipart/form-data' }),
        },
        responseType: wantsBytes ? 'arraybuffer' : 'text',
        timeout: timeoutMs,
        signal,
      });
      return {
        status,
        contentType: String(headers['content-type'] ?? ''),
        body: typeof data === 'string' ? data : new Uint8Array(data),
      };
    } catch (error) {
      throw axios.isAxiosError(error) ? new Unreachable(error.message) : error;
    }
  };
}
