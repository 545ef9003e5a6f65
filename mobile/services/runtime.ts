import type { Stamp } from '@arriero/core/sync/steps';
import { toInstant } from '@arriero/core/time';
import type { Http } from './api/http';
import type { Connection } from './database/database';

/** What the services need from the platform, so that the same code runs in the app and in Node. */
export interface Runtime {
  http: Http;
  openDatabase(name: string): Promise<Connection>;
  deleteDatabase(name: string): Promise<void>;
  newId(): string;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  now(): Date;
  /** Counts elapsed time, whatever happens to the clock. Returns the function that cancels it. */
  after(milliseconds: number, callback: () => void): () => void;
  isForeground(): boolean;
  /** Calls back on a return to the foreground or to coverage, until the result is called. */
  onChanceToSync(callback: () => void): () => void;
}

export const stampOf = (runtime: Runtime): Stamp => ({
  id: runtime.newId(),
  at: toInstant(runtime.now()),
});
