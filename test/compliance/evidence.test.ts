import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  digestOf,
  DOMESTIC,
  LOADING,
  reserve,
  sign,
  startLoading,
  UNLOADING,
} from '../samples/consignments';
import { company, refusal, server, useServer } from '../server/harness';
import { uniquePng } from '../support/files';
import { decide, prepareSteps, push, work } from '../support/work';
import { unzip, withDeca } from './support';

useServer();

/** With a photo, and a shipper who signed twice. */
async function delivered() {
  const consignment = await withDeca(company.admin, await company.createConsignment(DOMESTIC));
  const photo = reserve({ photoFileIds: [await company.driver.upload(uniquePng())] });
  return work(company.driver, consignment, [
    startLoading,
    sign('shipper'),
    photo,
    ...LOADING.slice(1),
    ...UNLOADING,
  ]);
}

const evidenceOf = async ({ id }) =>
  unzip(await company.admin.get(`/admin/consignments/${id}/evidence`));
const faultsOf = async ({ id }) =>
  (await company.admin.get(`/admin/consignments/${id}/compliance`)).faults;

test('the evidence file holds all that was signed, with its sums, and no internal note or link', async () => {
  const consignment = await delivered();
  await company.supervisor.post(`/consignments/${consignment.id}/notes`, {
    id: randomUUID(),
    text: 'Cliente moroso',
  });
  const { SHA256SUMS, ...files } = await evidenceOf(consignment);
  const file = (name) => files[`${consignment.number}/${name}`];

  expect(String(SHA256SUMS).trim().split('\n')).toEqual(
    Object.entries(files).map(([name, bytes]) => `${digestOf(bytes)}  ${name}`),
  );
  expect(digestOf(file('e-CMR.pdf'))).toBe(consignment.docHash);
  expect(digestOf(file('DeCA-1.pdf'))).toBe(consignment.decaFileId);
  expect(digestOf(file('photos/reservation-1-1.png'))).toBe(
    consignment.reservationEntries[0].photoFileIds[0],
  );
  for (const [at, { role, contentHash, imageFileId }] of consignment.signatures.entries()) {
    const stem = `signatures/${at + 1}-${role}`;
    expect(digestOf(file(`${stem}.content.json`))).toBe(contentHash);
    expect(digestOf(file(`${stem}.png`))).toBe(imageFileId);
    expect(JSON.parse(file(`${stem}.json`)).superseded).toBe(at === 0);
  }
  expect(JSON.parse(file('audit.json')).events.at(-1).action).toBe('delivered');
  expect(JSON.parse(file('verification.json'))).toEqual({ verified: true, faults: [] });
  expect(String(file('efti.xml'))).toContain(consignment.number);
  expect(String(Buffer.concat(Object.values(files)))).not.toMatch(/moroso|\/copy\//);
});

test('work that arrived after a cancellation is there with its files', async () => {
  const consignment = await company.createConsignment();
  const steps = await prepareSteps(company.driver, consignment, LOADING);
  await decide(company.admin, consignment, 'cancel');
  await push(company.driver, steps);

  const files = await evidenceOf(consignment);
  expect(Object.values(files).map(digestOf)).toEqual(
    expect.arrayContaining([steps[1].payload.imageFileId, steps[2].payload.imageFileId]),
  );
  expect(await faultsOf(consignment)).toEqual([]);
});

test('a range takes the consignments planned on those days', async () => {
  const created = [];
  for (const day of ['01', '02', '03', '04'])
    created.push(await company.createConsignment({ plannedDate: `2027-02-${day}` }));
  const files = await unzip(
    await company.admin.get('/admin/evidence?from=2027-02-02&to=2027-02-03'),
  );

  expect([...new Set(Object.keys(files).map((name) => name.split('/')[0]))]).toEqual([
    created[1].number,
    created[2].number,
    'SHA256SUMS',
  ]);
  expect(
    await company.admin.request('GET', '/admin/evidence?from=2020-01-01&to=2020-01-31'),
  ).toMatchObject(refusal(404, 'not_found'));
});

test.each([
  [
    'one byte of the PDF changed',
    `update file set bytes = set_byte(bytes, 12, 0) where id = (select pdf_file_id from consignment where id = :id)`,
    { subject: 'file', place: 'e-CMR.pdf', fault: 'altered' },
  ],
  [
    'an audit row altered',
    `update audit_event set payload = '{"status": "assigned"}' where consignment_id = :id and sequence = 4`,
    { subject: 'auditEvent', place: '4', fault: 'altered' },
  ],
  [
    'an audit row removed',
    'delete from audit_event where consignment_id = :id and sequence = 5',
    { subject: 'auditEvent', place: '5', fault: 'missing' },
  ],
  [
    'a DeCA version removed',
    'delete from deca_version where consignment_id = :id',
    { subject: 'file', place: 'DeCA-1.pdf', fault: 'missing' },
  ],
  [
    'the published DeCA replaced',
    'update consignment set deca_file_id = pdf_file_id where id = :id',
    { subject: 'file', place: 'DeCA-1.pdf', fault: 'altered' },
  ],
  [
    'a signer renamed',
    `update signature set entry = entry || '{"signerName": "X"}' where consignment_id = :id and ordinal = 3`,
    { subject: 'signature', place: '4', fault: 'altered' },
  ],
  [
    'a reservation removed',
    'delete from reservation where consignment_id = :id',
    { subject: 'reservation', place: '1', fault: 'missing' },
  ],
  [
    'the plate changed',
    `update consignment set terms = terms || '{"plate": "X"}' where id = :id`,
    { subject: 'terms', place: '', fault: 'altered' },
  ],
])('verification names the place of %s by a superuser', async (_, statement, fault) => {
  const consignment = await delivered();
  expect(await faultsOf(consignment)).toEqual([]);
  await server.database.query(
    `set session_replication_role = replica; ${statement.replace(':id', `'${consignment.id}'`)}`,
  );
  expect(await faultsOf(consignment)).toEqual([fault]);
});
