import type { LoginRequest, Session } from '@arriero/core/accounts/account';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise a Buffer. */
  body: any;
}

export function fileForm(bytes: Uint8Array | string, name = 'file'): FormData {
  const form = new FormData();
  form.set('file', new Blob([bytes as string]), name);
  return form;
}

/** `request` gives any reply. The others give the body, and throw unless the reply is a success. */
export function apiClient(url: string, accessToken?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const succeed = (method: string) => async (path: string, body?: unknown) => {
    const reply = await request(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
  };
  const post = succeed('POST');
  return {
    request,
    post,
    get: succeed('GET'),
    put: succeed('PUT'),
    delete: succeed('DELETE'),
    upload: async (bytes: Uint8Array): Promise<string> =>
      (await post('/files', fileForm(bytes))).fileId,
  };
}
export type ApiClient = ReturnType<typeof apiClient>;

export async function signIn(url: string, login: LoginRequest) {
  const session: Session = await apiClient(url).post('/auth/login', login);
  return { ...apiClient(url, session.accessToken), ...session, login };
}
/** A signed-in user. */
export type Actor = Awaited<ReturnType<typeof signIn>>;
