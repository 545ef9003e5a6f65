import { LANGUAGES } from '@arriero/core/language';
import { startLoading } from '../../samples/consignments';
import { test } from '../cabRules/fixtures';
import { openConsignment, openTab, tapButtons, tapControl } from '../driver/actions';
import { getRow } from '../driver/locators';
import { textsIn } from '../support/texts';

for (const language of LANGUAGES) {
  const { common, location, navigation } = textsIn(language);

  test.describe(`cab rules (${language})`, () => {
    test.use({ language });

    test('location notice and navigator dialog', async ({ phone, company, checkScreen }) => {
      await phone.submitLogin(company.driver.login);
      await checkScreen('LocationGate', location.intro);
      await tapButtons(phone, location.continue);

      await openTab(phone, common.tabs.account);
      await tapControl(getRow(phone, navigation.navigator));
      await checkScreen('NavigatorSection dialog', navigation.apps.sygic);
      await tapButtons(phone, common.cancel);
      await tapControl(getRow(phone, location.summary));
      await checkScreen('LocationNotice', location.intro);
    });

    test('location banners and a stop without coordinates', async ({
      phone,
      company,
      seedConsignment,
      checkScreen,
    }) => {
      const consignment = await seedConsignment([startLoading], { loadLat: null, loadLng: null });
      await phone.flip({ position: null });
      await phone.signIn(company.driver.login);
      await checkScreen('LocationBanner searching', location.searching);

      await phone.flip({ locationAccess: 'servicesOff' });
      await checkScreen('LocationBanner servicesOff', location.access.servicesOff);
      await openConsignment(phone, consignment);
      await checkScreen('NoCoordinates', navigation.noCoordinates);
    });
  });
}
