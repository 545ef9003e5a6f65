import { LANGUAGES } from '@arriero/core/language';
import { digestOf, LOADING, sign } from '../../samples/consignments';
import { expectCabRules } from '../cabRules/expectCabRules';
import { sharePdf, tapButtons, tapControl, waitForServerCopy } from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getRow, getText } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { textsIn } from '../support/texts';
import { deliverOffline, getBadge } from './actions';

const PUSH_URL = '**/sync';
const READY_TO_DELIVER = [...LOADING, sign('consignee')];

/** The app queues nothing that the real server refuses, so the refusal is injected. */
const refusePushes = ({ page }: Phone) =>
  page.route(PUSH_URL, (route) =>
    route.fulfill({ status: 422, json: { error: { code: 'hash_mismatch', message: 'Injected' } } }),
  );

for (const language of LANGUAGES) {
  const { common, outbox, problems } = textsIn(language);

  test.describe(`the outbox in ${language}`, () => {
    test.use({ language });

    test('lists an offline delivery until it is sent', async ({ phone, openSeededConsignment }) => {
      await openSeededConsignment(READY_TO_DELIVER);
      await deliverOffline(phone, language);

      await tapControl(getBadge(phone));
      await expect(getText(phone, outbox.item.delivery)).toBeVisible();
      await expect(getText(phone, /^(Last tried|Último intento)/)).toBeVisible();
      await expectCabRules(phone.page, `outbox waiting ${language}`);

      await phone.restoreNetwork();
      await expect(getText(phone, outbox.allSent)).toBeVisible();
      await expectCabRules(phone.page, `outbox empty ${language}`);
    });

    test('gives the reason for a refusal, and Retry sends it', async ({
      phone,
      company,
      openSeededConsignment,
    }) => {
      const consignment = await openSeededConsignment(READY_TO_DELIVER);
      await deliverOffline(phone, language);
      await refusePushes(phone);
      await phone.restoreNetwork();

      await expect(getRow(phone, outbox.someRefused)).toBeVisible();
      await expectCabRules(phone.page, `refusal banner ${language}`);
      await tapControl(getRow(phone, outbox.someRefused));
      await expect(getText(phone, problems.code.hash_mismatch)).toBeVisible();
      await expectCabRules(phone.page, `outbox refused ${language}`);

      await phone.page.unroute(PUSH_URL);
      await tapButtons(phone, common.retry);
      await waitForServerCopy(company, consignment, { status: 'delivered' });
    });
  });
}

test('the PDF of a refused delivery can be shared', async ({ phone, openSeededConsignment }) => {
  await openSeededConsignment(READY_TO_DELIVER);
  await deliverOffline(phone, 'en');
  await refusePushes(phone);
  const push = phone.page.waitForRequest(PUSH_URL);
  await phone.restoreNetwork();
  const [deliveryItem] = (await push).postDataJSON().items;

  await tapControl(getRow(phone, 'Some work was refused.'));

  expect(digestOf(await sharePdf(phone))).toBe(deliveryItem.payload.docHash);
});

test('Send now does not wait for the retry timer', async ({ phone, openSeededConsignment }) => {
  await openSeededConsignment();
  await phone.page.route(PUSH_URL, (route) => route.fulfill({ status: 502 }));
  await tapButtons(phone, 'Start loading', 'Back');
  await tapControl(getBadge(phone));
  await expect(getText(phone, "The office's server did not answer.")).toBeVisible();
  // Runs the second attempt, then stops the clock 10 s before the third.
  const secondAttempt = phone.page.waitForResponse(PUSH_URL);
  await phone.page.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 600_000);
  await secondAttempt;
  await phone.page.unroute(PUSH_URL);

  await tapButtons(phone, 'Send now');

  await expect(getText(phone, 'Everything is sent.')).toBeVisible();
});
