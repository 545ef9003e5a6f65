import { LANGUAGES } from '@arriero/core/language';
import { LOADING } from '../../samples/consignments';
import { openConsignment, openTab, tapButtons } from '../driver/actions';
import { textsIn } from '../support/texts';
import { postNote, test } from './fixtures';

// A supervisor works outdoors too, so these screens follow the cab rules.
for (const language of LANGUAGES) {
  const { common, detail, office } = textsIn(language);

  test.describe(`cab rules (${language})`, () => {
    test.use({ language });

    test('office and supervisor screens', async ({
      phone,
      company,
      seedConsignment,
      seedDelivery,
      seedPosition,
      checkScreen,
    }) => {
      const recordedAt = new Date(Date.now() - 3_600_000).toISOString();
      await seedPosition(await seedConsignment(LOADING), { recordedAt });
      const delivered = await seedDelivery();
      await postNote(company.supervisor, delivered, 'Muelle 4 cerrado hasta las 16:00');

      // The map view is a browser stand-in, so only the app's own layout is measured.
      await phone.flip({ mapKey: false });
      await phone.signIn(company.supervisor.login);
      await checkScreen('OfficeConsignments', delivered.number);
      await openTab(phone, common.tabs.map);
      await checkScreen('OfficeMap', '39.1511');

      await openTab(phone, common.tabs.consignments);
      await openConsignment(phone, delivered);
      await checkScreen('OfficeDocument', office.document.verified);
      await openTab(phone, office.tabs.overview);
      await checkScreen('Overview', detail.stop.load);
      await openTab(phone, office.tabs.notes);
      await checkScreen('Thread', office.notes.audience);
      await tapButtons(phone, common.edit);
      await checkScreen('NoteEditor', office.notes.text);
    });
  });
}
