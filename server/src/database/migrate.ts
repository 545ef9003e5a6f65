import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { serverPath } from '../paths';
import { createPool } from './pool';

const FOLDER = serverPath('migrations');
const RESTRICTED_ROLE = 'arriero_app';

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  const migrationOf = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(join(FOLDER, file), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries(files.map((file) => [basename(file, '.sql'), migrationOf(file)]));
}

/** Row-level security does not bind a superuser, who therefore serves under a lesser role. */
async function prepareRole(db: Kysely<unknown>): Promise<string | null> {
  const { rows } = await sql`select where current_setting('is_superuser')::boolean`.execute(db);
  if (rows.length === 0) return null;
  const role = sql.id(RESTRICTED_ROLE);
  await sql`
    do $$ begin
      create role ${role};
    exception when duplicate_object or unique_violation then null;
    end $$;
    grant usage on schema public to ${role};
    grant select, insert, update, delete on all tables in schema public to ${role};
    grant usage, select on all sequences in schema public to ${role};
  `.execute(db);
  return RESTRICTED_ROLE;
}

/** Brings the schema up to date. Returns the role to serve under, if not the address's own. */
export async function migrate(databaseUrl: string): Promise<{ role: string | null }> {
  const pool = createPool({ connectionString: databaseUrl, max: 1 });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    // Held until the connection closes, so instances that start together take turns.
    await sql`select pg_advisory_lock(hashtext('arriero.migrate'))`.execute(db);
    const migrator = new Migrator({ db, provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    return { role: await prepareRole(db) };
  } finally {
    await db.destroy();
  }
}
