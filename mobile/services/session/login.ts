import { sessionSchema, type Session } from '@arriero/core/accounts/account';
import { Refusal } from '@arriero/core/refusal';
import { ApiClient, checkReply } from '@/services/api/apiClient';
import type { Http, HttpReply, HttpRequest } from '@/services/api/http';
import { isRefusal, Unreachable } from '@/services/failure';
import type { StoredSession, Vault } from './vault';

/** While it is not `active`, work goes on and is kept, but nothing is sent. */
export type LoginState = 'active' | 'ended' | 'disabled';

/** Puts a user's token on their requests, and renews it when it has expired. */
export class Login {
  private state: LoginState = 'active';
  private renewal: Promise<void> | null = null;
  private readonly underWay = new Set<AbortController>();
  private closed = false;

  constructor(
    public session: StoredSession,
    private readonly http: Http,
    private readonly vault: Vault,
    private readonly onState: (state: LoginState) => void,
  ) {}

  readonly send: Http = async (request) => {
    if (this.state === 'ended') throw new Refusal('unauthenticated', 'The login has ended');
    try {
      const reply = await this.sendRenewing(request);
      if (this.state === 'disabled') this.enter('active');
      return reply;
    } catch (error) {
      if (isRefusal(error, 'user_disabled')) this.enter('disabled');
      throw error;
    }
  };

  async adopt(session: Session): Promise<void> {
    if (this.closed) return;
    this.session = { ...this.session, ...session };
    this.enter('active');
    await this.vault.writeSession(this.session);
  }

  /** Takes the tokens off the phone, aborts the requests under way, and fails any later one. */
  async forget(): Promise<void> {
    // Closed first, or a renewal that ends meanwhile would store its tokens again.
    this.closed = true;
    await this.vault.removeSession().catch((error: unknown) => {
      this.closed = false;
      throw error;
    });
    this.underWay.forEach((request) => request.abort());
  }

  private async sendRenewing(request: HttpRequest): Promise<HttpReply> {
    const { accessToken } = this.session;
    try {
      return checkReply(await this.sendUntilClosed({ ...request, accessToken }));
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
    }
    if (accessToken === this.session.accessToken) {
      await (this.renewal ??= this.renew().finally(() => (this.renewal = null)));
    }
    return checkReply(
      await this.sendUntilClosed({ ...request, accessToken: this.session.accessToken }),
    );
  }

  /** Only the server's refusal of the refresh token ends a login. */
  private async renew(): Promise<void> {
    const { refreshToken } = this.session;
    try {
      await this.adopt(
        await new ApiClient(this.sendUntilClosed).request(
          { method: 'POST', path: '/auth/refresh', json: { refreshToken } },
          sessionSchema,
        ),
      );
    } catch (error) {
      // A late answer about tokens that have since been replaced says nothing of the new ones.
      if (refreshToken !== this.session.refreshToken) return;
      if (isRefusal(error, 'unauthenticated')) this.enter('ended');
      throw error;
    }
  }

  private readonly sendUntilClosed: Http = async ({ signal, ...request }) => {
    if (this.closed || signal?.aborted) throw new Unreachable('The request was called off');
    const controller = new AbortController();
    const abort = () => controller.abort();
    this.underWay.add(controller);
    signal?.addEventListener('abort', abort);
    try {
      return await this.http({ ...request, signal: controller.signal });
    } finally {
      this.underWay.delete(controller);
      signal?.removeEventListener('abort', abort);
    }
  };

  private enter(state: LoginState): void {
    if (state === this.state || this.closed) return;
    this.state = state;
    this.onState(state);
  }
}
