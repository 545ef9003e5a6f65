import type { Consignment } from '@arriero/core/consignment/consignment';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LOADING, reserve, UNLOADING } from '../samples/consignments';
import { createTestCompany } from '../support/company';
import { startTestServer, type TestServer } from '../support/server';
import { work } from '../support/work';

let server: TestServer;
let delivered: Consignment;

beforeAll(async () => {
  server = await startTestServer();
  const { driver, createConsignment } = await createTestCompany(server);
  delivered = await work(driver, await createConsignment(), [...LOADING, reserve(), ...UNLOADING]);
});
afterAll(() => server.stop());

/** Runs `statement` as the superuser, whom only the triggers can stop. */
const expectRefusal = (statement: string) =>
  expect(server.database.query(statement)).rejects.toThrow('the record is permanent');

describe.each(['signature', 'reservation', 'audit_event', 'file', 'attachment', 'deca_version'])(
  'the %s table',
  (table) => {
    test('refuses UPDATE', () => expectRefusal(`update ${table} set company_id = company_id`));
    test('refuses DELETE', () => expectRefusal(`delete from ${table}`));
    test('refuses TRUNCATE', () => expectRefusal(`truncate ${table} cascade`));
  },
);

describe('the consignment table', () => {
  test('refuses DELETE', () => expectRefusal('delete from consignment'));
  test('refuses TRUNCATE', () => expectRefusal('truncate consignment cascade'));
});

describe('a delivered consignment', () => {
  test.each([
    `status = 'in_transit', pdf_file_id = null`,
    `pdf_file_id = (select min(id) from file where type = 'image/png')`,
    `terms = terms || '{"plate": "0000 BBB"}'`,
    `timeline = '{}'`,
    `number = 'other'`,
    `driver_name = 'other'`,
  ])('refuses SET %s', (assignment) =>
    expectRefusal(`update consignment set ${assignment} where id = '${delivered.id}'`),
  );

  test('accepts a change to its flags, which are not part of the document', async () => {
    const rows = await server.database.query(
      `update consignment set flags = '{delivered_twice}' where id = $1 returning flags`,
      [delivered.id],
    );
    expect(rows).toEqual([{ flags: ['delivered_twice'] }]);
  });
});
