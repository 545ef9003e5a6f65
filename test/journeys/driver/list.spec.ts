import { DOMESTIC, LOADING, sampleGoodsLine, UNLOADING } from '../../samples/consignments';
import { decide } from '../../support/work';
import { openConsignment, openTab, tapButtons } from './actions';
import { expect, FUTURE_DATE, PAST_DATE, test } from './fixtures';
import { getCard, getField, getHeading, getRow, getText } from './locators';

const EMPTY_MESSAGE = 'No consignments assigned today.';

test('acceptance 1: a driver with no assignments sees the empty message', async ({
  phone,
  company,
}) => {
  await phone.signIn(company.driver.login);
  await expect(phone.page.getByRole('tab', { name: 'In progress', selected: true })).toBeVisible();
  await expect(getText(phone, EMPTY_MESSAGE)).toBeVisible();
});

test('active work is listed first, then late work, then upcoming work', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const upcoming = await seedConsignment([], { plannedDate: FUTURE_DATE });
  const late = await seedConsignment([], { plannedDate: PAST_DATE });
  const active = await seedConsignment(LOADING);
  await phone.signIn(company.driver.login);

  await expect(getRow(phone, /^\d{4}-\d+/)).toContainText([
    active.number,
    late.number,
    upcoming.number,
  ]);
  await expect(getCard(phone, late)).toContainText('Late');
  await expect(getHeading(phone, 'Upcoming')).toBeVisible();
});

test('a new assignment is marked until the driver opens it', async ({
  phone,
  company,
  seedConsignment,
}) => {
  await phone.signIn(company.driver.login);
  await expect(getText(phone, EMPTY_MESSAGE)).toBeVisible();

  const consignment = await seedConsignment();
  await expect(getCard(phone, consignment)).toContainText('New');

  await openConsignment(phone, consignment);
  await tapButtons(phone, 'Back');
  await expect(getCard(phone, consignment)).not.toContainText('New');
});

test('a cancellation stays on the list until the driver dismisses it', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment();
  await phone.signIn(company.driver.login);
  await expect(getCard(phone, consignment)).toBeVisible();

  await decide(company.admin, consignment, 'cancel', { reason: 'Pedido anulado' });
  await expect(getText(phone, 'Cancelled by office')).toBeVisible();

  await tapButtons(phone, 'Got it');
  await expect(getText(phone, 'Cancelled by office')).toBeHidden();
});

test('History is searchable by town', async ({ phone, company, seedConsignment }) => {
  const toLyon = await seedConsignment([...LOADING, ...UNLOADING]);
  const toGetafe = await seedConsignment([...LOADING, ...UNLOADING], DOMESTIC);
  await phone.signIn(company.driver.login);
  await openTab(phone, 'History');
  await expect(getCard(phone, toLyon)).toBeVisible();

  await getField(phone, 'Search').fill('geta');
  await expect(getCard(phone, toLyon)).toBeHidden();
  await expect(getCard(phone, toGetafe)).toBeVisible();
});

test('bulk goods are listed without a package count', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const goodsLines = [sampleGoodsLine({ description: 'Trigo', packages: 0, packaging: '' })];
  const consignment = await seedConsignment([], { goodsLines });
  await phone.signIn(company.driver.login);
  await expect(getCard(phone, consignment)).toContainText('Trigo · 22,400 kg');
});
