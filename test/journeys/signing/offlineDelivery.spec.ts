import { decodeQrCode, readPdf } from '../../documents/readPdf';
import { deliver, digestOf, LOADING, sign } from '../../samples/consignments';
import { decide } from '../../support/work';
import {
  createSavedSignature,
  openConsignment,
  openTab,
  sharePdf,
  submitSignature,
  tapButtons,
  waitForServerCopy,
} from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import {
  getButton,
  getCard,
  getField,
  getHeading,
  getImage,
  getRow,
  getText,
} from '../driver/locators';
import type { Phone } from '../support/Phone';

const READY_TO_DELIVER = [...LOADING, sign('consignee')];

/** Counts pointer presses during `action`. Drawing happens in an iframe and is not counted. */
async function countTaps({ page }: Phone, action: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}

/** Seeded signatures are downloaded after sign-in, and the PDF cannot be printed without them. */
const waitForSignatureImages = (phone: Phone, count: number) =>
  expect(getImage(phone, /signature$/)).toHaveCount(count);

test('a note signed and delivered offline survives a restart and reaches the office', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment();
  await tapButtons(phone, 'Start loading');
  await phone.cutNetwork();

  await test.step('sign and deliver offline', async () => {
    await tapButtons(phone, 'Shipper signature');
    await submitSignature(phone, 'Łukasz Żółć');
    await expect(getHeading(phone, 'Driver signature')).toBeVisible();
    await phone.drawSignature();
    await tapButtons(phone, 'Confirm', 'Start transit', 'Consignee signature');
    await submitSignature(phone, "O'Neil & <Hijos>");
    await expect(getText(phone, "O'Neil & <Hijos>")).toBeVisible();
    await tapButtons(phone, 'Deliver', 'Back to consignments');
    await expect(getButton(phone, '1 to send')).toBeVisible();
  });

  await test.step('restart with the API unreachable', async () => {
    await phone.restart();
    await expect(getButton(phone, '1 to send')).toBeVisible();
    await openTab(phone, 'History');
    await expect(getCard(phone, consignment)).toContainText('Delivered');
    await waitForServerCopy(company, consignment, { signatures: [], docHash: null });
  });

  await test.step('reconnect and download the PDF as the office', async () => {
    await phone.restoreNetwork();
    await expect(getButton(phone, '1 to send')).toBeHidden();
    const { pdfFileId, docHash } = await waitForServerCopy(company, consignment, {
      status: 'delivered',
      flags: [],
    });
    const pdf = await company.office.get(`/files/${pdfFileId}`);
    expect(digestOf(pdf)).toBe(docHash);
    const { text, images } = await readPdf(pdf);
    expect(images).toBe(3);
    expect(text).toContain("Sender's signature Łukasz Żółć");
    expect(text).toContain("Carrier's signature Ana Ruiz");
    expect(text).toContain("Goods received O'Neil & <Hijos>");
  });
});

test('acceptance 2: a consignment taken from assigned to delivered moves to History', async ({
  phone,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment();
  await tapButtons(phone, 'Start loading', 'Shipper signature');
  await submitSignature(phone, 'Vicent Roig');
  await expect(getHeading(phone, 'Driver signature')).toBeVisible();
  await submitSignature(phone, 'Ana Ruiz');
  await tapButtons(phone, 'Start transit', 'Consignee signature');
  await submitSignature(phone, 'Claire Morel');
  await tapButtons(phone, 'Deliver', 'Back to consignments');

  await expect(getText(phone, 'No consignments assigned today.')).toBeVisible();
  await openTab(phone, 'History');
  await expect(getCard(phone, consignment)).toContainText('Delivered');
});

test('acceptance 5: an offline delivery shows 1 pending and syncs on reconnect', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment(LOADING);
  await waitForSignatureImages(phone, 2);
  await phone.cutNetwork();

  await tapButtons(phone, 'Consignee signature');
  await submitSignature(phone, 'Claire Morel');
  await tapButtons(phone, 'Deliver');
  await expect(getHeading(phone, 'Delivered')).toBeVisible();
  await tapButtons(phone, 'Back to consignments');
  await expect(getButton(phone, '1 to send')).toBeVisible();

  await phone.restoreNetwork();
  await expect(getButton(phone, '1 to send')).toBeHidden();
  await waitForServerCopy(company, consignment, { status: 'delivered' });
});

