import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@arriero/core/language';
import { expectCabRules } from '../cabRules/expectCabRules';
import { tapButtons, tapControl, waitForServerCopy } from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getField, getRow, getText } from '../driver/locators';
import { textsIn } from '../support/texts';
import { getBadge } from './actions';

for (const language of LANGUAGES) {
  const { auth, common, detail, outbox } = textsIn(language);

  test.describe(`an ended login, in ${language},`, () => {
    test.use({ language });

    test('keeps the work and sends it once given the new password', async ({
      phone,
      company,
      openSeededConsignment,
    }) => {
      const consignment = await openSeededConsignment();
      const password = randomUUID();
      await company.admin.post(`/admin/users/${company.driver.user.id}/password`, { password });

      await tapButtons(phone, detail.advance.loading, common.back);
      await tapControl(getBadge(phone));
      await expect(getText(phone, outbox.reached.loading)).toBeVisible();
      await expect(getRow(phone, auth.ended)).toBeVisible();
      await expectCabRules(phone.page, `ended login ${language}`);

      await tapControl(getRow(phone, auth.ended));
      await getField(phone, auth.password).fill(password);
      await expectCabRules(phone.page, `ended login dialog ${language}`);
      await tapButtons(phone, auth.submit);

      await waitForServerCopy(company, consignment, { status: 'loading' });
      await expect(getText(phone, outbox.allSent)).toBeVisible();
    });
  });
}
