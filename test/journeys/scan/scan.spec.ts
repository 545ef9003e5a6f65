import type { Browser } from '@playwright/test';
import { LANGUAGES, type Language } from '@arriero/core/language';
import { digestOf, sampleTerms } from '../../samples/consignments';
import type { TestCompany } from '../../support/company';
import { expectCabRules } from '../cabRules/expectCabRules';
import { openTab, submitSignature, tapButtons } from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton, getField, getHeading, getText } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { textsIn } from '../support/texts';
import { choosePhoto } from './choosePhoto';

const OCR_TIMEOUT = { timeout: 90_000 };

/** The shipper's tax id has a wrong check digit, which lowers its confidence. */
const NOTE_TEXT = `Carta de porte: 4471
Fecha: 12/03/2026
Remitente: Cítricos del Júcar S.L.
CIF: B76543219
Destinatario: Frutas Norte
Origen: Alzira
Destino: Calle Mayor 5, 09001 Burgos
Mercancía: Naranjas
Bultos: 26
Peso bruto: 22.400 kg
Matrícula: 4821 MKD`;

async function renderPhoto(browser: Browser, text: string, degrees = 0) {
  const page = await browser.newPage({ viewport: { width: 700, height: 700 } });
  await page.setContent(
    `<body style="margin: 0; overflow: hidden"><pre style="margin: 50px; height: 600px;
      font: 26px/1.6 sans-serif; rotate: ${degrees}deg">${text}</pre>`,
  );
  return page.screenshot({ type: 'jpeg' }).finally(() => page.close());
}

async function createDirectory({ admin }: TestCompany) {
  const client = { ...sampleTerms().shipper, kind: 'shipper', lat: 39.1511, lng: -0.4347 };
  return {
    client: await admin.post('/admin/clients', client),
    vehicle: await admin.post('/admin/vehicles', { plate: '4821 MKD', trailerPlate: 'R 1234 BCD' }),
  };
}

/** Waits for the first pull, which brings the directory, before opening the tab. */
async function openScan(phone: Phone, company: TestCompany, language: Language = 'en') {
  const { common, consignments } = textsIn(language);
  await phone.signIn(company.driver.login);
  await expect(getText(phone, consignments.empty.title)).toBeVisible();
  await openTab(phone, common.tabs.scan);
}

