import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** A superuser's address, from which scratch databases are made. */
const CLUSTER_URL =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@localhost:5432/postgres`;

async function queryAt(connectionString: string, text: string, values?: unknown[]): Promise<any[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database. With `plainOwner`, its `url` signs in as a role that only owns it. */
export async function createScratchDatabase({ plainOwner = false } = {}) {
  const name = `arriero_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(CLUSTER_URL);
  url.pathname = name;
  const superuserUrl = url.href;
  if (plainOwner) {
    url.username = name;
    url.password = randomBytes(12).toString('hex');
    await queryAt(CLUSTER_URL, `create role ${name} login password '${url.password}'`);
  }
  await queryAt(CLUSTER_URL, `create database ${name} ${plainOwner ? `owner ${name}` : ''}`);

  return {
    name,
    url: url.href,
    /** As the superuser, whom row-level security does not bind. */
    query: (text: string, values?: unknown[]) => queryAt(superuserUrl, text, values),
    async drop() {
      await queryAt(CLUSTER_URL, `drop database if exists ${name} with (force)`);
      if (plainOwner) await queryAt(CLUSTER_URL, `drop role ${name}`);
    },
  };
}
export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;
