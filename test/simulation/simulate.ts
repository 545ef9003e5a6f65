import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { migrate } from '@arriero/server/database/migrate';
import { createScratchDatabase } from '../support/database';
import { serverEnvironment } from '../support/server';

export interface Outcome {
  seed: number;
  error: string | null;
  trace: [event: string, detail: string][];
}

interface Plan {
  firstSeed: number;
  schedules: number;
  processes?: number;
  /** Breaks the server on purpose, to show that the invariants detect it. */
  withoutIdempotency?: boolean;
}

const MOST_PROCESSES = 8;
const pathOf = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

/** Runs the schedules in several processes on one scratch database, and reports each as it ends. */
export async function simulate(plan: Plan, onOutcome: (outcome: Outcome) => void): Promise<void> {
  const {
    firstSeed,
    schedules,
    processes = Math.min(availableParallelism(), MOST_PROCESSES),
  } = plan;
  const seeds = Array.from({ length: schedules }, (_, index) => firstSeed + index).values();
  const database = await createScratchDatabase();
  const runSqlFile = async (name: string) => database.query(await readFile(pathOf(name), 'utf8'));

  async function work(): Promise<void> {
    const settings = await serverEnvironment(database.url, { DATABASE_POOL_SIZE: '2' });
    const worker = fork(pathOf('worker.ts'), {
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        ...settings,
        NODE_ENV: 'production',
        TSX_TSCONFIG_PATH: pathOf('../tsconfig.json'),
      },
    });
    worker.on('exit', (code) => code === 0 || worker.emit('error', new Error('A worker died')));
    await once(worker, 'message');
    for (const seed of seeds) {
      worker.send(seed);
      onOutcome((await once(worker, 'message'))[0]);
    }
    worker.disconnect();
    await once(worker, 'exit');
  }

  try {
    // No schedule cuts PostgreSQL's power, so waiting for its disk would prove nothing.
    await database.query(`alter database ${database.name} set synchronous_commit = off`);
    await migrate(database.url);
    await runSqlFile('companyBackup.sql');
    if (plan.withoutIdempotency) await runSqlFile('removeIdempotency.sql');
    await Promise.all(Array.from({ length: Math.min(processes, schedules) }, work));
  } finally {
    await database.drop();
  }
}

export const describeFailure = ({ seed, error }: Outcome) =>
  `Seed ${seed} failed. Replay it with: npm run simulate -- --seed ${seed}\n${error}`;
