import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { createPool } from '@arriero/server/database/pool';
import pg from 'pg';

/** A superuser's address, from which scratch databases are made. */
const CLUSTER_URL =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@localhost:5432/postgres`;

async function onCluster(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: CLUSTER_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database. With `plainOwner`, its `url` signs in as a role that only owns it. */
export async function createScratchDatabase({ plainOwner = false } = {}) {
  const name = `arriero_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(CLUSTER_URL);
  url.pathname = name;
  const superuser = createPool({ connectionString: url.href, max: 1, idleTimeoutMillis: 500 });
  if (plainOwner) {
    url.username = name;
    url.password = randomBytes(12).toString('hex');
    await onCluster(`create role ${name} login password '${url.password}'`);
  }
  await onCluster(`create database ${name} ${plainOwner ? `owner ${name}` : ''}`);

  return {
    name,
    url: url.href,
    /** As the superuser, whom row-level security does not bind. */
    query: async (text: string, values?: unknown[]): Promise<any[]> =>
      (await superuser.query(text, values)).rows,
    async drop() {
      await superuser.end();
      await onCluster(`drop database if exists ${name} with (force)`);
      if (plainOwner) await onCluster(`drop role ${name}`);
    },
  };
}
export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;
