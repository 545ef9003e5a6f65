import { z } from 'zod';
import {
  loginRequestSchema,
  sessionSchema,
  type LoginRequest,
  type Session,
  type User,
} from '@arriero/core/accounts/account';
import { parseOrRefuse, Refusal } from '@arriero/core/refusal';
import { ApiClient } from '@/services/api/apiClient';
import type { Device } from '@/services/device/device';
import { oneAtATime } from '@/services/oneAtATime';
import type { Runtime } from '@/services/runtime';
import type { Snapshot } from '@/services/sync/snapshot';
import { Login, type LoginState } from './login';
import { openUserServices, type UserServices } from './userServices';
import { Vault, type StoredSession } from './vault';

export interface SessionListener {
  /** Null when nobody is signed in. */
  onUser(user: User | null): void;
  onLogin(state: LoginState): void;
  onSnapshot(snapshot: Snapshot): void;
  onReach(reached: boolean): void;
}

/** Knows who is signed in on this phone, and opens and closes their services. */
export class Sessions {
  readonly vault: Vault;
  private readonly api: ApiClient;
  private readonly inTurn = oneAtATime();
  private current: UserServices | null = null;

  constructor(
    private readonly device: Pick<Device, 'secrets' | 'files' | 'background'>,
    private readonly runtime: Runtime,
    private readonly listener: SessionListener,
  ) {
    this.vault = new Vault(device.secrets, runtime);
    this.api = new ApiClient(runtime.http);
  }

  get services(): UserServices {
    if (!this.current) throw new Refusal('unauthenticated', 'Nobody is signed in');
    return this.current;
  }

  /** Needs no coverage. The app and the background task may both call it. */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      if (this.current) return;
      const session = await this.vault.readSession();
      if (session) await this.open(session);
      else this.listener.onUser(null);
    });
  }

  signIn(request: LoginRequest): Promise<void> {
    return this.inTurn(async () => {
      if (this.current) return;
      await this.startSession(await this.authenticate(request));
    });
  }

  /** Gives an ended login new tokens, and sends the work that was done meanwhile. */
  async resume(password: string): Promise<void> {
    const { login, sync } = this.services;
    const { companyCode, user } = login.session;
    const session = await this.authenticate({ companyCode, email: user.email, password });
    if (session.user.id !== user.id) {
      this.revoke(session);
      throw new Refusal('wrong_credentials', 'That e-mail now belongs to another user');
    }
    if (session.user.role !== user.role) {
      // The open services and the stored records are those of the previous role.
      await this.signOut();
      return this.inTurn(() => this.startSession(session));
    }
    await login.adopt(session);
    void sync.syncNow();
  }

  signOut(): Promise<void> {
    return this.inTurn(async () => {
      const services = this.current;
      if (!services) return;
      await services.login.forget();
      this.current = null;
      this.revoke(services.login.session);
      await Promise.allSettled([services.close(), this.device.background.cancel()]);
      this.listener.onUser(null);
    });
  }

  private async authenticate(request: LoginRequest): Promise<StoredSession> {
    const json = parseOrRefuse(loginRequestSchema, request);
    const session = await this.api.request(
      { method: 'POST', path: '/auth/login', json },
      sessionSchema,
    );
    if (session.user.role === 'admin') {
      this.revoke(session);
      throw new Refusal('forbidden', 'An admin works in the web panel');
    }
    return { ...session, companyCode: json.companyCode };
  }

  /** With no coverage the token is only forgotten, and expires by itself. */
  private revoke({ refreshToken }: Session): void {
    this.api
      .request({ method: 'POST', path: '/auth/logout', json: { refreshToken } }, z.unknown())
      .catch(() => undefined);
  }

  private async startSession(session: StoredSession): Promise<void> {
    await this.vault.writeSession(session);
    await this.open(session);
  }

  private async open(session: StoredSession): Promise<void> {
    const { device, runtime, vault } = this;
    const { onUser, onLogin, onSnapshot, onReach } = this.listener;
    this.current = await openUserServices({
      login: new Login(session, runtime.http, vault, onLogin),
      deviceId: await vault.deviceId(),
      disk: device.files,
      runtime,
      onSnapshot,
      onReach,
    });
    onUser(session.user);
    void this.current.sync.syncNow();
    // The user may have forbidden background work. The next launch then sends what is left.
    if (session.user.role !== 'office') device.background.schedule().catch(() => undefined);
  }
}
