import { startLoading } from '../../samples/consignments';
import type { Actor } from '../../support/client';
import { openTab, tapControl } from '../driver/actions';
import { getHeading, getRow } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { expect, test } from './fixtures';

const HOUR_MS = 3_600_000;
const POLLING_INTERVAL_MS = 15_000;

const getPins = ({ page }: Phone) => page.getByRole('tooltip');

async function openMapAs(phone: Phone, user: Actor) {
  await phone.signIn(user.login);
  await openTab(phone, 'Map');
}

test('the map fits every truck, and a pin opens its consignment', async ({
  phone,
  company,
  seedConsignment,
  seedPosition,
}) => {
  const inLisbon = await seedConsignment([startLoading], { plate: '1111 BBB' });
  const inHamburg = await seedConsignment([startLoading], { plate: '2222 CCC' });
  await seedPosition(inLisbon, { lat: 38.72, lng: -9.14 });
  await seedPosition(inHamburg, { lat: 53.55, lng: 9.99 });
  await openMapAs(phone, company.office);

  const hamburgPin = getPins(phone).filter({ hasText: inHamburg.plate });
  await expect(getPins(phone).filter({ hasText: inLisbon.plate })).toBeInViewport();
  await expect(hamburgPin).toBeInViewport();
  await tapControl(hamburgPin);
  await expect(getHeading(phone, inHamburg.number)).toBeVisible();
});

test('a truck without a position is listed, and its first position arrives by polling', async ({
  phone,
  company,
  seedConsignment,
  seedPosition,
}) => {
  const consignment = await seedConsignment([startLoading]);
  await openMapAs(phone, company.office);
  await expect(getRow(phone, consignment.number)).toContainText('No position yet');

  await seedPosition(consignment);
  await phone.page.clock.fastForward(POLLING_INTERVAL_MS);

  await expect(getRow(phone, consignment.number)).toContainText('Received');
  await expect(getRow(phone, consignment.number)).not.toContainText('Recorded');
});

test("a delayed position also shows its recording age, whatever the phone's clock says", async ({
  phone,
  company,
  seedConsignment,
  seedPosition,
}) => {
  const consignment = await seedConsignment([startLoading]);
  await seedPosition(consignment, { recordedAt: new Date(Date.now() - 3 * HOUR_MS).toISOString() });
  await phone.page.clock.setSystemTime(Date.now() + 24 * HOUR_MS);

  await openMapAs(phone, company.office);

  await expect(getRow(phone, consignment.number)).toContainText('Recorded 3 hours ago');
});

test('the age of a cached position keeps growing offline', async ({
  phone,
  company,
  seedConsignment,
  seedPosition,
}) => {
  const consignment = await seedConsignment([startLoading]);
  await seedPosition(consignment);
  await openMapAs(phone, company.office);
  await expect(getRow(phone, consignment.number)).toContainText('Received');

  await phone.cutNetwork();
  await phone.page.clock.fastForward(2 * HOUR_MS);

  await expect(getRow(phone, consignment.number)).toContainText('Received 2 hours ago');
});

test('an Android build without a map key shows the list alone', async ({
  phone,
  company,
  seedConsignment,
  seedPosition,
}) => {
  const consignment = await seedConsignment([startLoading]);
  await seedPosition(consignment);
  await phone.flip({ mapKey: false });

  await openMapAs(phone, company.office);

  await expect(getRow(phone, consignment.number)).toContainText(/Received.*39\.1511, -0\.4347/);
  await expect(getPins(phone)).toHaveCount(0);
});
