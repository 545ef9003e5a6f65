import { CamelCasePlugin, Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import type pg from 'pg';
import type { Config } from '../config';
import { Wakeups } from '../feed/wakeups';
import { createBatcher, type Batcher } from './batching';
import { migrate } from './migrate';
import { createPool } from './pool';
import type { DB } from './tables';

/** One transaction, in which only one company's rows exist. */
export interface CompanyScope {
  db: Transaction<DB>;
  companyId: string;
  publicUrl: string;
  /** Whose held pulls to wake once it has committed. */
  audiences: Set<string>;
}

export class Database {
  /** Outside any company: it can list companies, and sees none of their rows. */
  readonly unscoped: Kysely<DB>;
  /** By SQL function and company. */
  private readonly batchers = new Map<string, Batcher>();

  constructor(
    private readonly pool: pg.Pool,
    readonly wakeups: Wakeups,
    readonly publicUrl: string,
  ) {
    this.unscoped = new Kysely({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
  }

  async inCompany<Result>(
    companyId: string,
    work: (scope: CompanyScope) => Promise<Result>,
  ): Promise<Result> {
    const audiences = new Set<string>();
    const result = await this.unscoped.transaction().execute(async (db) => {
      await sql`select enter_company(${companyId})`.execute(db);
      return work({ db, companyId, publicUrl: this.publicUrl, audiences });
    });
    this.wakeups.announce(companyId, audiences);
    return result;
  }

  async inEachCompany(work: (scope: CompanyScope) => Promise<unknown>): Promise<void> {
    const companies = await this.unscoped.selectFrom('company').select('id').execute();
    for (const { id } of companies) await this.inCompany(id, work);
  }

  /**
   * The fast path: one prepared round trip, which is its own transaction.
   * The SQL function must begin with `enter_company`.
   */
  async call<Result>(name: string, companyId: string, ...rest: unknown[]): Promise<Result> {
    const values = [companyId, ...rest];
    const text = `select ${name}(${values.map((_, index) => `$${index + 1}`).join()}) as result`;
    const { rows } = await this.pool.query({ name, text, values });
    return rows[0].result;
  }

  /**
   * Like `call`, but concurrent calls for one company share a transaction. The SQL function takes
   * a JSON array of inputs, and returns a JSON array of their outputs or null if it has none.
   */
  callBatched<Output>(name: string, companyId: string, input: unknown): Promise<Output> {
    const key = `${name} ${companyId}`;
    let batcher = this.batchers.get(key);
    if (!batcher) {
      batcher = createBatcher(async (inputs) => {
        const outputs = await this.call<unknown[] | null>(name, companyId, JSON.stringify(inputs));
        return outputs ?? inputs.map(() => null);
      });
      this.batchers.set(key, batcher);
    }
    return batcher.load(input) as Promise<Output>;
  }

  async close(): Promise<void> {
    await this.wakeups.close();
    await this.pool.end();
  }
}

/** Migrates, then connects. Refuses a role that row-level security would not bind. */
export async function openDatabase({
  databaseUrl,
  publicUrl,
  poolSize,
}: Pick<Config, 'databaseUrl' | 'publicUrl' | 'poolSize'>): Promise<Database> {
  const { role } = await migrate(databaseUrl);
  const pool = createPool({
    connectionString: databaseUrl,
    max: poolSize,
    options: `-c jit=off -c role=${role ?? 'none'}`,
  });
  const { rowCount } = await pool.query(`select where row_security_active('consignment')`);
  if (!rowCount) {
    await pool.end();
    throw new Error("DATABASE_URL's role bypasses row-level security: use one without BYPASSRLS");
  }
  return new Database(pool, new Wakeups(databaseUrl), publicUrl);
}
