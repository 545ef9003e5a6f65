import { startLoading } from '../../samples/consignments';
import { openTab, tapButtons, tapControl } from '../driver/actions';
import { getButton, getHeading, getRow, getText } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { signOut } from './actions';
import { expect, expectWatcher, test } from './fixtures';

const getWarningBanner = (phone: Phone) => getRow(phone, 'Positions are not shared.');

/** Stays 'undetermined' until the app shows the system prompt. */
const getSystemAccess = ({ page }: Phone) =>
  page.evaluate(() => JSON.parse(localStorage.switches).locationAccess);

test('the notice precedes the system prompt', async ({ phone, company }) => {
  await phone.submitLogin(company.driver.login);
  await expect(getText(phone, 'Positions are erased after 90 days.')).toBeVisible();
  expect(await getSystemAccess(phone)).toBe('undetermined');

  await tapButtons(phone, 'Continue');

  await expect.poll(() => getSystemAccess(phone)).toBe('granted');
});

test("a colleague's permission on a shared phone does not skip the notice", async ({
  phone,
  company,
  seedConsignment,
}) => {
  await seedConsignment([startLoading]);
  await phone.signIn(company.otherDriver.login);
  await signOut(phone);

  const longPoll = phone.page.waitForRequest(/wait=25/);
  await phone.submitLogin(company.driver.login);
  // The long poll starts after the active consignment has been stored.
  await longPoll;

  await expect(getHeading(phone, 'Your location')).toBeVisible();
  await expectWatcher(phone, 'stopped');
  await tapButtons(phone, 'Continue');
  await expectWatcher(phone, 'running');
});

for (const [access, expectedAdvice] of [
  ['denied', 'Allow location in settings.'],
  ['approximate', 'Allow precise location in settings.'],
  ['servicesOff', 'Turn on the phone’s location in settings.'],
] as const) {
  test(`with access "${access}", loading starts and a banner leads to settings`, async ({
    phone,
    openSeededConsignment,
  }) => {
    await phone.flip({ locationAnswer: access });
    await openSeededConsignment();

    await tapButtons(phone, 'Start loading');

    await expect(getButton(phone, 'Shipper signature')).toBeVisible();
    await expect(getWarningBanner(phone)).toContainText(expectedAdvice);
    await expectWatcher(phone, 'stopped');
    await tapControl(getWarningBanner(phone));
    await expect.poll(() => phone.linksOpened).toEqual(['app-settings:']);
  });
}

test('revoking the permission stops the watcher and shows the banner', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment([startLoading]);
  await expectWatcher(phone, 'running');

  await phone.flip({ locationAccess: 'denied' });

  await expect(getWarningBanner(phone)).toBeVisible();
  await expectWatcher(phone, 'stopped');
});

test('sharing starts on return from granting the permission in settings', async ({
  phone,
  openSeededConsignment,
  waitForPositions,
}) => {
  await phone.flip({ locationAnswer: 'denied' });
  const consignment = await openSeededConsignment([startLoading]);
  await expect(getWarningBanner(phone)).toBeVisible();

  await phone.toBackground();
  await phone.flip({ locationAccess: 'granted' });
  await phone.toForeground();

  await waitForPositions(consignment, 1);
  await expect(getWarningBanner(phone)).toBeHidden();
});

for (const role of ['office', 'supervisor'] as const) {
  test(`the ${role} role is never asked for location`, async ({ phone, company }) => {
    await phone.signIn(company[role].login);
    await openTab(phone, 'Map');
    await expect(getText(phone, 'No truck is under way')).toBeVisible();
    expect(await getSystemAccess(phone)).toBe('undetermined');
  });
}
