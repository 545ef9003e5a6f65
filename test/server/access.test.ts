import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient, type Actor } from '../support/client';
import { createTestCompany, type TestCompany } from '../support/company';
import { createScratchDatabase } from '../support/database';
import { startTestServer, type TestServer } from '../support/server';
import { MATRIX } from './access/matrix';
import { createWorld, EVERY_ROLE, pathOf, routeTable, type Row, type World } from './access/world';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

describe.each([
  ['a superuser', { plainOwner: false }],
  ['a plain owner', { plainOwner: true }],
])('with DATABASE_URL as %s', (_, options) => {
  let server: TestServer;
  let home: World;
  let rival: TestCompany;
  let companyTables: { name: string; isolated: boolean }[];

  beforeAll(async () => {
    server = await startTestServer({ database: await createScratchDatabase(options) });
    home = await createWorld(server);
    rival = await createTestCompany(server);
    companyTables = await server.database.query(`
      select relname as name, relrowsecurity and relforcerowsecurity as isolated
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relkind in ('r', 'p') and attname = 'company_id'`);
  });
  afterAll(async () => {
    await server.stop();
    await server.database.drop();
  });

  /** All that the home company has stored, but for the feed, which reading numbers. */
  async function homeRows(): Promise<string> {
    const selects = companyTables
      .filter(({ name }) => name !== 'change')
      .map(({ name }) => `select t::text as row from ${name} t where company_id = $1`);
    return JSON.stringify(
      await server.database.query(`${selects.join(' union all ')} order by 1`, [home.id]),
    );
  }

  function verdictFor({ roles }: Row, caller: Actor | null, namesOthersRecord: boolean) {
    if (roles === 'anyone') return 'let in';
    if (!caller) return 401;
    if (!roles.includes(caller.user.role)) return 403;
    return namesOthersRecord ? 404 : 'let in';
  }

  test('every route has a row, and every row a route', async () => {
    expect(Object.keys(MATRIX).sort()).toEqual([...(await routeTable(server)).keys()].sort());
  });

  test.each(Object.entries(MATRIX))('%s', async (key, row) => {
    const [method, route] = key.split(' ');
    const callers: [string, Actor | null][] = [
      ...EVERY_ROLE.map((role) => [role, home[role]] as any),
      ['nobody', null],
      ['another driver', home.otherDriver],
      ...EVERY_ROLE.map((role) => [`another company's ${role}`, rival[role]] as any),
    ];

    for (const [name, caller] of callers) {
      const sample = (await row.sample?.(home, caller ?? home.admin)) ?? {};
      const isOutsider = name.startsWith('another') && row.roles !== 'anyone';
      const verdict = verdictFor(row, caller, isOutsider && 'params' in sample);
      const isFromRival = isOutsider && caller !== home.otherDriver;
      const before = verdict !== 'let in' || isFromRival ? await homeRows() : null;

      const client = caller ?? apiClient(server.url);
      const { status, body } = await client.request(
        method,
        pathOf(route, sample),
        sample.body,
        sample.headers,
      );
      const isLetIn = status < 400 || (row.mayBeAbsent && status === 404);
      expect(isLetIn ? 'let in' : status, `${name}: ${body.error?.message}`).toBe(verdict);

      const idsShown = JSON.stringify(body).match(UUID) ?? [];
      if (before) {
        expect((await homeRows()) === before, `${name} changes nothing`).toBe(true);
        expect(
          idsShown.filter((id) => before.includes(id)),
          `${name} sees nothing`,
        ).toEqual([]);
      } else if (isOutsider) {
        expect(idsShown, `${name} sees nothing of the driver's`).not.toContain(home.driver.user.id);
      }
    }
  });

  test("a query that forgets its company still sees no other's rows", async () => {
    expect(companyTables.filter(({ isolated }) => !isolated)).toEqual([]);
    const { database } = server.app;
    for (const { name } of companyTables) {
      const owners = await database.inCompany(rival.id, ({ db }: any) =>
        db.selectFrom(name).select('companyId').distinct().execute(),
      );
      expect(owners, name).not.toContainEqual({
        companyId: home.id,
      });
    }
  });

  test("a row can be neither written for another company nor pointed at another's", async () => {
    const insertSession = (companyId: string) =>
      server.app.database.inCompany(rival.id, ({ db }) =>
        db
          .insertInto('session')
          .values({ companyId, id: 'forged', userId: home.admin.user.id })
          .execute(),
      );
    await expect(insertSession(home.id)).rejects.toThrow('row-level security');
    await expect(insertSession(rival.id)).rejects.toThrow('foreign key');
  });
});
