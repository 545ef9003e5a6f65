import { LANGUAGES } from '@arriero/core/language';
import {
  dangerousGoodsLine,
  LOADING,
  reserve,
  sampleGoodsLine,
  sampleTerms,
  UNLOADING,
} from '../../samples/consignments';
import { uniquePng } from '../../support/files';
import { decide } from '../../support/work';
import { openConsignment, openTab, tapButtons } from '../driver/actions';
import { FUTURE_DATE, PAST_DATE } from '../driver/fixtures';
import { getField } from '../driver/locators';
import { textsIn } from '../support/texts';
import { test } from './fixtures';

/** Long names, dangerous goods and the optional fields. */
const LONG_TERMS = {
  shipper: {
    ...sampleTerms().shipper,
    name: 'Cooperativa Agrícola Nuestra Señora del Oreto Coop. V.',
  },
  loadTown: 'San Sebastián de los Reyes',
  loadContactName: 'María de los Ángeles',
  loadContactPhone: '+34 600 123 456',
  unloadTown: 'Villefranche-sur-Saône',
  unloadContactPhone: '+33 4 72 00 00 00',
  reference: 'PED-2027/00418',
  priceCents: 145_000,
  instructions: 'Mantener entre 4 y 6 °C. Avisar una hora antes de llegar.',
  goodsLines: [sampleGoodsLine(), dangerousGoodsLine()],
};

for (const language of LANGUAGES) {
  const { common, consignments, detail, documents, problems } = textsIn(language);

  test.describe(`cab rules (${language})`, () => {
    test.use({ language });

    test('the list and History', async ({ phone, company, seedConsignment, checkScreen }) => {
      await phone.signIn(company.driver.login);
      await checkScreen('Consignments empty', consignments.empty.title);
      await openTab(phone, consignments.history);
      await checkScreen('History empty', consignments.past.empty);

      await openTab(phone, consignments.inProgress);
      const delivered = await seedConsignment([...LOADING, ...UNLOADING]);
      const inTransit = await seedConsignment(LOADING);
      await seedConsignment([], { ...LONG_TERMS, plannedDate: PAST_DATE });
      const upcoming = await seedConsignment([], { plannedDate: FUTURE_DATE });
      await checkScreen('Consignments', consignments.upcoming);

      await decide(company.admin, inTransit, 'cancel', { reason: 'El cliente anula el pedido' });
      await decide(company.admin, upcoming, 'assign', { driverId: company.otherDriver.user.id });
      await checkScreen('Consignments with notices', consignments.news.withdrawn);

      await openTab(phone, consignments.history);
      await checkScreen('History', delivered.number);
      await openConsignment(phone, delivered);
      await checkScreen('Detail delivered', detail.viewNote);
      await phone.cutNetwork();
      await tapButtons(phone, detail.viewNote);
      await checkScreen('NoteViewer offline', documents.unavailable);
      await tapButtons(phone, common.back, common.back);
      await getField(phone, consignments.past.search).fill('Oslo');
      await checkScreen('History no match', consignments.past.noMatch);
    });

    test('the detail before transit', async ({ phone, openSeededConsignment, checkScreen }) => {
      await openSeededConsignment([], LONG_TERMS);
      await checkScreen('Detail assigned', detail.advance.loading);
      await tapButtons(phone, detail.arrive, detail.advance.loading);
      await checkScreen('Detail loading', detail.advance.in_transit);
      await tapButtons(phone, detail.advance.in_transit);
      await checkScreen('ErrorDialog', problems.notYet);
      await phone.flip({ dialer: false });
      await tapButtons(phone, common.understood, new RegExp(LONG_TERMS.loadContactName));
      await checkScreen('CallButton failed', common.understood);
    });

    test('the detail in transit', async ({
      phone,
      company,
      openSeededConsignment,
      checkScreen,
    }) => {
      const photoFileIds = [await company.driver.upload(uniquePng())];
      const consignment = await openSeededConsignment([reserve({ photoFileIds }), ...LOADING]);
      await decide(company.admin, consignment, 'amend', {
        trailer: { trailerPlate: 'R 9012 BDF' },
        reason: 'Avería',
      });
      await checkScreen('Detail amended', consignments.newsMeaning.changed);
      await decide(company.admin, consignment, 'cancel', { reason: 'El cliente anula el pedido' });
      await checkScreen('Detail cancelled', consignments.news.cancelled);
      await tapButtons(phone, detail.photo.replace('{{number}}', '1'));
      await checkScreen('Photo', common.close);
    });
  });
}
