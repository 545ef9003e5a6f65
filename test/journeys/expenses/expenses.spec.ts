import { loadImage } from '@napi-rs/canvas';
import { LANGUAGES } from '@arriero/core/language';
import type { TestCompany } from '../../support/company';
import { expenseItem, push } from '../../support/work';
import { expectCabRules } from '../cabRules/expectCabRules';
import {
  createNoiseJpeg,
  openCamera,
  openTab,
  takePhoto,
  tapButtons,
  tapControl,
} from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton, getField, getHeading, getImage, getRow, getText } from '../driver/locators';
import { choosePhoto } from '../scan/choosePhoto';
import type { Phone } from '../support/Phone';
import { textsIn } from '../support/texts';

const getTypePicker = ({ page }: Phone) => page.getByRole('combobox', { name: 'Type' });

const listServerExpenses = async (company: TestCompany) =>
  (await company.admin.get('/admin/expenses')).expenses;

async function openExpenses(phone: Phone, company: TestCompany) {
  await phone.signIn(company.driver.login);
  await openTab(phone, 'Expenses');
}

async function addExpense(phone: Phone, amount: string, receipt = createNoiseJpeg()) {
  await tapButtons(phone, 'Add expense');
  await getField(phone, 'Amount (€)').fill(amount);
  await choosePhoto(phone, 'From library', receipt);
  await expect(getImage(phone, 'Photo 1')).toBeVisible();
  await tapButtons(phone, 'Save expense');
}

test('acceptance 8: €0 is refused, and €85.40 with a photo joins the list and the month total', async ({
  phone,
  company,
}) => {
  await openExpenses(phone, company);

  await addExpense(phone, '0');
  await expect(getText(phone, 'Enter an amount above 0 and up to €5,000.00.')).toBeVisible();
  await getField(phone, 'Amount (€)').fill('85.40');
  await tapButtons(phone, 'Save expense');

  await expect(getRow(phone, /Fuel.*€85\.40/)).toBeVisible();
  await expect(getHeading(phone, /€85\.40 in total/)).toBeVisible();
});

test('an expense saved offline at 00:30 syncs with the local date', async ({
  openPhone,
  company,
}) => {
  const phone = await openPhone({ clock: new Date('2026-07-01T00:30:00+02:00') });
  await openExpenses(phone, company);
  await phone.cutNetwork();
  await addExpense(phone, '1.250,50 €');
  await expect(getRow(phone, /€1,250\.50.*Pending/)).toBeVisible();

  await phone.restoreNetwork();

  await expect(getRow(phone, /€1,250\.50.*Sent/)).toBeVisible();
  expect(await listServerExpenses(company)).toMatchObject([
    { amountCents: 125_050, date: '2026-07-01' },
  ]);
});

test('a receipt is resized to 2 megapixels before it is uploaded', async ({ phone, company }) => {
  await openExpenses(phone, company);

  await addExpense(phone, '30', createNoiseJpeg(2400, 1200));

  await expect(getRow(phone, /€30\.00.*Sent/)).toBeVisible();
  const [{ receiptFileId }] = await listServerExpenses(company);
  const { width, height } = await loadImage(await company.admin.get(`/files/${receiptFileId}`));
  expect([width, height]).toEqual([2000, 1000]);
});

test('an expense deleted while its upload is in flight is removed from the server', async ({
  phone,
  company,
}) => {
  await openExpenses(phone, company);
  let releaseResponse = () => {};
  const responseReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await phone.page.route(
    '**/api/sync',
    async (route) => {
      const response = await route.fetch();
      await responseReleased;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await addExpense(phone, '30');
  await expect.poll(() => listServerExpenses(company)).toHaveLength(1);

  await tapControl(getRow(phone, /€30\.00.*Pending/));
  await tapButtons(phone, 'Delete expense', 'Delete');
  await expect(getText(phone, 'No expenses yet.')).toBeVisible();
  releaseResponse();

  await expect.poll(() => listServerExpenses(company)).toEqual([]);
  await expect(getText(phone, '1 to send')).toBeHidden();
  await expect(getText(phone, 'No expenses yet.')).toBeVisible();
});

test('an expense from another phone opens with its receipt, editable but not deletable', async ({
  phone,
  company,
}) => {
  const consignment = await company.createConsignment();
  await push(company.driver, [await expenseItem(company.driver)]);
  await openExpenses(phone, company);

  await tapControl(getRow(phone, /Fuel.*€85\.40/));
  await expect(getImage(phone, 'Photo 1')).toBeVisible();
  await expect(getButton(phone, 'Delete expense')).toBeHidden();
  await getTypePicker(phone).selectOption('Toll');
  await expect(getField(phone, 'Litres (optional)')).toBeHidden();
  await tapButtons(phone, 'Consignment (optional): None');
  await tapControl(phone.page.getByRole('radio', { name: 'Alzira → Lyon' }));
  await tapButtons(phone, 'Save expense');

  await expect
    .poll(() => listServerExpenses(company))
    .toMatchObject([{ type: 'toll', litres: null, consignmentId: consignment.id }]);
});

test('the form is restored after the app is killed with the camera open', async ({
  phone,
  company,
}) => {
  await openExpenses(phone, company);
  await tapButtons(phone, 'Add expense');
  await getTypePicker(phone).selectOption('Meal');
  await getField(phone, 'Amount (€)').fill('14,90');
  await openCamera(phone);

  await phone.restart();

  await expect(getField(phone, 'Amount (€)')).toHaveValue('14,90');
  await expect(getTypePicker(phone)).toHaveValue('meal');
});

for (const language of LANGUAGES) {
  test(`the expense screens follow the cab rules in ${language}`, async ({
    openPhone,
    company,
  }) => {
    const { driver } = company;
    const { common, expenses } = textsIn(language);
    await push(driver, [
      await expenseItem(driver, { amountCents: 499_999, litres: 1499.5, date: '2025-09-29' }),
      await expenseItem(driver, { type: 'toll', litres: null, date: '2025-09-30' }),
    ]);
    const phone = await openPhone({ language, clock: new Date() });
    await phone.signIn(driver.login);
    await openTab(phone, common.tabs.expenses);
    await expect(getHeading(phone, /5,?085[.,]39/)).toBeVisible();
    await phone.cutNetwork();

    await tapButtons(phone, expenses.add);
    await getField(phone, expenses.litres).fill('2000');
    await tapButtons(phone, expenses.save);
    await expect(getText(phone, expenses.noReceipt)).toBeVisible();
    await expectCabRules(phone.page, `expense errors ${language}`);

    await getField(phone, expenses.amount).fill('612,35');
    await getField(phone, expenses.litres).fill('420');
    await takePhoto(phone);
    await expect(getText(phone, expenses.noReceipt)).toBeHidden();
    await tapButtons(phone, expenses.save);
    await expect(getRow(phone, expenses.status.pending)).toBeVisible();
    await expectCabRules(phone.page, `expense list ${language}`);

    await tapControl(getRow(phone, expenses.status.pending));
    await tapButtons(phone, expenses.delete);
    await expect(getHeading(phone, expenses.deleteTitle)).toBeVisible();
    await expectCabRules(phone.page, `expense deletion ${language}`);
  });
}
