import { randomUUID } from 'node:crypto';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Position } from '@arriero/core/location/position';
import { deliveryStep } from '@arriero/core/sync/steps';
import { printToPdf } from '@arriero/dev/host/chromium';
import { backdateAssignment } from '../../location/positions';
import { LOADING, sign, stamp } from '../../samples/consignments';
import type { Actor } from '../../support/client';
import { push } from '../../support/work';
import { test as base } from '../cabRules/fixtures';
import { openConsignment } from '../driver/actions';
import type { Phone } from '../support/Phone';

interface OfficeFixtures {
  /** Delivers a consignment through the API, with a PDF that a viewer can render. */
  seedDelivery: () => Promise<Consignment>;
  /** Posts a position as the driver. It defaults to Alzira, now. */
  seedPosition: (consignment: Consignment, overrides?: Partial<Position>) => Promise<void>;
}

export const test = base.extend<OfficeFixtures>({
  async seedDelivery({ browser, company: { driver }, seedConsignment }, use) {
    await use(async () => {
      const signed = await seedConsignment([...LOADING, sign('consignee')]);
      const docHash = await driver.upload(await printToPdf(browser, `<h1>${signed.number}</h1>`));
      await push(driver, [deliveryStep(signed, docHash, stamp())]);
      return driver.get(`/consignments/${signed.id}`);
    });
  },

  async seedPosition({ server, company }, use) {
    await use(async ({ id: consignmentId }, overrides = {}) => {
      await backdateAssignment(server.database, consignmentId);
      const position: Position = {
        id: randomUUID(),
        consignmentId,
        lat: 39.1511,
        lng: -0.4347,
        accuracyM: 8,
        recordedAt: new Date().toISOString(),
        ...overrides,
      };
      await company.driver.post('/positions', { positions: [position] });
    });
  },
});

export const postNote = (supervisor: Actor, { id }: Consignment, text: string) =>
  supervisor.post(`/consignments/${id}/notes`, { id: randomUUID(), text });

export async function openConsignmentAs(phone: Phone, user: Actor, consignment: Consignment) {
  await phone.signIn(user.login);
  await openConsignment(phone, consignment);
}

export { expect } from '@playwright/test';
