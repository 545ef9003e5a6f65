import { LOADING } from '../../samples/consignments';
import { openTab, tapButtons, tapControl } from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton, getRow, getText } from '../driver/locators';
import type { Phone } from '../support/Phone';

const getGoogleUrl = (lat: string, lng: string) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving&dir_action=navigate`;
const LOAD_URL = getGoogleUrl('39.1511', '-0.4347');
const UNLOAD_URL = getGoogleUrl('45.7333', '4.8357');

const expectOpenedUrl = (phone: Phone, expected: string) =>
  expect.poll(() => phone.linksOpened).toEqual([expected]);

async function selectNavigator(phone: Phone, name: string) {
  await openTab(phone, 'Account');
  await tapControl(getRow(phone, 'Navigator'));
  await tapControl(phone.page.getByRole('radio', { name }));
  await expect(getRow(phone, 'Navigator')).toContainText(name);
}

test('acceptance 12: Navigate to load opens directions to the load coordinates', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment();
  await tapButtons(phone, 'Navigate to load');
  await expectOpenedUrl(phone, LOAD_URL);
});

test('the list card navigates to the next stop in one tap, offline too', async ({
  phone,
  company,
  seedConsignment,
}) => {
  await seedConsignment(LOADING);
  await phone.signIn(company.driver.login);
  await expect(getButton(phone, 'Navigate to unload')).toBeVisible();
  await phone.cutNetwork();

  await tapButtons(phone, 'Navigate to unload');

  await expectOpenedUrl(phone, UNLOAD_URL);
});

test('the default navigator on iOS is Apple Maps', async ({ phone, openSeededConsignment }) => {
  await phone.flip({ system: 'ios' });
  await openSeededConsignment();
  await tapButtons(phone, 'Navigate to unload');
  await expectOpenedUrl(phone, 'https://maps.apple.com/?daddr=45.7333,4.8357&dirflg=d');
});

test('the selected navigator persists across a restart', async ({ phone, company }) => {
  await company.createConsignment();
  await phone.signIn(company.driver.login);
  await selectNavigator(phone, 'Sygic Truck');

  await phone.restart();
  await tapButtons(phone, 'Navigate to load');

  await expectOpenedUrl(phone, 'com.sygic.aura://coordinate%7C-0.4347%7C39.1511%7Cdrive');
});

test('web directions open when the selected navigator is not installed', async ({
  phone,
  company,
}) => {
  await company.createConsignment();
  await phone.signIn(company.driver.login);
  await selectNavigator(phone, 'Sygic Truck');
  await phone.flip({ navigatorApps: false });

  await openTab(phone, 'Consignments');
  await tapButtons(phone, 'Navigate to load');

  await expectOpenedUrl(phone, LOAD_URL);
});

test('a stop without coordinates disables Navigate and offers its address instead', async ({
  phone,
  openSeededConsignment,
}) => {
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSeededConsignment([], { loadLat: null, loadLng: null });
  await expect(getText(phone, 'This place has no coordinates.')).toBeVisible();
  await expect(getButton(phone, 'Navigate to load')).toBeDisabled();

  await tapButtons(phone, 'Copy address');

  await expect(getButton(phone, 'Address copied')).toBeVisible();
  const clipboardText = await phone.page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toContain('Camí Vell 14, 46600 Alzira');
});

test.describe('in Spanish', () => {
  test.use({ language: 'es' });

  test('a link to the Greenwich meridian has a zero longitude and no decimal comma', async ({
    phone,
    openSeededConsignment,
  }) => {
    await openSeededConsignment([], { loadLat: 39.9864, loadLng: 0 });
    await tapButtons(phone, 'Navegar a la carga');
    await expectOpenedUrl(phone, getGoogleUrl('39.9864', '0'));
  });
});
