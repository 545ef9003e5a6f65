import { PNG } from 'pngjs';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { sign, startLoading } from '../../samples/consignments';
import {
  submitSignature,
  tapButtons,
  tapControl,
  waitForServerCopy,
  ZIGZAG_STROKES,
} from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton, getField, getHeading, getRow, getText } from '../driver/locators';
import { USUAL_PHONE } from '../support/launchPhone';

const NO_INK_MESSAGE = 'Sign first. A dot is not enough.';

test.describe('the shipper pad', () => {
  let consignment: Consignment;

  test.beforeEach(async ({ phone, openSeededConsignment }) => {
    consignment = await openSeededConsignment([startLoading]);
    await tapButtons(phone, 'Shipper signature');
    await getField(phone, 'Signer name').fill('Vicent Roig');
  });

  test('rejects a dot', async ({ phone }) => {
    await phone.drawSignature([[{ x: 0.5, y: 0.5 }]]);
    await tapButtons(phone, 'Confirm');
    await expect(getText(phone, NO_INK_MESSAGE)).toBeVisible();
  });

  test('rejects a cleared canvas', async ({ phone }) => {
    await phone.drawSignature(ZIGZAG_STROKES);
    await tapButtons(phone, 'Clear', 'Confirm');
    await expect(getText(phone, NO_INK_MESSAGE)).toBeVisible();
  });

  test('rejects a blank name', async ({ phone }) => {
    await submitSignature(phone, '   ');
    await expect(getText(phone, 'Fill this in.')).toBeVisible();
  });

  test('keeps the whole drawing when the keyboard opens or the phone rotates', async ({
    phone,
    company,
  }) => {
    await phone.drawSignature([
      [0.05, 0.1, 0.5, 0.9, 0.93, 0.95].map((x) => ({ x, y: 0.4 + x / 10 })),
    ]);
    await phone.resize({ ...USUAL_PHONE, width: USUAL_PHONE.width / 2 });
    await phone.resize({ width: USUAL_PHONE.height, height: USUAL_PHONE.width });
    await tapButtons(phone, 'Confirm');

    const { signatures } = await waitForServerCopy(company, consignment, {
      signatures: [{ role: 'shipper' }],
    });
    const image = PNG.sync.read(await company.office.get(`/files/${signatures[0].imageFileId}`));
    // The stroke is wider than a portrait screen, and the stored image is trimmed to the stroke.
    expect(image.width).toBeGreaterThan(USUAL_PHONE.width);
  });

  test('keeps the drawing when storage is full', async ({ phone, company }) => {
    await phone.flip({ storageFull: true });
    await submitSignature(phone, 'Vicent Roig');
    await expect(getText(phone, "The phone's storage is full.")).toBeVisible();

    await phone.flip({ storageFull: false });
    await tapButtons(phone, 'Got it', 'Confirm');
    await waitForServerCopy(company, consignment, { signatures: [{ signerName: 'Vicent Roig' }] });
  });

  test('records one signature and one haptic tick for a double tap', async ({ phone, company }) => {
    await phone.drawSignature(ZIGZAG_STROKES);
    await getButton(phone, 'Confirm').dblclick();
    await expect(getHeading(phone, 'Driver signature')).toBeVisible();

    await submitSignature(phone, 'Ana Ruiz');
    await waitForServerCopy(company, consignment, {
      signatures: [{ role: 'shipper' }, { role: 'driver' }],
    });
    await expect.poll(() => phone.hapticTicks).toBe(2);
  });
});

test('the second tap of a double tap does not trigger the next step', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment();
  await getButton(phone, 'Start loading').hover();
  // With the clock paused, both taps happen at the same instant however slow the machine is.
  await phone.page.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 60_000);

  await getButton(phone, 'Start loading').click();
  await getButton(phone, 'Shipper signature').click({ force: true });

  await phone.page.clock.resume();
  await tapButtons(phone, 'Add reservation');
  await expect(getHeading(phone, 'Add reservation')).toBeVisible();
  await expect(phone.page.getByTitle('Signature canvas')).toHaveCount(0);
});

test('signing does not wait for a GPS fix', async ({ phone, company, openSeededConsignment }) => {
  await phone.flip({ position: null });
  const consignment = await openSeededConsignment([startLoading]);
  await tapButtons(phone, 'Shipper signature');
  await submitSignature(phone, 'Vicent Roig');
  await waitForServerCopy(company, consignment, { signatures: [{ lat: null, lng: null }] });
});

test('one tap fills in the name of an earlier signer at the site', async ({
  phone,
  seedConsignment,
  openSeededConsignment,
}) => {
  await seedConsignment([startLoading, sign('shipper', { signerName: 'Vicent Roig Ferrer' })]);
  await openSeededConsignment([startLoading]);
  await tapButtons(phone, 'Shipper signature', 'Vicent Roig Ferrer');
  await expect(getField(phone, 'Signer name')).toHaveValue('Vicent Roig Ferrer');
});

test('signing again appends a signature that supersedes the first', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([startLoading, sign('shipper')]);
  const [original] = consignment.signatures;
  await tapControl(getRow(phone, 'Sign again'));
  await getField(phone, 'ID (optional)').fill('48372615Z');
  await submitSignature(phone, 'Vicent Roig');

  await waitForServerCopy(company, consignment, {
    signatures: [original, { signerIdDoc: '48372615Z', supersedesId: original.id }],
  });
});
