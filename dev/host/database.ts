import pg from 'pg';
import { SetupError } from './SetupError';

const NO_SUCH_DATABASE = '3D000';

async function run(url: URL, statement: string) {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  const url = URL.parse(databaseUrl);
  if (!url) throw new SetupError('Set DATABASE_URL as postgres://USER:PASSWORD@HOST:5432/NAME.');
  const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  const maintenance = Object.assign(new URL(url), { pathname: '/postgres' });

  await run(url, 'select')
    .catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return run(maintenance, `create database ${name}`);
    })
    .catch((error) => {
      throw new SetupError(
        error.code === 'ECONNREFUSED'
          ? `PostgreSQL is not running at ${url.host}: start it, or set DATABASE_URL to where it runs.`
          : `PostgreSQL at ${url.host} failed (${error.message}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/arriero_dev, with a user that may create databases.`,
      );
    });
}
