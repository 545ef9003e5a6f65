import type { Consignment } from '@arriero/core/consignment/consignment';
import { backdateAssignment, listPositions, type StoredPosition } from '../../location/positions';
import { expect, test as base } from '../driver/fixtures';
import type { Phone } from '../support/Phone';

interface LocationFixtures {
  /** Polls the server until it stores at least `count` positions, and returns them, oldest first. */
  waitForPositions: (consignment: Consignment, count: number) => Promise<StoredPosition[]>;
}

export const test = base.extend<LocationFixtures>({
  // The controlled clock drifts from the server's, which could date a position before the assignment.
  async seedConsignment({ seedConsignment, server }, use) {
    await use(async (acts, overrides) => {
      const consignment = await seedConsignment(acts, overrides);
      await backdateAssignment(server.database, consignment.id);
      return consignment;
    });
  },

  async waitForPositions({ server }, use) {
    await use(async ({ id }, count) => {
      const getPositions = () => listPositions(server.database, id);
      await expect.poll(async () => (await getPositions()).length).toBeGreaterThanOrEqual(count);
      return getPositions();
    });
  },
});

export const expectWatcher = (phone: Phone, expected: 'running' | 'stopped') =>
  expect.poll(() => (phone.gpsOn ? 'running' : 'stopped')).toBe(expected);

export { expect };
