import { errorReplySchema, Refusal, type Problem } from '@arriero/core/refusal';

export type Query = Record<string, string | number | boolean | undefined>;

export interface RequestOptions extends Pick<RequestInit, 'method' | 'signal'> {
  query?: Query;
  body?: object;
  headers?: Record<string, string>;
}

/** An error response from the API. `body` may hold more than the error, as for an import. */
export class ApiError extends Refusal {
  constructor(
    { code, message, ...detail }: Problem,
    readonly body: unknown,
  ) {
    super(code, message, detail);
  }
}

function buildUrl(path: string, query: Query = {}): URL {
  const url = new URL(path, location.origin);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}

function encodeBody({ body, headers }: RequestOptions): RequestInit {
  if (!body || body instanceof FormData) return { body, headers };
  return {
    body: JSON.stringify(body),
    headers: { ...headers, 'content-type': 'application/json' },
  };
}

/** Sends a request without an access token. Every failure is thrown as a `Refusal`. */
export async function sendPublicRequest(path: string, options: RequestOptions = {}) {
  const { query, signal, method = options.body ? 'POST' : 'GET' } = options;
  const init = { method, signal, ...encodeBody(options) };
  const response = await fetch(buildUrl(path, query), init).catch(() => null);
  if (response?.ok) return response;

  const body: unknown = await response?.json().catch(() => null);
  const reply = errorReplySchema.safeParse(body);
  if (!reply.success) throw new Refusal('unavailable', `No API response to ${method} ${path}`);
  throw new ApiError(reply.data.error, body);
}

export const getErrorCode = (error: unknown) =>
  error instanceof Refusal ? error.problem.code : null;
