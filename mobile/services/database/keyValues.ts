import type { z } from 'zod';
import type { Profile } from '@arriero/core/accounts/account';
import { fromJson, type Database, type Sql, type Transaction } from './database';

async function readValue<Value>(sql: Sql, key: string): Promise<Value | null> {
  const [row] = await sql.query<{ value: string }>(
    'SELECT value FROM key_value WHERE key = ?',
    key,
  );
  return fromJson<Value>(row?.value);
}

async function writeValue(sql: Sql, key: string, value: unknown): Promise<void> {
  await sql.query('REPLACE INTO key_value VALUES (?, ?)', key, JSON.stringify(value));
}

export interface PullProgress {
  cursor: string;
  /** A pull has reached its last page at least once. */
  hasPulled: boolean;
}

export const readProgress = async (sql: Sql): Promise<PullProgress> =>
  (await readValue<PullProgress>(sql, 'pull')) ?? { cursor: '', hasPulled: false };

export const writeProgress = (sql: Sql, progress: PullProgress) =>
  writeValue(sql, 'pull', progress);

export const readProfile = (sql: Sql) => readValue<Profile>(sql, 'profile');

export function writeProfile(tx: Transaction, profile: Profile): Promise<void> {
  tx.touched.topics.add('profile');
  return writeValue(tx, 'profile', profile);
}

/** What a screen wants back after a restart, such as a half-filled form or the last view. */
export class Cache {
  constructor(private readonly database: Database) {}

  /** Null too when an older version of the app stored it in another shape. */
  async get<Schema extends z.ZodType>(key: string, schema: Schema) {
    const value = await this.database.read((sql) => readValue(sql, `cache/${key}`));
    return schema.safeParse(value).data ?? null;
  }

  set(key: string, value: unknown): Promise<void> {
    return this.database.write((tx) => writeValue(tx, `cache/${key}`, value));
  }

  async remove(key: string): Promise<void> {
    await this.database.write((tx) =>
      tx.query('DELETE FROM key_value WHERE key = ?', `cache/${key}`),
    );
  }
}
