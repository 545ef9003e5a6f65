import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_DEFAULTS } from '../database/pool';

const CHANNEL = 'arriero_change';
const COALESCE_MS = 50;
const RECONNECT_MS = 500;
const EVERYONE = 'everyone';

const topicOf = (companyId: string, audience: string) => `${companyId}/${audience}`;

/**
 * Tells held pulls, on every instance, to look again. NOTIFY goes out after the commit, because
 * inside a transaction it makes all writers queue. One that is lost only delays a pull.
 */
export class Wakeups {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private readonly unsent = new Set<string>();
  private readonly listening: Promise<void>;
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(databaseUrl: string) {
    this.listening = this.keepListening(databaseUrl);
  }

  announce(companyId: string, audiences: Iterable<string>): void {
    for (const audience of audiences) this.unsent.add(topicOf(companyId, audience));
    if (this.unsent.size > 0) this.timer ??= setTimeout(() => void this.send(), COALESCE_MS);
  }

  /** Returns the function that unsubscribes. */
  subscribe(companyId: string, audiences: string[], wake: () => void): () => void {
    const topics = [EVERYONE, ...audiences.map((audience) => topicOf(companyId, audience))];
    topics.forEach((topic) => this.listeners.on(topic, wake));
    return () => topics.forEach((topic) => this.listeners.off(topic, wake));
  }

  /** Wakes every pull held by this instance. */
  wakeAll(): void {
    this.listeners.emit(EVERYONE);
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.send();
    await this.client?.end();
    await this.listening;
  }

  private async send(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.client || this.unsent.size === 0) return;
    const topics = [...this.unsent];
    this.unsent.clear();
    await this.client
      .query('select pg_notify($1, topic) from unnest($2::text[]) topic', [CHANNEL, topics])
      .catch(() => topics.forEach((topic) => this.unsent.add(topic)));
  }

  private async keepListening(connectionString: string): Promise<void> {
    while (!this.closed) {
      const client = new pg.Client({ ...CONNECTION_DEFAULTS, connectionString });
      const lost = new Promise((resolve) =>
        client.on('error', resolve).on('end', () => resolve(null)),
      );
      client.on('notification', ({ payload = '' }) => this.listeners.emit(payload));
      try {
        await client.connect();
        await client.query(`listen ${CHANNEL}`);
        this.client = client;
        // Makes up for what could be neither heard nor said while there was no connection.
        this.wakeAll();
        await this.send();
        if (!this.closed) await lost;
      } catch {
        await sleep(RECONNECT_MS);
      }
      this.client = undefined;
      await client.end();
    }
  }
}
