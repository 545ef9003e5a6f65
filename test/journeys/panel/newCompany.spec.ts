import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { serverPath } from '@arriero/server/paths';
import { readPdf } from '../../documents/readPdf';
import buildServer from '../../support/buildServer';
import { createScratchDatabase } from '../../support/database';
import { spawnServer, type ServerProcess } from '../../support/serverProcess';
import { submitSignature, tapButtons, tapControl } from '../driver/actions';
import { getHeading, getRow as getPhoneRow, getText } from '../driver/locators';
import { test as base, expect, signInToPanel } from '../support/fixtures';
import {
  clickDownload,
  fillFields,
  getButton,
  getLink,
  getRow,
  getSection,
  selectComboBoxOption,
} from './actions';

const DRIVER_LOGIN = {
  companyCode: 'ACME',
  email: 'ana@acme.example',
  password: crypto.randomUUID(),
};

const test = base.extend<{ productionServer: ServerProcess }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async productionServer({}, use) {
    await buildServer();
    const database = await createScratchDatabase();
    try {
      const server = await spawnServer(database);
      await use(server);
      await server.stop();
    } finally {
      await database.drop();
    }
  },
});

/** Runs `npm run company:create` and returns the admin login that it prints. */
async function runCompanyCreate(databaseUrl: string) {
  const flags = [
    '--code=ACME',
    '--name=Transportes Acme S.L.',
    '--tax-id=B12345674',
    '--admin-name=Marta Soler',
    '--admin-email=marta@acme.example',
  ];
  const { stdout } = await promisify(execFile)('npm', ['run', 'company:create', '--', ...flags], {
    cwd: serverPath('..'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const [, password] = /Password: (\S+)/.exec(stdout)!;
  return { companyCode: 'ACME', email: 'marta@acme.example', password };
}

async function completeOnboardingStep(
  panel: Page,
  linkName: string,
  values: Record<string, string>,
) {
  await getLink(panel, linkName).click();
  await fillFields(panel, values);
  await getButton(panel, 'Save').click();
}

test('a new company sets itself up, dispatches a consignment and opens its e-CMR', async ({
  page: panel,
  productionServer,
  openPhone,
}) => {
  const adminLogin = await runCompanyCreate(productionServer.database.url);
  await signInToPanel(panel, productionServer.url, adminLogin);

  await test.step('follow the onboarding steps', async () => {
    await completeOnboardingStep(panel, 'Add the address', {
      Address: 'Calle Mayor 1',
      Town: 'Paterna',
    });
    await completeOnboardingStep(panel, 'Add a driver', {
      Name: 'Ana Ruiz',
      'E-mail': DRIVER_LOGIN.email,
      Password: DRIVER_LOGIN.password,
    });
    await completeOnboardingStep(panel, 'Add a vehicle', { Plate: '4821 MKD' });
    await completeOnboardingStep(panel, 'Add a shipper', {
      'Legal name': 'Cítricos del Júcar S.L.',
      'Tax id': 'B76543214',
      Address: 'Camí Vell 14',
      Town: 'Alzira',
    });
    await completeOnboardingStep(panel, 'Add a consignee', {
      'Legal name': "O'Neil & <Hijos>",
      Address: 'Calle Torneros 3',
      Town: 'Getafe',
    });
    await expect(getLink(panel, 'Create it')).toBeVisible();
  });

  const phone = await openPhone({ apiUrl: productionServer.url, clock: new Date() });
  await phone.signIn(DRIVER_LOGIN);
  await expect(getText(phone, 'No consignments assigned today.')).toBeVisible();

  await test.step('create the consignment', async () => {
    await getLink(panel, 'Create it').click();
    await selectComboBoxOption(panel, 'Shipper', 'Cítricos');
    await selectComboBoxOption(panel, 'Consignee', 'Hijos');
    await fillFields(panel, {
      Description: 'Naranjas',
      Packages: '26',
      'Gross weight (kg)': '22400',
    });
    await selectComboBoxOption(panel, 'Driver', 'Ana');
    await selectComboBoxOption(panel, 'Vehicle', '4821');
    await getButton(panel, 'Create consignment').click();
    await expect(getSection(panel, 'Audit trail')).toContainText('Assigned');
    await getLink(panel, 'Consignments').click();
  });

  await test.step('deliver it in the app, which shows it without a refresh', async () => {
    await tapControl(getPhoneRow(phone, /Alzira.*Getafe/));
    await tapButtons(phone, 'Start loading', 'Shipper signature');
    await submitSignature(phone, 'Vicent Roig');
    await expect(getHeading(phone, 'Driver signature')).toBeVisible();
    await submitSignature(phone, 'Ana Ruiz');
    await tapButtons(phone, 'Start transit', 'Consignee signature');
    await submitSignature(phone, 'Claire Morel');
    await tapButtons(phone, 'Deliver');
  });

  await test.step('see it delivered in the panel and open the PDF', async () => {
    const row = getRow(panel, 'Alzira → Getafe');
    await expect(row).toContainText('Delivered');
    await row.getByRole('button', { name: 'e-CMR' }).click();
    await expect(panel.getByRole('dialog').locator('iframe')).toHaveAttribute('src', /^blob:/);
    const { text } = await readPdf((await clickDownload(panel, 'Download')).bytes);
    for (const expected of [
      'Transportes Acme S.L.',
      "O'Neil & <Hijos>",
      '4821 MKD',
      'Claire Morel',
    ]) {
      expect(text).toContain(expected);
    }
  });
});
