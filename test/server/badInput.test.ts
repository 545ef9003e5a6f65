import { randomUUID } from 'node:crypto';
import { LIMITS } from '@arriero/core/limits';
import { errorReplySchema } from '@arriero/core/refusal';
import { arrivalStep, draftStep, recoverySteps } from '@arriero/core/sync/steps';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  LOADING,
  reserve,
  sampleTerms,
  stamp,
  startLoading,
  UNLOADING,
} from '../samples/consignments';
import { fileForm, type Reply } from '../support/client';
import { uniquePdf, uniquePng } from '../support/files';
import { startTestServer } from '../support/server';
import { expenseItem, prepareSteps, push } from '../support/work';
import { MATRIX } from './access/matrix';
import { createWorld, pathOf, routeTable, type SampleRequest, type World } from './access/world';
import { refusal } from './harness';

const UNSTORABLE = ['a\u0000b', 'a\ud800b'];
const NEVER_VALID = [...UNSTORABLE, 'x'.repeat(5000), [[{}]]];
const AWKWARD = [
  null,
  true,
  '',
  -1,
  0.5,
  2 ** 31,
  1e308,
  5e-324,
  {},
  '0000-01-01',
  '2027-02-30',
  '2027-01-07T00:00:00+23:59',
  "'; --",
  '%\\',
  randomUUID(),
];
const IN_ADDRESS = [
  '%00',
  '%ED%A0%80',
  '%',
  '-1',
  '1e999',
  '0000-00-00',
  "'",
  '..%2F..%2Fpackage.json',
  'x'.repeat(300),
];
const BROKEN_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '['.repeat(100_000) + ']'.repeat(100_000),
  JSON.stringify({ text: 'x'.repeat(LIMITS.jsonBodyBytes) }),
];

let seed = 0;
const oddValues = () => [
  ...NEVER_VALID,
  ...AWKWARD,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed: ++seed, numRuns: 2 }),
];

/** Copies of a value, each with one place in it replaced by something odd. */
function mutationsOf(
  original: any,
  path: string[] = [],
): { field: string; odd: any; value: any }[] {
  if (typeof original !== 'object' || original === null) return [];
  return Object.keys(original).flatMap((key) => {
    const field = [...path, key];
    return [
      ...oddValues().map((odd) => ({ field: field.join('.'), odd, value: odd })),
      ...mutationsOf(original[key], field),
    ].map((inner) => ({
      ...inner,
      value: Object.assign(Array.isArray(original) ? [...original] : { ...original }, {
        [key]: inner.value,
      }),
    }));
  });
}

function expectNoFailure({ status, body }: Reply, input: string) {
  expect(status, input).toBeLessThan(500);
  // The public links answer people, with a page.
  if (status >= 400 && !Buffer.isBuffer(body)) errorReplySchema.parse(body);
}

function expectRefusal(reply: Reply, input: string) {
  expect(reply.status, input).toBeGreaterThanOrEqual(400);
  expectNoFailure(reply, input);
}

let world: World;
let schemas: Map<string, any>;
beforeAll(async () => {
  world = await createWorld(await startTestServer());
  schemas = await routeTable(world.server);
});
afterAll(() => world.server.stop());