test('loading takes 7 taps from the list, with a saved signature', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment();
  await phone.signIn(company.driver.login);
  await createSavedSignature(phone);
  await openTab(phone, 'Consignments');

  const tapCount = await countTaps(phone, async () => {
    await openConsignment(phone, consignment);
    await tapButtons(phone, 'Start loading', 'Shipper signature');
    await getField(phone, 'Signer name').click();
    await submitSignature(phone, 'Vicent Roig');
    await tapButtons(phone, 'Use saved signature', 'Start transit');
  });

  await waitForServerCopy(company, consignment, { status: 'in_transit' });
  expect(tapCount).toBe(7);
});

test('delivery takes 5 taps from the list', async ({ phone, company, seedConsignment }) => {
  const consignment = await seedConsignment(LOADING);
  await phone.signIn(company.driver.login);

  const tapCount = await countTaps(phone, async () => {
    await openConsignment(phone, consignment);
    await tapButtons(phone, 'Consignee signature');
    await getField(phone, 'Signer name').click();
    await submitSignature(phone, 'Claire Morel');
    await tapButtons(phone, 'Deliver');
  });

  await waitForServerCopy(company, consignment, { status: 'delivered' });
  expect(tapCount).toBe(5);
});

test('the Delivered screen reports "received" only after the upload', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment(READY_TO_DELIVER);
  await waitForSignatureImages(phone, 3);
  await phone.cutNetwork();
  await tapButtons(phone, 'Deliver', 'Deliver');
  await expect(getText(phone, 'It will be sent when coverage returns.')).toBeVisible();

  await phone.restoreNetwork();
  await expect(getText(phone, 'The office has received the e-CMR.')).toBeVisible();
});

test('the Delivered screen gives the consignee the stored PDF and its public link', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment(READY_TO_DELIVER);
  await tapButtons(phone, 'Deliver', 'Deliver');
  const { docHash, copyUrl } = await waitForServerCopy(company, consignment, {
    status: 'delivered',
  });
  await expect(getText(phone, 'The office has received the e-CMR.')).toBeVisible();

  expect(digestOf(await sharePdf(phone))).toBe(docHash);
  expect(await decodeQrCode(await getImage(phone, /QR code/).screenshot())).toBe(copyUrl);
});

test('Deliver can be retried after the PDF could not be stored', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment(READY_TO_DELIVER);
  await waitForSignatureImages(phone, 3);
  await phone.flip({ storageFull: true });
  await tapButtons(phone, 'Deliver', 'Deliver');
  await expect(getText(phone, "The phone's storage is full.")).toBeVisible();

  await phone.flip({ storageFull: false });
  await tapButtons(phone, 'Got it', 'Deliver');
  await waitForServerCopy(company, consignment, { status: 'delivered' });
});

test('a cancellation received on the confirmation screen returns to the consignment', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment(LOADING);
  await phone.cutNetwork();
  await tapButtons(phone, 'Consignee signature');
  await submitSignature(phone, 'Claire Morel');
  await expect(getHeading(phone, 'Confirm delivery')).toBeVisible();

  await decide(company.admin, consignment, 'cancel', { reason: 'Vuelve a origen' });
  await phone.restoreNetwork();
  await expect(getText(phone, 'Cancelled by office')).toBeVisible();
});

test('a relief driver signs and delivers offline, and the PDF has both drivers', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const { admin, otherDriver } = company;
  const consignment = await seedConsignment(LOADING);
  await decide(admin, consignment, 'assign', { driverId: otherDriver.user.id, reason: 'Relevo' });
  await phone.signIn(otherDriver.login);
  await openConsignment(phone, consignment);
  await waitForSignatureImages(phone, 2);
  await phone.cutNetwork();

  await tapButtons(phone, 'Driver signature');
  await submitSignature(phone, 'Иван Петров');
  await tapButtons(phone, 'Consignee signature');
  await submitSignature(phone, 'Claire Morel');
  await tapButtons(phone, 'Deliver');

  const { text } = await readPdf(await sharePdf(phone));
  expect(text).toMatch(/Carrier's signature Ana Ruiz .* Иван Петров .* Goods received/);
});

test('a delivered consignment has no signing or reservation controls', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment([...READY_TO_DELIVER, deliver]);
  await phone.signIn(company.driver.login);
  await openTab(phone, 'History');
  await openConsignment(phone, consignment);

  await expect(getButton(phone, 'View e-CMR')).toBeVisible();
  await expect(getRow(phone, /signature|reservation|arrived/)).toHaveCount(0);
});
