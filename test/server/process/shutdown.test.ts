import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTestCompany } from '../../support/company';
import type { ScratchDatabase } from '../../support/database';
import { waitUntil } from '../../support/waitUntil';
import { holdPull } from '../heldPull';
import { createDatabase, startInstance } from './support';

/** Blocks every query on `table` until `release` is called. */
async function lockTable(database: ScratchDatabase, table: string) {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table}`);
  return {
    release: () => client.query('commit'),
    async hasBlockedQuery() {
      const { rowCount } = await client.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rowCount !== 0;
    },
  };
}

test('SIGTERM completes the request in flight, then exits with code 0', async () => {
  const instance = await startInstance(await createDatabase(), { LOG_LEVEL: 'info' });
  const { admin } = await createTestCompany(instance);
  const lock = await lockTable(instance.database, 'vehicle');
  const reply = admin.request('POST', '/admin/vehicles', { plate: '4821 MKD' });
  await waitUntil(lock.hasBlockedQuery);

  const exitCode = instance.stop('SIGTERM');
  await waitUntil(() => instance.log().includes('stopping'));
  await lock.release();

  expect(await reply).toMatchObject({ status: 201 });
  expect(await exitCode).toBe(0);
});

test('SIGTERM answers a held pull, then exits with code 0', async () => {
  const instance = await startInstance(await createDatabase());
  const { driver } = await createTestCompany(instance);
  const heldPull = await holdPull(instance.database, driver);

  const exitCode = instance.stop('SIGTERM');

  expect(await heldPull.reply).toMatchObject({ status: 200, body: { consignments: [] } });
  expect(await exitCode).toBe(0);
});
