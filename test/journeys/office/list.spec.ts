import type { Route } from '@playwright/test';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { LOADING, startLoading, UNLOADING } from '../../samples/consignments';
import { createTestCompany } from '../../support/company';
import { work } from '../../support/work';
import { openTab, tapButtons, tapControl } from '../driver/actions';
import { FUTURE_DATE, PAST_DATE } from '../driver/fixtures';
import { getButton, getCard, getRow, getText } from '../driver/locators';
import { signOut } from '../location/actions';
import type { Phone } from '../support/Phone';
import { expect, test } from './fixtures';

const PAGE_SIZE = 30;
const STALE_WARNING = 'What you see may be out of date.';

const expectListed = (phone: Phone, expected: Consignment[]) =>
  expect(getRow(phone, /^\d{4}-\d{6}/)).toHaveText(
    expected.map(({ number }) => new RegExp(`^${number}`)),
  );

const scrollToCard = (phone: Phone, consignment: Consignment) =>
  expect(async () => {
    await phone.page.mouse.wheel(0, 10_000);
    await expect(getCard(phone, consignment)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 40_000 });

async function selectFilter(phone: Phone, filterName: string, optionName: string) {
  await tapButtons(phone, filterName);
  await tapControl(phone.page.getByRole('radio', { name: optionName }));
}

test('the status and driver filters combine', async ({ phone, company, seedConsignment }) => {
  const { otherDriver } = company;
  await seedConsignment([startLoading]);
  const assigned = await seedConsignment([], { plannedDate: FUTURE_DATE });
  const assignedToOther = await seedConsignment([], { driverId: otherDriver.user.id });
  await phone.signIn(company.office.login);

  await selectFilter(phone, 'Status', 'Assigned');
  await expectListed(phone, [assigned, assignedToOther]);
  await selectFilter(phone, 'Driver', otherDriver.user.name);
  await expectListed(phone, [assignedToOther]);
});

test('the date filter keeps one planned date', async ({ phone, company, seedConsignment }) => {
  await seedConsignment();
  const past = await seedConsignment([], { plannedDate: PAST_DATE });
  await phone.signIn(company.office.login);

  await selectFilter(phone, 'Date', 'Another day');
  await phone.page.getByLabel('Calendar').fill(PAST_DATE);
  await tapButtons(phone, 'Use this date');

  await expectListed(phone, [past]);
});

test('filters that match nothing can be cleared', async ({ phone, company, seedConsignment }) => {
  const consignment = await seedConsignment([], { plannedDate: PAST_DATE });
  await phone.signIn(company.office.login);
  await selectFilter(phone, 'Date', 'Tomorrow');
  await expect(getText(phone, 'No consignment matches these filters')).toBeVisible();

  await tapButtons(phone, 'Clear filters');

  await expectListed(phone, [consignment]);
});

test('the next page loads at the end of the list, also during a live refetch', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const oldest = await seedConsignment([], { plannedDate: PAST_DATE });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => seedConsignment()));
  const lastOfFirstPage = (await company.office.get('/consignments/search')).consignments.at(-1);
  await phone.signIn(company.office.login);
  await getRow(phone, 'Alzira').first().hover();
  const pausedRefetches: Route[] = [];
  await phone.page.route('**/consignments/search', (route) => pausedRefetches.push(route), {
    times: 1,
  });
  await work(company.driver, oldest, [startLoading]);
  await expect.poll(() => pausedRefetches.length).toBe(1);

  await scrollToCard(phone, lastOfFirstPage);
  await pausedRefetches[0].continue();

  await scrollToCard(phone, oldest);
});

test('a delivery appears without a refresh', async ({ phone, company, seedConsignment }) => {
  const consignment = await seedConsignment(LOADING);
  const longPoll = phone.page.waitForRequest(/wait=25/);
  await phone.signIn(company.office.login);
  await longPoll;
  await expect(getCard(phone, consignment)).toContainText('In transit');

  await work(company.driver, consignment, UNLOADING);

  await expect(getCard(phone, consignment)).toContainText('Delivered');
});

test('an offline launch shows the last list with a warning', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment();
  await phone.signIn(company.office.login);
  await expectListed(phone, [consignment]);

  await phone.cutNetwork();
  await phone.restart();

  await expect(getText(phone, STALE_WARNING)).toBeVisible();
  await expectListed(phone, [consignment]);
});

test('changes made during an outage appear on reconnect', async ({
  phone,
  company,
  seedConsignment,
}) => {
  await phone.signIn(company.office.login);
  await expect(getText(phone, 'No consignments yet')).toBeVisible();
  await phone.cutNetwork();
  await expect(getText(phone, STALE_WARNING)).toBeVisible();
  const consignment = await seedConsignment();

  await phone.restoreNetwork();

  await expectListed(phone, [consignment]);
  await expect(getText(phone, STALE_WARNING)).toBeHidden();
});

test("the next user of the phone gets their own company's live list", async ({
  phone,
  server,
  company,
  seedConsignment,
}) => {
  const otherCompany = await createTestCompany(server);
  const consignment = await seedConsignment();
  await phone.signIn(company.office.login);
  await expectListed(phone, [consignment]);

  await signOut(phone);
  await phone.signIn(otherCompany.office.login);

  await expect(getText(phone, 'No consignments yet')).toBeVisible();
  await expectListed(phone, [await otherCompany.createConsignment()]);
});

test('My account has no signature, navigator or location section', async ({ phone, company }) => {
  await phone.signIn(company.office.login);
  await openTab(phone, 'Account');
  await expect(getButton(phone, 'Change password')).toBeVisible();
  await expect(getText(phone, /signature|navigator|location/i)).toHaveCount(0);
});
