import { execFile } from 'node:child_process';
import { serverPath } from '@arriero/server/paths';
import { onTestFinished } from 'vitest';
import { apiClient, type Actor } from '../../support/client';
import { createScratchDatabase, type ScratchDatabase } from '../../support/database';
import { spawnServer, type ServerProcess } from '../../support/serverProcess';

/** An empty database, dropped when the test finishes. */
export async function createDatabase(options?: { plainOwner: boolean }) {
  const database = await createScratchDatabase(options);
  onTestFinished(database.drop);
  return database;
}

/** A server process, killed when the test finishes. */
export async function startInstance(database: ScratchDatabase, env: NodeJS.ProcessEnv = {}) {
  const instance = await spawnServer(database, env);
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  return instance;
}

/** The same session as `actor`, with its requests sent to `instance`. */
export const connectTo = (instance: ServerProcess, actor: Actor): Actor => ({
  ...actor,
  ...apiClient(instance.url, actor.accessToken),
});

/** Runs a script of server/dist until it exits, with `env` as its whole environment. */
export const runScript = (name: string, env: NodeJS.ProcessEnv, args: string[] = []) =>
  new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [serverPath(`dist/${name}.js`), ...args],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    onTestFinished(() => void child.kill('SIGKILL'));
  });
