import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@arriero/test/support/database';
import { freePort } from '@arriero/test/support/server';

const runDev = (environment: Record<string, string>) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'run.ts'], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...environment },
  });

test('reports a missing Chromium in one line', async () => {
  await expect(runDev({ CHROMIUM_PATH: 'no-such-chromium' })).rejects.toMatchObject({
    code: 1,
    stderr: 'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.\n',
  });
});

test('reports a stopped PostgreSQL in one line', async () => {
  const host = `127.0.0.1:${await freePort()}`;
  await expect(runDev({ DATABASE_URL: `postgres://${host}/arriero` })).rejects.toMatchObject({
    code: 1,
    stderr: `PostgreSQL is not running at ${host}: start it, or set DATABASE_URL to where it runs.\n`,
  });
});

test('reports a port in use in one line', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const otherServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void otherServer.close());
  await once(otherServer, 'listening');
  const { port } = otherServer.address();

  await expect(runDev({ DATABASE_URL: database.url, PORT: String(port) })).rejects.toMatchObject({
    code: 1,
    stderr: `Port ${port} is in use: stop the process that uses it, or set PORT to another.\n`,
  });
});
