import { readPdf } from '../../documents/readPdf';
import { LOADING, sign, startLoading } from '../../samples/consignments';
import { SMALL_PHONE } from '../support/launchPhone';
import { sharePdf, tapButtons, tapControl } from './actions';
import { expect, test } from './fixtures';
import { getButton, getImage, getRow, getText } from './locators';

test('acceptance 3: Start transit is blocked and names the missing shipper signature', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment([startLoading, sign('driver')]);
  await tapButtons(phone, 'Start transit');
  await expect(getText(phone, 'Still missing: the shipper signature.')).toBeVisible();

  await tapButtons(phone, 'Got it');
  await expect(getButton(phone, 'Start transit')).toBeVisible();
});

test('one tap calls the site contact', async ({ phone, openSeededConsignment }) => {
  await openSeededConsignment([], {
    loadContactName: 'Vicent',
    loadContactPhone: '+34 600 123 456',
  });
  await tapButtons(phone, 'Call Vicent');
  await expect.poll(() => phone.linksOpened).toEqual(['tel:+34600123456']);
});

test('the note shared offline before delivery has its status and the arrival time', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment();
  await phone.cutNetwork();
  await tapButtons(phone, "I've arrived", 'Start loading');
  await expect(getButton(phone, 'Shipper signature')).toBeVisible();
  await tapControl(getRow(phone, 'View e-CMR'));
  await expect(getImage(phone, 'PDF 1/1')).toBeVisible();

  const { text } = await readPdf(await sharePdf(phone));
  expect(text).toContain('LOADING · NOT DELIVERED');
  expect(text).toMatch(/Arrival: \d\d\/\d\d\/\d{4} \d\d:\d\d UTC\+0[12]:00/);
});

test('in transit, a small phone shows the unloading stop without scrolling', async ({
  phone,
  openSeededConsignment,
}) => {
  await phone.resize(SMALL_PHONE);
  await openSeededConsignment(LOADING);
  await expect(getButton(phone, "I've arrived")).toBeInViewport({ ratio: 1 });
});
