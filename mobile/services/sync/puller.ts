import { LIMITS } from '@arriero/core/limits';
import { pullReplySchema, type PullReply } from '@arriero/core/sync/pull';
import { listAnsweredDisputes } from '@/services/database/consignments';
import { readProgress, writeProfile } from '@/services/database/keyValues';
import { nextUnconfirmed } from '@/services/database/unconfirmed';
import type { Queue } from '@/services/oneAtATime';
import type { SyncContext } from './context';
import type { Errands } from './courier';
import { receivePage } from './receivePage';
import { finishRecovery } from './recovery';
import { withdraw } from './serverCopies';

/** Brings the server's changes: at once when asked, and by held requests while the app is open. */
export class Puller implements Errands {
  /** Pulls are made only while someone is looking, and a new job should not wait ten minutes. */
  readonly longestDelayMs = 40_000;
  /** Those waiting for a pull that began after they asked. */
  private waiting: (() => void)[] = [];
  private interruption = new AbortController();
  private hasMore = false;
  private lastFailed = false;
  private hasPulledProfile = false;

  constructor(
    private readonly context: SyncContext,
    /** Recovery rewrites the outbox, which must not happen under a push that awaits its answer. */
    private readonly betweenPushes: Queue,
    private readonly onPage: (outcome: { reconnected: boolean }) => void,
  ) {}

  /** Resolves once the phone has caught up or failed to. The courier must be woken too. */
  catchUp(): Promise<void> {
    this.interruption.abort();
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  release(): void {
    this.waiting.splice(0).forEach((resolve) => resolve());
  }

  async list(): Promise<string[]> {
    const { user, runtime } = this.context;
    const staysLive = user.role === 'driver' && runtime.isForeground();
    return staysLive || this.waiting.length > 0 ? ['changes'] : [];
  }

  async run(): Promise<void> {
    const served = this.waiting.splice(0);
    try {
      const mayHold = served.length === 0 && !this.lastFailed && !this.hasMore;
      await (this.context.user.role === 'driver' ? this.pullPage(mayHold) : this.pullProfile());
      if (this.hasMore) this.waiting.push(...served.splice(0));
      this.onPage({ reconnected: this.lastFailed });
      this.lastFailed = false;
    } catch (error) {
      this.lastFailed = true;
      throw error;
    } finally {
      served.forEach((resolve) => resolve());
    }
  }

  private fetchPage(since: string, wait: number, signal?: AbortSignal): Promise<PullReply> {
    return this.context.api.request(
      { method: 'GET', path: '/consignments', query: { since, wait }, holdSeconds: wait, signal },
      pullReplySchema,
    );
  }

  /** Null when someone could not wait for the hold to end. */
  private async holdForPage(since: string): Promise<PullReply | null> {
    const { signal } = (this.interruption = new AbortController());
    if (this.waiting.length > 0) return null;
    try {
      return await this.fetchPage(since, LIMITS.heldPullSeconds, signal);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  /** Office lists are paged by the server, so those phones keep only the profile. */
  private async pullProfile(): Promise<void> {
    // Once a launch, since it comes with a whole page of consignments.
    if (this.hasPulledProfile) return;
    const { profile } = await this.fetchPage('', 0);
    if (profile) await this.context.database.write((tx) => writeProfile(tx, profile));
    this.hasPulledProfile = true;
  }

  private async pullPage(mayHold: boolean): Promise<void> {
    const { database } = this.context;
    const { cursor } = await database.read(readProgress);
    const disputes = await database.read(listAnsweredDisputes);
    const isRecovering = (await database.read(nextUnconfirmed)) !== undefined;
    const page = await (mayHold && disputes.length === 0
      ? this.holdForPage(cursor)
      : this.fetchPage(cursor, 0));
    if (!page) return;

    if (page.reset || isRecovering) {
      await this.betweenPushes(async () => {
        await this.store(page, disputes);
        if (!page.hasMore) await finishRecovery(this.context);
      });
    } else {
      await this.store(page, disputes);
    }
    // A dispute that this page opened takes one more page to settle.
    this.hasMore = page.hasMore || (await database.read(listAnsweredDisputes)).length > 0;
  }

  /** `disputes` were answered before the page was asked for: any that it leaves open are lost. */
  private store(page: PullReply, disputes: string[]): Promise<void> {
    return this.context.database.write(async (tx) => {
      await receivePage(this.context, tx, page);
      if (page.hasMore || disputes.length === 0) return;
      for (const id of await listAnsweredDisputes(tx)) {
        if (disputes.includes(id)) await withdraw(tx, id);
      }
    });
  }
}
