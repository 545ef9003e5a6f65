import { termsOf } from '@arriero/core/consignment/terms';
import { LANGUAGES } from '@arriero/core/language';
import { deliver, LOADING, sampleGoodsLine, sign, startLoading } from '../../samples/consignments';
import { decide, work } from '../../support/work';
import { expectCabRules } from '../cabRules/expectCabRules';
import { openConsignment, tapButtons, waitForServerCopy } from '../driver/actions';
import { expect, test } from '../driver/fixtures';
import { getButton, getCard, getText } from '../driver/locators';
import { textsIn } from '../support/texts';
import { deliverOffline, getBadge, signAsShipperOffline } from './actions';

for (const language of LANGUAGES) {
  const { consignments, detail } = textsIn(language);
  const { news } = consignments;

  test.describe(`after offline work, in ${language},`, () => {
    test.use({ language });

    test('a cancellation is shown with its reason', async ({
      phone,
      company,
      openSeededConsignment,
    }) => {
      const consignment = await openSeededConsignment([startLoading]);
      await signAsShipperOffline(phone, language);
      await decide(company.admin, consignment, 'cancel', { reason: 'Pedido anulado' });

      await phone.restoreNetwork();

      await expect(getText(phone, news.cancelled)).toBeVisible();
      await expect(getText(phone, 'Pedido anulado')).toBeVisible();
      await expect(getBadge(phone)).toBeHidden();
      await expectCabRules(phone.page, `conflict cancelled ${language}`);
    });

    test('an edit shows the new trailer and keeps the signed goods', async ({
      phone,
      company,
      openSeededConsignment,
    }) => {
      const consignment = await openSeededConsignment([startLoading]);
      await signAsShipperOffline(phone, language);
      await company.admin.put(`/admin/consignments/${consignment.id}`, {
        ...termsOf(consignment),
        version: consignment.version,
        goodsLines: [sampleGoodsLine({ description: 'Limones' })],
        trailerPlate: 'R 9012 CDF',
      });

      await phone.restoreNetwork();
      await expect(getCard(phone, consignment)).toContainText(news.changed);
      await expect(getCard(phone, consignment)).toContainText('Naranjas');
      await openConsignment(phone, consignment);

      await expect(getText(phone, `${detail.amended.trailer}: R 9012 CDF`)).toBeVisible();
      await expectCabRules(phone.page, `conflict edited ${language}`);
    });

    test('a handover to a driver who has signed removes the card', async ({
      phone,
      company,
      openSeededConsignment,
    }) => {
      const { admin, otherDriver } = company;
      const consignment = await openSeededConsignment([startLoading]);
      await signAsShipperOffline(phone, language);
      const reassigned = await decide(admin, consignment, 'assign', {
        driverId: otherDriver.user.id,
      });
      await work(otherDriver, reassigned, [sign('shipper')]);

      await phone.restoreNetwork();

      await expect(getText(phone, news.withdrawn)).toBeVisible();
      await expect(getCard(phone, consignment)).toBeHidden();
      await expectCabRules(phone.page, `conflict reassigned ${language}`);
    });

    test('a second delivery is told that the first stands', async ({
      phone,
      company,
      openSeededConsignment,
    }) => {
      const consignment = await openSeededConsignment([...LOADING, sign('consignee')]);
      await deliverOffline(phone, language);
      await work(company.driver, consignment, [deliver]);

      await phone.restoreNetwork();

      await expect(getText(phone, news.deliveredElsewhere)).toBeVisible();
      await expect(getBadge(phone)).toBeHidden();
      await expectCabRules(phone.page, `conflict delivered twice ${language}`);
    });
  });
}

test('a handover made without knowing of a signature leaves the driver to go on', async ({
  phone,
  company,
  openSeededConsignment,
}) => {
  const consignment = await openSeededConsignment([startLoading]);
  await signAsShipperOffline(phone, 'en');
  await decide(company.admin, consignment, 'assign', { driverId: company.otherDriver.user.id });

  await phone.restoreNetwork();
  await waitForServerCopy(company, consignment, { flags: ['handover_undone'] });
  await tapButtons(phone, 'Check for new work');
  await openConsignment(phone, consignment);

  await expect(getButton(phone, 'Driver signature')).toBeVisible();
});
