import { sign, startLoading } from '../../samples/consignments';
import type { TestCompany } from '../../support/company';
import {
  createSavedSignature,
  openConsignment,
  openTab,
  submitSignature,
  tapButtons,
  waitForServerCopy,
  ZIGZAG_STROKES,
  tapControl,
} from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton, getHeading, getImage } from '../driver/locators';

async function getSavedSignatureFileId({ admin, driver }: TestCompany) {
  const { users } = await admin.get('/admin/users');
  return users.find(({ id }: { id: string }) => id === driver.user.id).savedSignatureFileId;
}

test.beforeEach(async ({ phone, company }) => {
  await phone.signIn(company.driver.login);
  await createSavedSignature(phone);
  await expect.poll(() => getSavedSignatureFileId(company)).not.toBeNull();
});

test('acceptance 4: only the driver box offers "Use saved signature"', async ({
  phone,
  seedConsignment,
}) => {
  await openTab(phone, 'Consignments');
  await openConsignment(phone, await seedConsignment([startLoading]));
  await tapButtons(phone, 'Shipper signature');
  await expect(getHeading(phone, 'Shipper signature')).toBeVisible();
  await expect(getButton(phone, 'Use saved signature')).toBeHidden();

  await submitSignature(phone, 'Vicent Roig');
  await expect(getHeading(phone, 'Driver signature')).toBeVisible();
  await expect(getButton(phone, 'Use saved signature')).toBeVisible();
});

test('the saved signature is available on a new phone', async ({ openPhone, company }) => {
  const newPhone = await openPhone({ clock: new Date() });
  await newPhone.signIn(company.driver.login);
  await openTab(newPhone, 'Account');
  await expect(getImage(newPhone, 'Saved signature')).toBeVisible();
});

test('replacing the saved signature does not change a signed note', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const originalFileId = await getSavedSignatureFileId(company);
  const consignment = await seedConsignment([startLoading, sign('shipper')]);
  await openTab(phone, 'Consignments');
  await openConsignment(phone, consignment);
  await tapButtons(phone, 'Driver signature', 'Use saved signature', 'Back');

  await openTab(phone, 'Account');
  await tapButtons(phone, 'Replace');
  await phone.drawSignature(ZIGZAG_STROKES);
  await tapButtons(phone, 'Confirm');

  await expect.poll(() => getSavedSignatureFileId(company)).not.toBe(originalFileId);
  await waitForServerCopy(company, consignment, {
    signatures: [{ role: 'shipper' }, { role: 'driver', imageFileId: originalFileId }],
  });
});

test('the saved signature can be deleted', async ({ phone, company }) => {
  await tapButtons(phone, 'Delete');
  await tapControl(phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }));

  await expect(getButton(phone, 'Draw signature')).toBeVisible();
  await expect.poll(() => getSavedSignatureFileId(company)).toBeNull();
});
