import { LIMITS } from '@arriero/core/limits';
import { readPdf } from '../../documents/readPdf';
import { LOADING, reserve, sign, startLoading } from '../../samples/consignments';
import { decide } from '../../support/work';
import {
  createNoiseJpeg,
  openCamera,
  sharePdf,
  submitSignature,
  takePhoto,
  tapButtons,
  waitForServerCopy,
  ZIGZAG_STROKES,
} from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getField, getHeading, getImage, getText } from '../driver/locators';

/** Delivering resizes each photo in turn, which is slow on a busy machine. */
const PHOTO_PDF_TIMEOUT_MS = 90_000;

test('a signer raises a reservation from the pad without losing the drawing', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([startLoading]);
  await tapButtons(phone, 'Shipper signature');
  await getField(phone, 'Signer name').fill('Vicent Roig');
  await phone.drawSignature(ZIGZAG_STROKES);

  await tapButtons(phone, 'Add reservation', 'Goods', 'Goods wet');
  await getField(phone, 'Details').fill('2 pallets');
  await takePhoto(phone);
  await expect(getImage(phone, 'Photo 1')).toBeVisible();
  await tapButtons(phone, 'Save reservation');
  await expect(getText(phone, 'Goods wet. 2 pallets')).toBeVisible();
  await tapButtons(phone, 'Confirm');

  await waitForServerCopy(company, consignment, {
    reservationEntries: [{ raisedBy: 'shipper', photoFileIds: [expect.any(String)] }],
    signatures: [{ signerName: 'Vicent Roig', reservationIds: [expect.any(String)] }],
  });
});

test('a different trailer is flagged for the admin', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([startLoading]);
  await tapButtons(phone, 'Add reservation', 'Count, weight, trailer or seal', 'Trailer differs');
  await getField(phone, 'Real trailer plate').fill('R 1111 BBB');
  await tapButtons(phone, 'Save reservation');

  await waitForServerCopy(company, consignment, {
    flags: ['trailer_differs'],
    reservationEntries: [{ foundValue: 'R 1111 BBB' }],
  });
});

test('"Will not sign" closes the pad and leaves the consignment in transit, flagged', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment(LOADING);
  await tapButtons(phone, 'Consignee signature', 'Add reservation');
  await tapButtons(phone, 'Cannot deliver', 'Will not sign', 'Save reservation');

  await expect(getText(phone, 'Not delivered.')).toBeVisible();
  await expect.poll(() => phone.orientation).toBe('portrait');
  await waitForServerCopy(company, consignment, {
    status: 'in_transit',
    flags: ['delivery_failed'],
    reservationEntries: [{ raisedBy: 'driver' }],
  });
});

test.describe('refused goods', () => {
  const REFUSED = [...LOADING, reserve({ reason: 'goods_refused', raisedBy: 'consignee' })];

  test('are delivered only after an explicit confirmation', async ({
    phone,
    company,
    openSeededConsignment,
  }) => {
    const consignment = await openSeededConsignment(REFUSED);
    await tapButtons(phone, 'Consignee signature');
    await submitSignature(phone, 'Claire Morel');
    await expect(getText(phone, 'Not delivered.')).toBeVisible();

    await tapButtons(phone, 'Deliver', 'Deliver');
    await expect(getHeading(phone, 'The goods were refused')).toBeVisible();
    await tapButtons(phone, 'Accepted: deliver');
    await waitForServerCopy(company, consignment, { status: 'delivered' });
  });

  test('need a new consignee signature once redirected', async ({
    phone,
    company,
    openSeededConsignment,
  }) => {
    const consignment = await openSeededConsignment([...REFUSED, sign('consignee')]);
    await decide(company.admin, consignment, 'amend', {
      unloadPlace: { address: '3 quai du Port', postcode: '38200', town: 'Vienne', country: 'FR' },
      reason: 'Orden del cliente',
    });

    await tapButtons(phone, "I've arrived", 'Consignee signature');
    await expect(getField(phone, 'Signer name')).toBeEmpty();
    await submitSignature(phone, 'Luc Petit');
    await tapButtons(phone, 'Deliver');
    await waitForServerCopy(company, consignment, { status: 'delivered', unloadTown: 'Vienne' });
  });
});

test('a reservation added after the consignee signed reopens their pad', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment([...LOADING, sign('consignee')]);
  await tapButtons(phone, 'Add reservation', 'Goods', 'Goods damaged', 'Save reservation');
  await expect(getHeading(phone, 'Consignee signature')).toBeVisible();
});

test('a cancelled note is shared with its signatures and reservations', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([
    ...LOADING,
    reserve({ reason: 'goods_refused' }),
  ]);
  await decide(company.admin, consignment, 'cancel', { reason: 'Vuelve a origen' });

  const { text, images } = await readPdf(await sharePdf(phone));
  expect(text).toContain('CANCELLED · NOT DELIVERED');
  expect(text).toContain('Goods refused');
  expect(images).toBe(2);
});

test('the reservation form is restored after the app is killed with the camera open', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment([startLoading]);
  await tapButtons(phone, 'Add reservation', 'Goods', 'Goods wet');
  await getField(phone, 'Details').fill('2 pallets');
  await openCamera(phone);

  await phone.restart();
  await expect(getText(phone, 'Goods wet')).toBeVisible();
  await expect(getField(phone, 'Details')).toHaveValue('2 pallets');
});

test('saving a restored form that was opened from the pad leads to the consignment', async ({
  phone,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([startLoading]);
  await tapButtons(phone, 'Shipper signature', 'Add reservation', 'Goods', 'Goods wet');
  await openCamera(phone);

  await phone.restart();
  await tapButtons(phone, 'Save reservation');
  await expect(getHeading(phone, consignment.number)).toBeVisible();
});

test('a PDF with the maximum photo count stays under the upload limit', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const photoFileIds = [];
  for (let index = 0; index < LIMITS.photosPerConsignment; index++) {
    photoFileIds.push(await company.driver.upload(createNoiseJpeg(1024, 768)));
  }
  await openSeededConsignment([...LOADING, reserve({ photoFileIds }), sign('consignee')]);
  await expect(getImage(phone, /^Photo \d+ of the reservation$/)).toHaveCount(photoFileIds.length);
  await tapButtons(phone, 'Deliver', 'Deliver');
  await getHeading(phone, 'Delivered').waitFor({ timeout: PHOTO_PDF_TIMEOUT_MS });

  const pdf = await sharePdf(phone);
  expect(pdf.length).toBeLessThan(LIMITS.fileBytes);
  expect((await readPdf(pdf)).images).toBe(photoFileIds.length + 3);
});
