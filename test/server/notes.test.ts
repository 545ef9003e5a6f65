import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { company, server, useServer } from './harness';

useServer();

async function newThread() {
  const consignment = await company.createConsignment();
  const path = `/consignments/${consignment.id}/notes`;
  const note = { id: randomUUID(), text: "O'Neil & <Hijos> paga tarde" };
  const read = async () => (await company.office.get(path)).notes;
  return { consignment, path, note, notePath: `${path}/${note.id}`, read };
}

test('a supervisor adds, edits and deletes, and the office reads oldest first', async () => {
  const { supervisor } = company;
  const { path, note, notePath, read } = await newThread();
  await supervisor.post(path, note);
  await supervisor.post(path, { id: randomUUID(), text: 'Second' });
  expect(await read()).toMatchObject([
    { ...note, authorName: 'Carmen Vidal', editedAt: null },
    { text: 'Second' },
  ]);

  await supervisor.put(notePath, { text: 'Paid' });
  expect((await read())[0]).toMatchObject({ text: 'Paid', editedAt: expect.any(String) });
  await supervisor.delete(notePath);
  expect(await read()).toMatchObject([{ text: 'Second' }]);
});

test('a replayed note neither doubles nor undoes its edit', async () => {
  const { supervisor } = company;
  const { path, note, notePath, read } = await newThread();
  await Promise.all([supervisor.post(path, note), supervisor.post(path, note)]);
  const edited = await supervisor.put(notePath, { text: 'Paid' });
  await supervisor.post(path, note);
  await supervisor.put(notePath, { text: 'Paid' });
  expect(await read()).toEqual([edited]);
});

test('a delayed copy of an edit does not undo the edit after it', async () => {
  const { path, note, notePath, read } = await newThread();
  await company.supervisor.post(path, note);
  const [first, second] = ['First', 'Second'].map((text) => ({ text, editId: randomUUID() }));
  for (const edit of [first, second, first]) await company.supervisor.put(notePath, edit);
  expect(await read()).toMatchObject([{ text: 'Second' }]);
});

test('no replay brings a deleted note back, and its words are gone', async () => {
  const { supervisor } = company;
  const { path, note, notePath, read } = await newThread();
  await supervisor.post(path, note);
  const deleted = await supervisor.delete(notePath);

  expect(await supervisor.post(path, note)).toEqual(deleted);
  expect(await supervisor.put(notePath, { text: 'Again' })).toEqual(deleted);
  expect(await supervisor.delete(notePath)).toEqual(deleted);
  expect(await read()).toEqual([]);
  expect(await server.database.query('select text from note where id = $1', [note.id])).toEqual([
    { text: null },
  ]);
});

test("a supervisor cannot change another's note", async () => {
  const { path, note, notePath, read } = await newThread();
  await company.supervisor.post(path, note);
  const other = await company.addUser('supervisor', 'Pau Gil');
  const replies = [
    await other.request('POST', path, { ...note, text: 'Mine' }),
    await other.request('PUT', notePath, { text: 'Mine' }),
    await other.request('DELETE', notePath),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
  expect(await read()).toMatchObject([note]);
});

test.each([
  [' ', 400],
  ['ñ'.repeat(1000), 200],
  ['ñ'.repeat(1001), 400],
])('a note takes 1 to 1,000 characters (case %#)', async (text, status) => {
  const { path, note } = await newThread();
  expect((await company.supervisor.request('POST', path, { ...note, text })).status).toBe(status);
});

test("a note ends the office's held pull, and leaves no trace for the driver or in the audit trail", async () => {
  const { admin, driver, office, supervisor } = company;
  const { consignment, path, note } = await newThread();
  const traces = () =>
    Promise.all([
      driver.get('/consignments'),
      driver.get(`/consignments/${consignment.id}`),
      admin.get(`/consignments/${consignment.id}/audit`),
    ]);
  const before = await traces();
  const held = office.get(
    `/consignments?wait=25&since=${(await office.get('/consignments')).cursor}`,
  );

  await supervisor.post(path, note);
  expect((await held).consignments).toEqual([consignment]);
  expect(await traces()).toEqual(before);
  expect((await driver.request('GET', path)).status).toBe(403);
});
