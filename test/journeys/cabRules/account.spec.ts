import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '@arriero/core/language';
import { openTab, tapButtons, tapControl } from '../driver/actions';
import { getButton, getField, getRow } from '../driver/locators';
import { textsIn } from '../support/texts';
import { test } from './fixtures';

/** "Miércoles, 30 de septiembre" leaves the least width for the badge in the header. */
const LONGEST_DATE = new Date('2026-09-30T09:00:00+02:00');

for (const language of LANGUAGES) {
  const { account, auth, common, detail, problems, signature } = textsIn(language);

  test.describe(`cab rules (${language})`, () => {
    test.use({ language, startTime: LONGEST_DATE });

    test('sign-in', async ({ phone, company, checkScreen }) => {
      await checkScreen('SignIn', auth.tagline);
      await tapButtons(phone, auth.submit);
      await checkScreen('SignIn invalid', common.field.required);
      await phone.submitLogin(company.admin.login);
      await checkScreen('SignInRefusal admin', auth.refused.forbidden);
      await tapButtons(phone, common.understood);
      await checkScreen('SignIn filled', auth.tagline);
      await phone.cutNetwork();
      await tapButtons(phone, auth.submit);
      await checkScreen('SignInRefusal offline', auth.refused.offline);
    });

    test('a failed launch', async ({ phone, checkScreen }) => {
      await phone.page.evaluate(() => localStorage.setItem('secret.session', 'invalid JSON'));
      await phone.restart();
      await checkScreen('Breakdown', problems.crashed);
    });

    test('My account', async ({ phone, company, checkScreen }) => {
      const { login } = company.driver;
      await phone.signIn(login);
      await openTab(phone, common.tabs.account);
      await checkScreen('Account', login.email);

      await tapButtons(phone, signature.saved.draw);
      await phone.drawSignature();
      await checkScreen('SavedSignature', signature.saved.scope);
      await tapButtons(phone, signature.confirm, common.delete);
      await checkScreen('SavedSignature delete', signature.saved.deleteTitle);
      await tapButtons(phone, common.cancel);
      await checkScreen('Account with signature', signature.saved.title);

      await tapControl(getRow(phone, account.signOut.action));
      await checkScreen('SignOutDialog', account.signOut.message);
      await tapButtons(phone, account.signOut.stay);

      await tapControl(getRow(phone, account.password.title));
      await tapButtons(phone, common.save);
      await checkScreen('ChangePassword invalid', common.field.required);
      await getField(phone, account.password.current).fill(login.password);
      await getField(phone, account.password.new).fill(randomUUID());
      await tapButtons(phone, common.save);
      await checkScreen('ChangePassword done', account.password.changed);
    });

    test('pending uploads and an expired session', async ({
      phone,
      company,
      openSeededConsignment,
      checkScreen,
    }) => {
      await openSeededConsignment();
      await phone.cutNetwork();
      await tapButtons(phone, detail.advance.loading);
      await getButton(phone, detail.advance.in_transit).waitFor();
      await checkScreen('Detail offline', common.noCoverage);
      await tapButtons(phone, common.back);
      await checkScreen('Consignments offline', common.tabs.account);
      await openTab(phone, common.tabs.account);
      await tapControl(getRow(phone, account.signOut.action));
      await checkScreen('SignOutDialog pending', account.signOut.pendingTitle);
      await tapButtons(phone, account.signOut.stay);

      await openTab(phone, common.tabs.consignments);
      await company.admin.post(`/admin/users/${company.driver.user.id}/password`, {
        password: randomUUID(),
      });
      await phone.restoreNetwork();
      await checkScreen('LoginBanner', auth.ended);
      await tapControl(getRow(phone, auth.ended));
      await getField(phone, auth.password).fill('not the password');
      await tapButtons(phone, auth.submit);
      await checkScreen('SignInAgain', problems.code.wrong_password);
    });
  });
}
