import { readdir } from 'node:fs/promises';
import { serverPath } from '@arriero/server/paths';
import { expect, test } from 'vitest';
import { serverEnvironment } from '../../support/server';
import { createDatabase, runScript, startInstance } from './support';

test('the server names every missing setting and exits', async () => {
  expect(await runScript('main', {})).toMatchObject({
    exitCode: 1,
    stderr:
      'Arriero cannot start: DATABASE_URL: not set; PUBLIC_URL: not set; AUTH_SECRET: not set\n',
  });
});

test('the server refuses a role that bypasses row-level security', async () => {
  const database = await createDatabase({ plainOwner: true });
  await database.query(`alter role ${database.name} bypassrls`);
  expect(await runScript('main', await serverEnvironment(database.url))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('BYPASSRLS'),
  });
});

test('the server refuses a database that a later release has migrated', async () => {
  const database = await createDatabase();
  await startInstance(database);
  await database.query(`insert into kysely_migration values ('999_later', '2999-01-01')`);
  expect(await runScript('main', await serverEnvironment(database.url))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('999_later'),
  });
});

test.each([{ plainOwner: false }, { plainOwner: true }])(
  'three instances that start together run each migration once (%o)',
  async (options) => {
    const database = await createDatabase(options);
    await Promise.all([startInstance(database), startInstance(database), startInstance(database)]);

    const applied = await database.query('select name from kysely_migration order by name');
    expect(applied.map(({ name }) => `${name}.sql`)).toEqual(
      await readdir(serverPath('migrations')),
    );
  },
);

test('a new installation has no company and no user', async () => {
  const database = await createDatabase();
  await startInstance(database);
  expect(await database.query('select id from company union select id from app_user')).toEqual([]);
});
