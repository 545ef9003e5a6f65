import { digestOf, LOADING, sign, startLoading } from '../../samples/consignments';
import { uniquePdf } from '../../support/files';
import { work } from '../../support/work';
import { openTab, sharePdf, tapButtons } from '../driver/actions';
import { getButton, getHeading, getImage, getRow, getText } from '../driver/locators';
import { expect, openConsignmentAs, postNote, test } from './fixtures';

test('acceptance 6: the office sees the PDF, and its hash matches docHash', async ({
  phone,
  company,
  seedDelivery,
}) => {
  const delivered = await seedDelivery();

  await openConsignmentAs(phone, company.office, delivered);

  await expect(getImage(phone, 'PDF 1/1')).toBeVisible();
  await expect(getText(phone, `SHA-256 matches: ${delivered.docHash!.slice(0, 8)}`)).toBeVisible();
  expect(digestOf(await sharePdf(phone))).toBe(delivered.docHash);
});

test('a download with another hash is replaced by an alert until it is downloaded intact', async ({
  phone,
  company,
  seedDelivery,
}) => {
  const delivered = await seedDelivery();
  await phone.page.route(
    `**/files/${delivered.docHash}`,
    (route) => route.fulfill({ contentType: 'application/pdf', body: uniquePdf() }),
    { times: 1 },
  );

  await openConsignmentAs(phone, company.office, delivered);

  await expect(phone.page.getByRole('alert')).toContainText('This is not the PDF that was signed');
  await expect(getButton(phone, 'Share PDF')).toBeHidden();
  await tapButtons(phone, 'Download again');
  await expect(getText(phone, 'Unchanged since delivery.')).toBeVisible();
});

test('acceptance 10: the office has no edit controls, and the map shows the position and its age', async ({
  phone,
  company,
  seedConsignment,
  seedPosition,
}) => {
  const consignment = await seedConsignment(LOADING);
  await postNote(company.supervisor, consignment, 'Seal checked');
  await seedPosition(consignment, { lat: 41.1189, lng: 1.2445 });
  async function expectOnlyBackButton() {
    await expect(phone.page.getByRole('button')).toHaveAccessibleName('Back');
    await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  }

  await openConsignmentAs(phone, company.office, consignment);
  await expect(getHeading(phone, 'Goods')).toBeVisible();
  await expectOnlyBackButton();
  await openTab(phone, 'Notes');
  await expect(getText(phone, 'Seal checked')).toBeVisible();
  await expectOnlyBackButton();

  await tapButtons(phone, 'Back');
  await openTab(phone, 'Map');
  await expect(phone.page.getByRole('tooltip')).toContainText(/Ana Ruiz.*Received \d+ \w+ ago/);
  await expect(getRow(phone, consignment.number)).toContainText('41.1189, 1.2445');
});

test('an open detail shows a new signature without a refresh', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment([startLoading]);
  await openConsignmentAs(phone, company.office, consignment);
  await expect(getHeading(phone, 'Goods')).toBeVisible();

  await work(company.driver, consignment, [sign('shipper', { signerName: 'Pau Climent' })]);

  await expect(getText(phone, 'Pau Climent')).toBeVisible();
});
