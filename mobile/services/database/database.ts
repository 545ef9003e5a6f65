import { oneAtATime } from '@/services/oneAtATime';
import { MIGRATIONS } from './migrations';

export interface Sql {
  query<Row>(statement: string, ...values: (string | number | null)[]): Promise<Row[]>;
}

export interface Connection extends Sql {
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export type Topic = 'outbox' | 'profile' | 'history' | 'expenses' | 'directory' | 'notes' | 'files';

/** What a transaction altered, so that only that is read again for the screens. */
export interface Touched {
  topics: Set<Topic>;
  consignmentIds: Set<string>;
}

export interface Transaction extends Sql {
  touched: Touched;
}

type CommitListener = (sql: Sql, touched: Touched) => Promise<void>;

async function atomically<Result>(connection: Connection, work: () => Promise<Result>) {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and says so with an error of no interest.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrate(connection: Connection, migrations = MIGRATIONS): Promise<void> {
  // FULL: a signature that the screen calls saved must outlive a flat battery.
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const [applied] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  for (const [index, script] of [...migrations.entries()].slice(applied?.user_version)) {
    await atomically(connection, () =>
      connection.exec(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * The only way to a user's SQLite. Transactions share one connection, so all access takes turns:
 * otherwise one rollback would undo another's writes.
 */
export class Database {
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly connection: Connection,
    private readonly onCommit: CommitListener,
  ) {}

  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => work(this.connection));
  }

  /** Resolves once the work is committed and the listener has heard of it. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const { connection } = this;
    return this.inTurn(async () => {
      const touched: Touched = { topics: new Set(), consignmentIds: new Set() };
      const result = await atomically(connection, () =>
        work({ touched, query: (statement, ...values) => connection.query(statement, ...values) }),
      );
      if (touched.topics.size + touched.consignmentIds.size > 0) {
        await this.onCommit(connection, touched);
      }
      return result;
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.close());
  }
}

export const fromJson = <Value>(json: string | null | undefined): Value | null =>
  JSON.parse(json ?? 'null');
