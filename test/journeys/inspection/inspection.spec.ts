import type { Consignment } from '@arriero/core/consignment/consignment';
import { LANGUAGES } from '@arriero/core/language';
import { visit, withDeca } from '../../compliance/support';
import { decodeQrCode, readPdf } from '../../documents/readPdf';
import { DOMESTIC } from '../../samples/consignments';
import type { TestCompany } from '../../support/company';
import { expectCabRules } from '../cabRules/expectCabRules';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Signs in, waits until the phone has downloaded the DeCA, and cuts the network. */
async function prepareOfflineDeca(phone: Phone, company: TestCompany, overrides = {}) {
  const created = await company.createConsignment({ ...DOMESTIC, ...overrides });
  const consignment = await withDeca(company.admin, created);
  const download = phone.page.waitForResponse(`**/files/${consignment.decaFileId}`);
  await phone.signIn(company.driver.login);
  await (await download).finished();
  await phone.cutNetwork();
  return consignment;
}

const openDetail = ({ page }: Phone, { number }: Consignment) => page.getByText(number).click();

const openInspection = ({ page }: Phone) =>
  page.getByRole('button', { name: /Roadside inspection|Control en carretera/ }).click();

test('the QR code shown offline opens the DeCA without credentials', async ({ phone, company }) => {
  const consignment = await prepareOfflineDeca(phone, company);
  await openDetail(phone, consignment);
  await openInspection(phone);
  await expect(phone.page.getByRole('img', { name: 'QR code of the DeCA' })).toBeVisible();

  const { bytes } = await visit(await decodeQrCode(await phone.page.screenshot()));
  const { text } = await readPdf(bytes);
  const { shipper, carrier, loadTown, unloadTown, plate, trailerPlate } = consignment;
  const requiredValues = [
    ...[shipper.name, shipper.taxId, shipper.address, carrier.name, carrier.taxId],
    ...[loadTown, unloadTown, plate, trailerPlate, 'Naranjas', '22 400 kg'],
    consignment.plannedDate.split('-').reverse().join('/'),
  ];
  for (const value of requiredValues) expect(text).toContain(value);
});

test("the DeCA's PDF opens offline", async ({ phone, company }) => {
  const consignment = await prepareOfflineDeca(phone, company);
  await openDetail(phone, consignment);
  await openInspection(phone);
  await phone.page.getByRole('tab', { name: 'PDF' }).click();

  const firstPage = phone.page.getByRole('img', { name: 'PDF 1/1' });
  const dataUrl = await firstPage.evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  expect(await decodeQrCode(Buffer.from(dataUrl.split(',')[1], 'base64'))).toBe(
    consignment.decaUrl,
  );
});

test('an international trip shows its e-CMR offline', async ({ phone, company }) => {
  const consignment = await company.createConsignment();
  await phone.signIn(company.driver.login);
  await openDetail(phone, consignment);
  await phone.cutNetwork();
  await openInspection(phone);

  await expect(phone.page.getByText('It needs no DeCA.')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^PDF 1\// })).toBeVisible();
  await expectCabRules(phone.page, 'inspection international');
});

for (const language of LANGUAGES) {
  test(`missing DeCA data is named, within the cab rules (${language})`, async ({
    openPhone,
    company,
  }) => {
    const phone = await openPhone({ language });
    const consignment = await prepareOfflineDeca(phone, company, { plate: '' });
    await openDetail(phone, consignment);
    const expectedNotice = {
      en: 'The DeCA lacks: vehicle plate.',
      es: 'Al DeCA le falta: matrícula del vehículo.',
    };
    await expect(phone.page.getByText(expectedNotice[language])).toBeVisible();

    await openInspection(phone);
    await expect(phone.page.getByRole('tab', { name: 'PDF' })).toBeVisible();
    await expectCabRules(phone.page, `inspection ${language}`);
  });
}