/** A browser context denies the camera until the permission is granted. */
async function allowCameraInSettings(phone: Phone) {
  await phone.toBackground();
  await phone.page.context().grantPermissions(['camera']);
  await phone.toForeground();
  const HAVE_ENOUGH_DATA = 4;
  await expect(phone.page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
}

const listServerConsignments = async (company: TestCompany) =>
  (await company.driver.get('/consignments')).consignments;

test('acceptance 7: a denied camera shows settings guidance and the library option', async ({
  phone,
  company,
}) => {
  await openScan(phone, company);

  await expect(getText(phone, 'Allow it in settings')).toBeVisible();
  await expect(getButton(phone, 'Choose from library')).toBeVisible();
  await tapButtons(phone, 'Open settings');
  await expect.poll(() => phone.linksOpened).toEqual(['app-settings:']);
});

test('the camera takes a photo once it has been allowed in the settings', async ({
  phone,
  company,
}) => {
  await openScan(phone, company);
  await tapButtons(phone, 'Open settings');
  await allowCameraInSettings(phone);

  await tapButtons(phone, 'Take photo');

  await expect(getButton(phone, 'Photo of the paper note')).toBeVisible(OCR_TIMEOUT);
});

test('a note scanned, signed and delivered offline syncs whole', async ({
  browser,
  phone,
  company,
}) => {
  const { client, vehicle } = await createDirectory(company);
  await openScan(phone, company);
  await phone.cutNetwork();

  await choosePhoto(phone, 'Choose from library', await renderPhoto(browser, NOTE_TEXT));
  await expect(getField(phone, 'Consignee name')).toHaveValue('Frutas Norte', OCR_TIMEOUT);
  await tapButtons(phone, /Cítricos del Júcar.*Use/, /4821 MKD.*Use/, 'Confirm');
  await tapButtons(phone, 'Start loading', 'Shipper signature');
  await submitSignature(phone, 'Pau Gil');
  await expect(getHeading(phone, 'Driver signature')).toBeVisible();
  await phone.drawSignature();
  await tapButtons(phone, 'Confirm', 'Start transit', 'Consignee signature');
  await submitSignature(phone, 'Eva Sanz');
  await tapButtons(phone, 'Deliver');
  await expect(getText(phone, 'It will be sent when coverage returns.')).toBeVisible();
  expect(await listServerConsignments(company)).toEqual([]);

  await phone.restoreNetwork();

  await expect(getText(phone, 'The office has received the e-CMR.')).toBeVisible();
  const [consignment] = await listServerConsignments(company);
  expect(consignment).toMatchObject({
    status: 'delivered',
    source: 'scan',
    reference: '4471',
    plannedDate: '2026-03-12',
    shipperId: client.id,
    loadLat: 39.1511,
    unloadTown: 'Burgos',
    vehicleId: vehicle.id,
    trailerPlate: 'R 1234 BCD',
    goodsLines: [{ description: 'Naranjas', packages: 26, grossKg: 22_400 }],
    signatures: [{ role: 'shipper' }, { role: 'driver' }, { role: 'consignee' }],
  });
  for (const fileId of [consignment.scanFileId, consignment.docHash]) {
    expect(digestOf(await company.office.get(`/files/${fileId}`))).toBe(fileId);
  }
});

test('a domestic note scanned offline warns that its DeCA is unpublished until it syncs', async ({
  browser,
  phone,
  company,
}) => {
  const warning = getText(phone, 'The DeCA is not published yet.');
  const noteWithoutCountry = NOTE_TEXT.replace('09001 Burgos', 'Aranda de Duero');
  await openScan(phone, company);
  await phone.cutNetwork();
  await choosePhoto(phone, 'Choose from library', await renderPhoto(browser, noteWithoutCountry));
  await getField(phone, 'Load address').fill('Muelle 3', OCR_TIMEOUT);

  await tapButtons(phone, 'Confirm');
  await expect(getButton(phone, 'Start loading')).toBeVisible();
  await expect(warning).toBeVisible();

  await phone.restoreNetwork();
  await expect(warning).toBeHidden();
  expect(await listServerConsignments(company)).toMatchObject([{ decaUrl: expect.any(String) }]);
});

test("selecting another client replaces the previous client's address and coordinates", async ({
  browser,
  phone,
  company,
}) => {
  await createDirectory(company);
  await company.admin.post('/admin/clients', {
    kind: 'shipper',
    name: 'Azulejos Mijares',
    address: 'Camino Real 2',
    town: 'Onda',
    country: 'ES',
    lat: 39.9625,
    lng: -0.2604,
  });
  await openScan(phone, company);
  await choosePhoto(phone, 'Choose from library', await renderPhoto(browser, NOTE_TEXT));
  await expect(getText(phone, 'Known clients')).toBeVisible(OCR_TIMEOUT);
  await tapButtons(phone, /Cítricos del Júcar.*Use/);

  await getField(phone, 'Shipper name').fill('Azulejos');
  await tapButtons(phone, /Azulejos Mijares.*Use/, 'Confirm');

  await expect
    .poll(() => listServerConsignments(company))
    .toMatchObject([{ loadAddress: 'Camino Real 2', loadLat: 39.9625 }]);
});

test('a low-confidence field is still marked when its draft is reopened', async ({
  browser,
  phone,
  company,
}) => {
  const noteWithCountries = NOTE_TEXT.replace('Alzira', 'Alzira (Valencia)');
  const marks = phone.page.getByRole('alert').filter({ hasText: 'Check this' });
  await openScan(phone, company);
  await choosePhoto(phone, 'Choose from library', await renderPhoto(browser, noteWithCountries));
  await expect(marks).toHaveCount(1, OCR_TIMEOUT);

  await tapButtons(phone, 'Save draft', 'Complete the draft');

  await expect(getText(phone, 'Fill in what is missing')).toBeVisible();
  await expect(marks).toHaveCount(1);
});

test('a note photographed sideways is read', async ({ browser, phone, company }) => {
  await openScan(phone, company);

  await choosePhoto(phone, 'Choose from library', await renderPhoto(browser, NOTE_TEXT, -90));

  await expect(getField(phone, 'Consignee name')).toHaveValue('Frutas Norte', OCR_TIMEOUT);
  await expect(getField(phone, 'Gross weight (kg)')).toHaveValue('22400');
});

test('a photo with no text opens a blank draft, which is assigned only once complete', async ({
  browser,
  phone,
  company,
}) => {
  await openScan(phone, company);
  await choosePhoto(phone, 'Choose from library', await renderPhoto(browser, ''));
  await expect(getText(phone, "Couldn't read the note, fill it in manually.")).toBeVisible(
    OCR_TIMEOUT,
  );
  await getField(phone, 'Shipper name').fill("O'Neil & <Hijos>");
  await getField(phone, 'Load address').fill('Muelle 3');
  await tapButtons(phone, 'Save draft');
  await expect
    .poll(() => listServerConsignments(company))
    .toMatchObject([{ status: 'draft', source: 'scan' }]);

  const missingMessage = 'Still missing: the consignee, the unload address and the goods.';
  await expect(getText(phone, `Draft saved. ${missingMessage}`)).toBeVisible();

  await tapButtons(phone, 'Complete the draft', 'Confirm');
  await expect(phone.page.getByRole('dialog')).toContainText(missingMessage);
  await tapButtons(phone, 'Got it');
  await getField(phone, 'Consignee name').fill('Frutas Norte');
  await getField(phone, 'Unload address').fill('Calle Mayor 5');
  await getField(phone, 'Description').fill('Naranjas');
  await tapButtons(phone, 'Confirm');

  await expect
    .poll(() => listServerConsignments(company))
    .toMatchObject([{ status: 'assigned', shipper: { name: "O'Neil & <Hijos>" } }]);
});

for (const language of LANGUAGES) {
  test(`the scan screens follow the cab rules in ${language}`, async ({
    browser,
    openPhone,
    company,
  }) => {
    const { scan } = textsIn(language);
    await createDirectory(company);
    const phone = await openPhone({ language, clock: new Date() });
    await openScan(phone, company, language);
    await expect(getText(phone, scan.camera.denied.title)).toBeVisible();
    await expectCabRules(phone.page, `scan denied ${language}`);

    await allowCameraInSettings(phone);
    await expectCabRules(phone.page, `scan camera ${language}`);

    await choosePhoto(phone, scan.choosePhoto, await renderPhoto(browser, NOTE_TEXT));
    await expect(getText(phone, scan.knownClients)).toBeVisible(OCR_TIMEOUT);
    await expect(phone.page.getByRole('alert').first()).toContainText(scan.checkField);
    await expectCabRules(phone.page, `scan draft ${language}`);
  });
}
