import type { Consignment } from '@arriero/core/consignment/consignment';
import type { CreateRequest } from '@arriero/core/consignment/officeRequests';
import type { Language } from '@arriero/core/language';
import type { Act } from '../../samples/consignments';
import { work } from '../../support/work';
import { test as base } from '../support/fixtures';
import { openConsignment } from './actions';

/** Late and upcoming whatever the current date is. */
export const PAST_DATE = '2026-01-07';
export const FUTURE_DATE = '2099-09-30';

type ConsignmentFactory = (
  acts?: Act[],
  overrides?: Partial<CreateRequest>,
) => Promise<Consignment>;

interface DriverFixtures {
  language: Language;
  /** The phone's clock at launch. Defaults to the current time. */
  startTime: Date | undefined;
  /** Assigns a consignment to the driver and applies `acts` to it, through the API. */
  seedConsignment: ConsignmentFactory;
  /** Seeds a consignment, signs the driver in and opens its detail screen. */
  openSeededConsignment: ConsignmentFactory;
}

export const test = base.extend<DriverFixtures>({
  language: ['en', { option: true }],
  startTime: [undefined, { option: true }],

  // With a controllable clock, `tapControl` skips the double-tap interval instead of waiting.
  phone: async ({ openPhone, language, startTime }, use) =>
    use(await openPhone({ language, clock: startTime ?? new Date() })),

  async seedConsignment({ company }, use) {
    await use(async (acts = [], overrides = {}) => {
      const consignment = await company.createConsignment(overrides);
      return acts.length > 0 ? work(company.driver, consignment, acts) : consignment;
    });
  },

  async openSeededConsignment({ phone, company, seedConsignment }, use) {
    await use(async (acts, overrides) => {
      const consignment = await seedConsignment(acts, overrides);
      await phone.signIn(company.driver.login);
      await openConsignment(phone, consignment);
      return consignment;
    });
  },
});

export { expect } from '@playwright/test';
