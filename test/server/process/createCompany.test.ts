import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../../support/client';
import { startTestServer, type TestServer } from '../../support/server';
import { createDatabase, runScript } from './support';

const ADMIN_EMAIL = 'marta@acme.example';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const createCompany = (code: string, env: NodeJS.ProcessEnv = {}) =>
  runScript('createCompany', { DATABASE_URL: server.database.url, ...env }, [
    `--code=${code}`,
    '--name=Transportes Acme S.L.',
    '--tax-id=B12345674',
    '--admin-name=Marta Soler',
    `--admin-email=${ADMIN_EMAIL}`,
  ]);

const signInAsAdmin = (companyCode: string, password: string) =>
  signIn(server.url, { companyCode, email: ADMIN_EMAIL, password });

test('the admin signs in with the printed password', async () => {
  const { stdout } = await createCompany('GENERATED');
  const admin = await signInAsAdmin('GENERATED', /Password: (\S+)/.exec(stdout)![1]);
  expect(await admin.get('/admin/company')).toMatchObject({
    name: 'Transportes Acme S.L.',
    taxId: 'B12345674',
    timeZone: 'Europe/Madrid',
  });
});

test('ADMIN_PASSWORD is used and not printed', async () => {
  const password = 'chosen by the operator';
  const { stdout } = await createCompany('CHOSEN', { ADMIN_PASSWORD: password });
  expect(stdout).not.toContain(password);
  expect((await signInAsAdmin('CHOSEN', password)).user.role).toBe('admin');
});

test('an empty database is migrated first', async () => {
  const database = await createDatabase({ plainOwner: true });
  await createCompany('FIRST', { DATABASE_URL: database.url });
  expect(await database.query('select code from company')).toEqual([{ code: 'FIRST' }]);
});

test('a duplicate company code is refused', async () => {
  await createCompany('DUPLICATE');
  expect(await createCompany('duplicate')).toMatchObject({
    exitCode: 1,
    stderr: 'The company was not created: Another company has the code DUPLICATE\n',
  });
});

test('every missing flag is named', async () => {
  const { exitCode, stderr } = await runScript('createCompany', {}, ['--code=ACME', '--name=Acme']);
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/tax-id.*admin-name.*admin-email/);
});
