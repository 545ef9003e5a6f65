import { LOADING, sign, startLoading } from '../../samples/consignments';
import { decide } from '../../support/work';
import { submitSignature, tapButtons, waitForServerCopy } from '../driver/actions';
import { getHeading, getRow, getText } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { signOut } from './actions';
import { expect, expectWatcher, test } from './fixtures';

const MINUTE_MS = 60_000;
const SHARING_TEXT = 'Sharing your position with the office.';

const getPhoneTime = ({ page }: Phone) => page.evaluate(() => Date.now());

/** Restarts sampling with the clock paused and the network cut. Returns the paused time. */
async function restartSamplingPaused(phone: Phone): Promise<number> {
  await phone.cutNetwork();
  await phone.toBackground();
  await expectWatcher(phone, 'stopped');
  const pausedAt = (await getPhoneTime(phone)) + 10 * MINUTE_MS;
  await phone.page.clock.pauseAt(pausedAt);
  await phone.toForeground();
  await expectWatcher(phone, 'running');
  return pausedAt;
}

/** Stops sampling, resumes the clock and lets the queued positions upload. */
async function uploadPositions(phone: Phone) {
  await phone.toBackground();
  await phone.page.clock.resume();
  await phone.restoreNetwork();
}

test('acceptance 9: no position is recorded during 5 minutes in the background', async ({
  phone,
  openSeededConsignment,
  waitForPositions,
}) => {
  const consignment = await openSeededConsignment(LOADING);
  await waitForPositions(consignment, 1);
  // Taken from the requests, so that the server's own filter cannot hide a background position.
  const sentPositions: { lat: number; recordedAt: string }[] = [];
  phone.page.on('request', (request) => {
    if (request.url().endsWith('/positions'))
      sentPositions.push(...request.postDataJSON().positions);
  });

  await phone.toBackground();
  const backgroundStart = await getPhoneTime(phone);
  await expectWatcher(phone, 'stopped');
  for (const lat of [39.2, 39.3, 39.4, 39.5, 39.6]) {
    await phone.moveTo(lat, -0.4);
    await phone.page.clock.runFor(MINUTE_MS);
  }
  const backgroundEnd = await getPhoneTime(phone);
  await phone.moveTo(40, -0.4);
  await phone.toForeground();

  await expect.poll(() => sentPositions.map(({ lat }) => lat)).toContain(40);
  const backgroundTimes = sentPositions
    .map(({ recordedAt }) => Date.parse(recordedAt))
    .filter((time) => time > backgroundStart && time < backgroundEnd);
  expect(backgroundTimes).toEqual([]);
});

test('a position is recorded at once, then after 200 m or 60 s, whichever comes first', async ({
  phone,
  openSeededConsignment,
  waitForPositions,
}) => {
  const consignment = await openSeededConsignment(LOADING);
  await waitForPositions(consignment, 1);
  const start = await restartSamplingPaused(phone);

  // The receiver reports on each whole second. 0.001° of latitude is 111 m.
  await phone.moveTo(40, 0);
  await phone.page.clock.runFor(9_500);
  await phone.moveTo(40.001, 0);
  await phone.page.clock.runFor(10_000);
  await phone.moveTo(40.002, 0);
  await phone.page.clock.runFor(90_000);
  await uploadPositions(phone);

  const getSamples = async () =>
    (await waitForPositions(consignment, 1))
      .filter(({ deviceTime }) => deviceTime >= start)
      .map(({ lat, deviceTime }) => ({ lat, second: Math.round((deviceTime - start) / 1000) }));
  await expect.poll(getSamples).toEqual([
    { lat: 40, second: 0 },
    { lat: 40.002, second: 20 },
    { lat: 40.002, second: 80 },
  ]);
});

test('sharing starts with loading and not before', async ({
  phone,
  openSeededConsignment,
  waitForPositions,
}) => {
  const consignment = await openSeededConsignment();
  await expect(getHeading(phone, consignment.number)).toBeVisible();
  await expectWatcher(phone, 'stopped');

  await tapButtons(phone, 'Start loading');

  await expect(getText(phone, SHARING_TEXT)).toBeVisible();
  expect((await waitForPositions(consignment, 1))[0].lat).toBe(39.1511);
});

test('offline, the indicator says that positions are queued', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment([startLoading]);
  await phone.cutNetwork();
  await expect(getText(phone, 'Saving your position to send later.')).toBeVisible();
});

test('two active consignments receive the same fix', async ({
  phone,
  company,
  seedConsignment,
  waitForPositions,
}) => {
  const first = await seedConsignment([startLoading]);
  const second = await seedConsignment([startLoading]);
  await phone.signIn(company.driver.login);

  const [firstPosition] = await waitForPositions(first, 1);
  const [secondPosition] = await waitForPositions(second, 1);
  expect(secondPosition).toEqual(firstPosition);
});

test('a signature stores the current fix', async ({ phone, company, openSeededConsignment }) => {
  const consignment = await openSeededConsignment([startLoading]);
  await expect(getText(phone, SHARING_TEXT)).toBeVisible();

  await tapButtons(phone, 'Shipper signature');
  await submitSignature(phone, 'Pau Climent');

  await waitForServerCopy(company, consignment, { signatures: [{ lat: 39.1511, lng: -0.4347 }] });
});

test("the screen stays awake only on an active consignment's detail", async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment([startLoading]);
  await expect.poll(() => phone.keptAwake).toBe(true);
  await tapButtons(phone, 'Back');
  await expect.poll(() => phone.keptAwake).toBe(false);
});

test.describe('the watcher stops', () => {
  test('on delivery', async ({ phone, openSeededConsignment }) => {
    await openSeededConsignment([...LOADING, sign('consignee')]);
    await expectWatcher(phone, 'running');
    await tapButtons(phone, 'Deliver');
    await expect(getRow(phone, 'Sign again')).toBeVisible();
    await tapButtons(phone, 'Deliver');
    await expectWatcher(phone, 'stopped');
  });

  test('on cancellation', async ({ phone, company, openSeededConsignment }) => {
    const consignment = await openSeededConsignment([startLoading]);
    await expectWatcher(phone, 'running');
    await decide(company.admin, consignment, 'cancel', { reason: 'Asked by the client' });
    await expectWatcher(phone, 'stopped');
  });

  test('on reassignment', async ({ phone, company, openSeededConsignment }) => {
    const consignment = await openSeededConsignment([startLoading]);
    await expectWatcher(phone, 'running');
    await decide(company.admin, consignment, 'assign', { driverId: company.otherDriver.user.id });
    await expectWatcher(phone, 'stopped');
  });

  test('on sign-out', async ({ phone, company, seedConsignment }) => {
    await seedConsignment([startLoading]);
    await phone.signIn(company.driver.login);
    await expectWatcher(phone, 'running');
    await signOut(phone);
    await expectWatcher(phone, 'stopped');
  });
});
