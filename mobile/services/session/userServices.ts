import { ApiClient } from '@/services/api/apiClient';
import { Database, migrate } from '@/services/database/database';
import { Cache } from '@/services/database/keyValues';
import { listOutbox } from '@/services/database/outbox';
import { pruneRecords } from '@/services/database/pruning';
import type { Files } from '@/services/device/device';
import { FileStore } from '@/services/files/fileStore';
import type { Runtime } from '@/services/runtime';
import type { SyncContext } from '@/services/sync/context';
import { SyncEngine } from '@/services/sync/engine';
import { snapshotAtLaunch, snapshotOfCommit, type Snapshot } from '@/services/sync/snapshot';
import { Work } from '@/services/sync/work';
import type { Login } from './login';

/** Long enough after launch to cost the driver nothing. */
const TIDY_UP_AFTER_MS = 60_000;

/** Everything that works on behalf of the signed-in user, on their own database and files. */
export interface UserServices extends SyncContext {
  deviceId: string;
  login: Login;
  work: Work;
  cache: Cache;
  sync: SyncEngine;
  /** Erases the user's database and files, unless there is unsent work in them. */
  close(): Promise<void>;
}

interface Setting {
  login: Login;
  deviceId: string;
  runtime: Runtime;
  disk: Files;
  onSnapshot(snapshot: Snapshot): void;
  onReach(reached: boolean): void;
}

export async function openUserServices(setting: Setting): Promise<UserServices> {
  const { login, deviceId, runtime, disk, onSnapshot, onReach } = setting;
  const { user } = login.session;
  const databaseName = `arriero-${user.id}.db`;
  const connection = await runtime.openDatabase(databaseName);
  try {
    await migrate(connection);
    onSnapshot(await snapshotAtLaunch(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }

  const database = new Database(connection, async (sql, touched) =>
    onSnapshot(await snapshotOfCommit(sql, touched)),
  );
  const api = new ApiClient(login.send, onReach);
  const files = new FileStore(`users/${user.id}`, disk, database, api, runtime);
  const context: SyncContext = { user, runtime, database, api, files };
  const sync = new SyncEngine(context);

  const stopListening = runtime.onChanceToSync(() => void sync.syncNow());
  const cancelTidyUp = runtime.after(TIDY_UP_AFTER_MS, () => {
    // What cannot be tidied now is tidied after the next launch.
    void Promise.allSettled([database.write(pruneRecords), files.removeUnused()]);
  });

  return {
    ...context,
    deviceId,
    login,
    sync,
    work: new Work(context, sync),
    cache: new Cache(database),
    async close() {
      stopListening();
      cancelTidyUp();
      await sync.stop();
      // Queued together, so that no write can come between the check and the closing.
      const [unsent] = await Promise.all([database.read(listOutbox), database.close()]);
      if (unsent.length > 0) return;
      await runtime.deleteDatabase(databaseName);
      await files.removeAll();
    },
  };
}