test.each(Object.entries(MATRIX))(
  '%s refuses bad input by name',
  { timeout: 180_000 },
  async (key, row) => {
    const [method, route] = key.split(' ');
    const caller = world[row.roles === 'anyone' ? 'admin' : row.roles[0]];
    const newSample = async () => (await row.sample?.(world, caller)) ?? {};
    const { body: bodySchema, querystring } = schemas.get(key);
    let sample: SampleRequest = await newSample();
    const send = (path = pathOf(route, sample), body = sample.body, headers = sample.headers) =>
      caller.request(method, path, body, headers);

    for (const odd of IN_ADDRESS) {
      for (const name of Object.keys(sample.params ?? {})) {
        const path = pathOf(route, { ...sample, params: { ...sample.params, [name]: odd } });
        expectNoFailure(await send(path), path);
      }
      for (const name of Object.keys(querystring?.shape ?? {})) {
        const path = pathOf(route, { ...sample, query: { ...sample.query, [name]: 'ODD' } });
        for (const value of [odd, `1&${name}=${odd}`]) {
          expectNoFailure(await send(path.replace('ODD', value)), `${name}=${value}`);
        }
      }
    }

    if (sample.body instanceof FormData) {
      const noise = fc.sample(fc.uint8Array({ maxLength: 300, size: 'max' }), {
        seed: 1,
        numRuns: 10,
      });
      const contents = [
        '',
        '<svg onload="alert(1)"/>',
        'PK\u0003\u0004',
        Buffer.alloc(LIMITS.fileBytes + 1),
        ...noise,
      ];
      for (const body of [
        {},
        new FormData(),
        ...contents.map((bytes) => fileForm(bytes, 'real.png')),
      ]) {
        expectRefusal(await send(undefined, body), 'a false file');
      }
      const cutShort =
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-';
      for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b']) {
        for (const body of [cutShort, 'no parts']) {
          expectRefusal(await send(undefined, body, { 'content-type': type }), type);
        }
      }
    }

    if (!bodySchema) return;
    for (const body of BROKEN_BODIES) expectRefusal(await send(undefined, body), body.slice(0, 30));
    for (const type of ['text/plain', 'application/xml']) {
      expectRefusal(await send(undefined, sample.body, { 'content-type': type }), type);
    }
    // Its items are judged one by one, in the next test.
    if (route === '/sync') return;
    for (const { field, odd, value } of mutationsOf(bodySchema.parse(sample.body))) {
      const input = `${field} = ${JSON.stringify(odd).slice(0, 40)}`;
      // A password is hashed rather than stored, so any character may be in it.
      if (/password/i.test(field) && typeof odd === 'string' && odd.length < 200) continue;
      const [part] = field.split('.');
      const reply = await send(undefined, { ...sample.body, [part]: value[part] });
      expectNoFailure(reply, input);
      if (NEVER_VALID.includes(odd)) expect(reply.body.error?.message, input).toContain(field);
      if (reply.status < 400) sample = await newSample();
    }
  },
);

test(
  'a bad outbox item of any kind is refused by name, and the next is still applied',
  { timeout: 180_000 },
  async () => {
    const { driver, createConsignment } = world;
    const consignment = await createConsignment();
    const steps = await prepareSteps(driver, consignment, [...LOADING, reserve(), ...UNLOADING]);
    const kinds = [
      ...new Map(steps.map((step) => [step.entity, step])).values(),
      recoverySteps({ ...consignment, id: randomUUID() }, randomUUID)[0],
      draftStep(consignment, sampleTerms(), stamp()),
      arrivalStep(consignment, stamp()),
      await expenseItem(driver),
      { entity: 'savedSignature', op: 'update', payload: { fileId: null } },
    ];
    await push(driver, steps.slice(0, -1));

    const mutations = kinds.flatMap(({ id, ...item }: any) => mutationsOf(item));
    while (mutations.length > 0) {
      const batch = mutations.splice(0, LIMITS.itemsPerSync - 1);
      const items = batch.map(({ field, value }) => {
        const opensNote =
          value.entity === 'consignment' && /^payload\.(?!consignmentId)/.test(field);
        const payload = opensNote
          ? { ...value.payload, consignmentId: randomUUID() }
          : value.payload;
        return { ...value, payload, id: randomUUID() };
      });
      const results = await push(driver, [
        ...items,
        startLoading(await createConsignment(), driver.user),
      ]);

      expect(results.at(-1)).toMatchObject({ outcome: 'accepted', status: 'loading' });
      batch.forEach(({ field, odd }, index) => {
        if (NEVER_VALID.includes(odd))
          expect(results[index].error?.message, field).toContain(field);
      });
    }
  },
);

test('an opening whose revision would overflow on its next edit is refused', async () => {
  const consignment = {
    ...(await world.createConsignment()),
    id: randomUUID(),
    revision: 999_999_999,
  };
  const [result] = await push(world.driver, recoverySteps(consignment, randomUUID));
  expect(result.error.message).toContain('payload.revision');
});

test('a file is what its bytes say, up to the limit and no further', async () => {
  const { driver } = world;
  const { fileId } = await driver.post('/files', fileForm(uniquePng(), 'note.pdf'));
  expect((await driver.request('GET', `/files/${fileId}`)).headers.get('content-type')).toBe(
    'image/png',
  );

  const upload = (size: number) =>
    driver.request('POST', '/files', fileForm(Buffer.concat([uniquePdf()], size)));
  expect((await upload(LIMITS.fileBytes)).status).toBe(200);
  expect(await upload(LIMITS.fileBytes + 1)).toMatchObject(refusal(413, 'too_large'));
});

test('a batch past the limit is refused whole', async () => {
  const items = Array(LIMITS.itemsPerSync + 1).fill({});
  expect(await world.driver.request('POST', '/sync', { items })).toMatchObject(
    refusal(400, 'invalid'),
  );
});
