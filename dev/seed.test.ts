import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { roleSchema } from '@arriero/core/accounts/account';
import { statusSchema, type Consignment } from '@arriero/core/consignment/consignment';
import { isDomestic } from '@arriero/core/consignment/places';
import { readPdf } from '@arriero/test/documents/readPdf';
import { signIn } from '@arriero/test/support/client';
import { startTestServer, type TestServer } from '@arriero/test/support/server';
import logins from './logins.json';

const OFFICE_EMAIL = 'oficina@ribera.example';

let server: TestServer;

const runSeed = () =>
  promisify(execFile)('npm', ['run', 'seed'], {
    cwd: import.meta.dirname,
    env: { ...process.env, DATABASE_URL: server.database.url },
  });
const signInAs = (email: string) =>
  signIn(
    server.url,
    logins.find((login) => login.email === email)!,
  );

async function listConsignments(email: string): Promise<Consignment[]> {
  const user = await signInAs(email);
  return (await user.get('/consignments?since=')).consignments;
}

beforeAll(async () => {
  server = await startTestServer();
  await runSeed();
}, 180_000);
afterAll(() => server.stop());

test('the logins cover every role in two companies', async () => {
  const users = await Promise.all(logins.map(({ email }) => signInAs(email)));
  const pairs = new Set(users.map(({ user }) => `${user.companyId} ${user.role}`));
  expect(pairs.size).toBe(2 * roleSchema.options.length);
});

test('there is a consignment in every status', async () => {
  const statuses = (await listConsignments(OFFICE_EMAIL)).map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set(statusSchema.options));
});

test('there are domestic and international consignments', async () => {
  const consignments = await listConsignments(OFFICE_EMAIL);
  expect(new Set(consignments.map(isDomestic))).toEqual(new Set([true, false]));
});

test('one consignment is flagged for the admin', async () => {
  const consignments = await listConsignments(OFFICE_EMAIL);
  expect(consignments.flatMap(({ flags }) => flags)).toEqual(['trailer_differs']);
});

test('one driver has no work', async () => {
  expect(await listConsignments('nuria@ribera.example')).toEqual([]);
});

test('a delivered consignment has a PDF that names its three signers', async () => {
  const consignments = await listConsignments(OFFICE_EMAIL);
  const { pdfFileId, signatures } = consignments.find(({ status }) => status === 'delivered')!;
  const office = await signInAs(OFFICE_EMAIL);
  const { text } = await readPdf(await office.get(`/files/${pdfFileId}`));

  expect(signatures).toHaveLength(3);
  for (const { signerName } of signatures) expect(text).toContain(signerName);
});

test('a second run adds nothing', async () => {
  const { length: consignmentCount } = await listConsignments(OFFICE_EMAIL);
  await runSeed();
  expect(await listConsignments(OFFICE_EMAIL)).toHaveLength(consignmentCount);
});
