import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Position } from '@arriero/core/location/position';
import type { HttpRequest } from '@/services/api/http';
import { Unreachable } from '@/services/failure';
import { LOAD, perform, UNLOAD } from '../phone/driving';
import { haulierOnServer } from '../phone/haulier';
import { company, server, useServer } from '../server/harness';
import { waitUntil } from '../support/waitUntil';
import { backdateAssignment, listPositions } from './positions';

/** One position every 30 s for a week. */
const POSITION_COUNT = 20_000;
const POSITION_INTERVAL_MS = 30_000;

const isPositionUpload = ({ path }: HttpRequest) => path === '/positions';

useServer();

/** An offline phone with a consignment in transit and a week of its positions queued. */
async function createBacklog() {
  const { newJob, phoneOf, panel } = await haulierOnServer(server.url, company);
  const id = await newJob();
  const phone = await phoneOf('driver');
  await perform(phone, id, LOAD);
  await backdateAssignment(server.database, id);

  phone.hasCoverage = false;
  const start = Date.now() - POSITION_COUNT * POSITION_INTERVAL_MS;
  const positions = Array.from({ length: POSITION_COUNT }, (_, index): Position => ({
    id: randomUUID(),
    consignmentId: id,
    lat: 39 + index / 10_000,
    lng: -0.4347,
    accuracyM: 8,
    recordedAt: new Date(start + index * POSITION_INTERVAL_MS).toISOString(),
  }));
  await phone.finish(phone.services.work.queuePositions(positions));
  return { phone, panel, id, positions };
}

test('a delivery queued after 20,000 positions is sent before any of them', async () => {
  const { phone, id } = await createBacklog();
  await perform(phone, id, UNLOAD);
  phone.requests.length = 0;

  await phone.reconnect();

  const posts = phone.requests.filter(({ method }) => method === 'POST');
  const expectedPaths = ['/files', '/files', '/sync', ...Array(20).fill('/positions')];
  expect(posts.map(({ path }) => path)).toEqual(expectedPaths);
  expect(await listPositions(server.database, id)).toHaveLength(POSITION_COUNT);
});

test('a delivery does not wait for a position upload in flight', async () => {
  const { phone, panel, id } = await createBacklog();
  const { network } = phone;
  let statusBeforeFirstBatch: string | undefined;
  // The first batch stalls until the delivery, made while it is in flight, has been sent.
  phone.network = async (request) => {
    if (isPositionUpload(request)) {
      phone.network = network;
      for (const createStep of UNLOAD) {
        await phone.services.work.recordSteps([await createStep(phone.services, phone.shown(id))]);
      }
      await waitUntil(() => phone.pending.length === 0);
      statusBeforeFirstBatch = (await panel.read(id)).status;
    }
    return network(request);
  };

  await phone.reconnect();

  expect(statusBeforeFirstBatch).toBe('delivered');
});

test("the first batch updates the office's map to the newest position", async () => {
  const { phone, positions } = await createBacklog();
  const { network } = phone;
  phone.network = (request) => {
    if (isPositionUpload(request)) phone.hasCoverage = false;
    return network(request);
  };

  await phone.reconnect();

  const { trucks } = await company.office.get('/positions/latest');
  expect(trucks[0].position.id).toBe(positions.at(-1)!.id);
});

test('a batch whose response is lost is resent without duplicates', async () => {
  const { phone, id } = await createBacklog();
  const { network } = phone;
  phone.network = async (request) => {
    const response = await network(request);
    if (isPositionUpload(request)) throw new Unreachable('Response lost');
    return response;
  };
  await phone.reconnect();

  phone.network = network;
  await phone.sync();

  expect(await listPositions(server.database, id)).toHaveLength(POSITION_COUNT);
});
