import type { LoginRequest, User } from '@arriero/core/accounts/account';
import { panelSessionSchema } from '@arriero/core/accounts/administration';
import { useSyncExternalStore } from 'react';
import { getErrorCode, sendPublicRequest, type RequestOptions } from './http';

/** `user` without `accessToken` means that the session expired while the panel was open. */
interface Session {
  user?: User;
  accessToken?: string;
}

let session: Session = {};
let pendingRenewal: Promise<void> | undefined;
const listeners = new Set<() => void>();

function setSession(next: Session): void {
  session = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = () => useSyncExternalStore(subscribe, () => session);

/** A full page load discards the previous user's cached data and form state. */
const reloadPanel = () => location.assign(import.meta.env.BASE_URL);

export function isAuthError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'unauthenticated' || code === 'user_disabled' || code === 'forbidden';
}

async function requestSession(path: string, body?: LoginRequest): Promise<void> {
  const response = await sendPublicRequest(path, { method: 'POST', body });
  const next = panelSessionSchema.parse(await response.json());
  if (session.user && session.user.id !== next.user.id) reloadPanel();
  else setSession(next);
}

export const signIn = (login: LoginRequest) => requestSession('/auth/panel/login', login);

/** Exchanges the refresh cookie for an access token. Concurrent calls share one request. */
export function renewSession(): Promise<void> {
  pendingRenewal ??= requestSession('/auth/panel/refresh')
    .catch((error: unknown) => {
      if (!isAuthError(error)) throw error;
      setSession({ user: session.user });
    })
    .finally(() => (pendingRenewal = undefined));
  return pendingRenewal;
}

export async function signOut(): Promise<void> {
  await sendPublicRequest('/auth/panel/logout', { method: 'POST' });
  reloadPanel();
}

/** Sends a request as the signed-in admin, renewing an expired access token once. */
export async function sendRequest(path: string, options: RequestOptions = {}): Promise<Response> {
  const sendWithToken = () =>
    sendPublicRequest(path, {
      ...options,
      headers: { ...options.headers, authorization: `Bearer ${session.accessToken ?? ''}` },
    });
  try {
    return await sendWithToken();
  } catch (error) {
    if (!isAuthError(error)) throw error;
    await renewSession();
    if (!session.accessToken) throw error;
    return sendWithToken();
  }
}
