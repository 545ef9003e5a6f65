import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { serverPath } from '@arriero/server/paths';
import type { ScratchDatabase } from './database';
import { serverEnvironment } from './server';

/** The same as in `npm start`. */
const HEAP_LIMIT_FLAG = '--max-old-space-size=1536';

/** The production build, in a process of its own. Vitest's global setup builds it. */
export async function spawnServer(database: ScratchDatabase, overrides: NodeJS.ProcessEnv = {}) {
  const env = await serverEnvironment(database.url, overrides);
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, [HEAP_LIMIT_FLAG, serverPath('dist/main.js')], {
    env: { ...process.env, ...env },
  });
  const exited = once(child, 'close');
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => output.push(chunk));
  const log = () => Buffer.concat(output).toString();

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start: ${log()}`);
    await sleep(50);
  }
  return {
    url,
    database,
    log,
    pid: child.pid!,
    /** Returns the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
