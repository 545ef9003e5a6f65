import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { readConfig } from '@arriero/server/config';
import { startServer } from '@arriero/server/server';
import { createScratchDatabase, type ScratchDatabase } from './database';

const AUTH_SECRET = randomBytes(32).toString('hex');

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The settings of a server on a free port. All servers of one test file share their secret. */
export async function serverEnvironment(databaseUrl: string, overrides: NodeJS.ProcessEnv = {}) {
  const PORT = overrides.PORT ?? String(await freePort());
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    AUTH_SECRET,
    PORT,
    DATABASE_POOL_SIZE: '4',
    LOG_LEVEL: 'error',
    ...overrides,
  };
}

interface Options {
  /** One that outlives the server. Without it, the server gets its own and drops it on `stop`. */
  database?: ScratchDatabase;
  env?: Record<string, string>;
}

/** The real server, in this process. */
export async function startTestServer(options: Options = {}) {
  const database = options.database ?? (await createScratchDatabase());
  const dropOwnDatabase = async () => options.database ?? (await database.drop());
  const config = readConfig(await serverEnvironment(database.url, options.env));
  const app = await startServer(config).catch(async (error) => {
    await dropOwnDatabase();
    throw error;
  });
  return {
    app,
    database,
    url: app.listeningOrigin,
    async stop() {
      await app.close();
      await dropOwnDatabase();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
