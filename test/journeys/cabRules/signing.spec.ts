import { REASON_WORDING } from '@arriero/core/consignment/reservationWording';
import { BOX_LABELS } from '@arriero/core/documents/wording';
import { LANGUAGES } from '@arriero/core/language';
import {
  dangerousGoodsLine,
  LOADING,
  reserve,
  sampleGoodsLine,
  sign,
  startLoading,
} from '../../samples/consignments';
import { decide } from '../../support/work';
import {
  openConsignment,
  openTab,
  submitSignature,
  takePhoto,
  tapButtons,
} from '../driver/actions';
import { getField, getImage } from '../driver/locators';
import { textsIn } from '../support/texts';
import { test } from './fixtures';

const LONG_SIGNER_NAME = 'María Fernández Etxeberria';

for (const language of LANGUAGES) {
  const { common, delivery, documents, reservations, signature } = textsIn(language);

  test.describe(`cab rules (${language})`, () => {
    test.use({ language });

    test('signing at loading', async ({ phone, company, seedConsignment, checkScreen }) => {
      const goodsLines = [sampleGoodsLine(), dangerousGoodsLine()];
      const consignment = await seedConsignment([startLoading, reserve()], { goodsLines });
      await phone.signIn(company.driver.login);
      await openTab(phone, common.tabs.account);
      await tapButtons(phone, signature.saved.draw);
      await phone.drawSignature();
      await tapButtons(phone, signature.confirm);
      await openTab(phone, common.tabs.consignments);
      await openConsignment(phone, consignment);

      await tapButtons(phone, common.signatureOf.shipper, signature.confirm);
      await checkScreen('SignaturePad invalid', common.field.required);
      await tapButtons(phone, signature.readNote);
      await checkScreen('WholeNote', BOX_LABELS[20][language]);
      await tapButtons(phone, signature.backToSigning);
      await submitSignature(phone, 'Vicent Roig');
      await checkScreen('SignaturePad driver', signature.useSaved);
      await tapButtons(phone, signature.confirm);
      await checkScreen('SignaturePad no ink', signature.noInk);
    });

    test('adding a reservation', async ({ phone, openSeededConsignment, checkScreen }) => {
      const reason = REASON_WORDING.trailer_differs[language];
      await openSeededConsignment([startLoading, sign('shipper')]);
      await tapButtons(phone, reservations.add);
      await checkScreen('ReasonPicker topics', reservations.topicQuestion);
      await tapButtons(phone, reservations.topics.differs);
      await checkScreen('ReasonPicker reasons', reason);
      await tapButtons(phone, reason, reservations.save);
      await checkScreen('AddReservation invalid', common.field.required);

      await getField(phone, reservations.found.trailer_differs).fill('R 1111 BBB');
      await takePhoto(phone);
      await takePhoto(phone);
      await getImage(phone, / 2$/).waitFor();
      await checkScreen('AddReservation photos', reservations.photos);
      await tapButtons(phone, reservations.save);
      await checkScreen('SigningNotices', signature.outdated.action);
    });

    test('signing at delivery', async ({
      phone,
      company,
      seedConsignment,
      openSeededConsignment,
      checkScreen,
    }) => {
      await seedConsignment([...LOADING, sign('consignee', { signerName: LONG_SIGNER_NAME })]);
      await seedConsignment([...LOADING, sign('consignee', { signerName: 'Luc Petit' })]);
      const consignment = await openSeededConsignment([...LOADING, reserve({ text: '2 palés' })]);
      await getImage(phone, common.signatureOf.shipper).waitFor();
      await getImage(phone, common.signatureOf.driver).waitFor();

      await tapButtons(phone, common.signatureOf.consignee);
      await phone.drawSignature();
      await checkScreen('SignaturePad earlier signers', 'Luc Petit');
      await tapButtons(phone, LONG_SIGNER_NAME, common.close);
      await checkScreen('DiscardGuard', common.discard.title);
      await tapButtons(phone, common.discard.stay);
      await decide(company.admin, consignment, 'amend', {
        trailer: { trailerPlate: 'R 1111 BBB' },
        reason: 'Avería',
      });
      await checkScreen('NoteChanged', signature.changed.title);

      await phone.cutNetwork();
      await tapButtons(phone, common.understood, signature.confirm);
      await getImage(phone, common.signatureOf.consignee).waitFor();
      await checkScreen('ConfirmDelivery', delivery.final);
      await tapButtons(phone, delivery.deliver);
      await checkScreen('Delivered', delivery.saved);
      await tapButtons(phone, documents.view);
      await getImage(phone, /^PDF 1/).waitFor();
      await checkScreen('NoteViewer', documents.share);
    });

    test('refused goods', async ({ phone, openSeededConsignment, checkScreen }) => {
      await openSeededConsignment([
        ...LOADING,
        reserve({ reason: 'goods_refused' }),
        sign('consignee'),
      ]);
      await checkScreen('Detail refused', delivery.failed);
      await tapButtons(phone, delivery.deliver, delivery.deliver);
      await checkScreen('ConfirmDelivery refused', delivery.goodsRefused.title);
    });
  });
}
