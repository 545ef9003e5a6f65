import { expect, test } from 'vitest';
import { readPdf } from '../documents/readPdf';
import { digestOf, DOMESTIC, LOADING, UNLOADING } from '../samples/consignments';
import { company, server, useServer } from '../server/harness';
import { decide, work } from '../support/work';
import { visit, withDeca } from './support';

useServer();

const issue = async () => withDeca(company.admin, await company.createConsignment(DOMESTIC));
const delivered = async () => work(company.driver, await issue(), [...LOADING, ...UNLOADING]);
const revoke = ({ id }, kind) =>
  company.admin.post(`/admin/consignments/${id}/revoke-link`, { kind });
const statuses = ({ copyUrl, decaUrl }) =>
  Promise.all([copyUrl, decaUrl].map(async (url) => (await visit(url)).status));

test("the parties' copy says that it is not there yet, then gives the delivered PDF byte for byte", async () => {
  const consignment = await company.createConsignment();
  const early = await visit(consignment.copyUrl);
  expect(early.headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
  });
  expect(String(early.bytes)).toContain('not here yet');

  const { docHash } = await work(company.driver, consignment, [...LOADING, ...UNLOADING]);
  expect(digestOf((await visit(consignment.copyUrl)).bytes)).toBe(docHash);
});

test("a cancelled consignment's copy says that none will come", async () => {
  const { copyUrl } = await decide(company.admin, await company.createConsignment(), 'cancel');
  expect(String((await visit(copyUrl)).bytes)).toContain('was cancelled');
});

test("an inspector's token does not open the signed note", async () => {
  const { decaUrl } = await delivered();
  expect((await visit(decaUrl.replace('/deca/', '/copy/'))).status).toBe(404);
});

test('a truncated link shows a page in a browser', async () => {
  const { decaUrl } = await issue();
  const response = await visit(decaUrl.slice(0, -20), { accept: 'text/html' });
  expect(response.status).toBe(404);
  expect(String(response.bytes)).toContain('Ask the driver for the current QR code');
});

test("a PDF's content security policy allows Safari's viewer", async () => {
  const { headers } = await visit((await issue()).decaUrl);
  expect(headers['content-security-policy']).toContain("object-src 'self'");
});

test('both links close a year after the consignment ends', async () => {
  const consignment = await delivered();
  const endedAgo = (interval) =>
    server.database.query(`set session_replication_role = replica;
      update consignment set ended_at = now() - interval '${interval}' where id = '${consignment.id}'`);

  await endedAgo('364 days');
  expect(await statuses(consignment)).toEqual([200, 200]);
  await endedAgo('1 year 1 hour');
  expect(await statuses(consignment)).toEqual([404, 404]);
  expect(String((await visit(consignment.copyUrl, { accept: 'text/html' })).bytes)).toContain(
    'ask the carrier',
  );
});

test('revoking closes that link alone', async () => {
  const consignment = await delivered();
  expect(await revoke(consignment, 'copy')).toMatchObject({
    copyUrl: null,
    decaUrl: consignment.decaUrl,
  });
  expect(await statuses(consignment)).toEqual([404, 200]);
});

test('a trip under way gets its DeCA again at a new address', async () => {
  const consignment = await issue();
  await revoke(consignment, 'deca');
  const { decaUrl } = await withDeca(company.admin, consignment, 2);

  expect(await statuses(consignment)).toEqual([200, 404]);
  expect((await readPdf((await visit(decaUrl)).bytes)).text).toContain(decaUrl);
});

test('one address gets 120 requests a minute', async () => {
  const ask = (remoteAddress) =>
    server.app.inject({ url: `/copy/${'a'.repeat(32)}`, remoteAddress });
  const replies = await Promise.all(Array.from({ length: 121 }, () => ask('127.0.0.8')));
  expect(
    replies.filter(({ statusCode }) => statusCode === 429).map((reply) => reply.json().error.code),
  ).toEqual(['throttled']);
  expect((await ask('127.0.0.9')).statusCode).toBe(404);
});
