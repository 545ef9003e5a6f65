import { randomUUID } from 'node:crypto';
import { sha256 } from '@arriero/server/digest';
import { keepPositions } from '@arriero/server/positions/positions';
import { receiveSteps } from '@arriero/server/sync/steps';
import { expect, test } from 'vitest';
import { LOADING } from '../samples/consignments';
import { prepareSteps, work } from '../support/work';
import { company, idsOf, server, useServer } from './harness';

// Calls made in one event loop iteration share a batch. HTTP requests could not guarantee that.
useServer();

test('each session in a batch resolves to its own user', async () => {
  const { driver, office } = company;
  const refreshTokens = [office.refreshToken, 'unknown', driver.refreshToken];
  const users = await Promise.all(
    refreshTokens.map((token) =>
      server.app.database.callBatched('read_session_users', company.id, sha256(token)),
    ),
  );
  expect(users).toEqual([office.user, null, driver.user]);
});

test("each driver's steps in a batch are stored under that driver", async () => {
  const requests = await Promise.all(
    [company.driver, company.otherDriver].map(async (driver) => {
      const consignment = await company.createConsignment({ driverId: driver.user.id });
      return { user: driver.user, steps: await prepareSteps(driver, consignment, LOADING) };
    }),
  );

  await Promise.all(
    requests.map(({ user, steps }) => receiveSteps(server.app.database, user, steps)),
  );

  for (const { user, steps } of requests) {
    const selectOwnRows = (table: string) =>
      server.database.query(`select id from ${table} where user_id = $1 order by id`, [user.id]);
    expect(idsOf(await selectOwnRows('receipt'))).toEqual(idsOf(steps).sort());
    expect(await selectOwnRows('audit_event')).toHaveLength(steps.length);
  }
});

test("each driver's positions in a batch are checked against that driver's custody", async () => {
  const { driver, otherDriver } = company;
  const { id: consignmentId } = await work(driver, await company.createConsignment(), LOADING);
  const recordedAt = new Date().toISOString();
  const position = { consignmentId, lat: 40, lng: -3, accuracyM: 10, recordedAt };

  const keptCounts = await Promise.all(
    [otherDriver, driver].map(({ user }) =>
      keepPositions(server.app.database, user, { positions: [{ ...position, id: randomUUID() }] }),
    ),
  );
  expect(keptCounts).toEqual([0, 1]);
});
