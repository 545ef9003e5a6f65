import { expect } from '@playwright/test';
import type { Language } from '@arriero/core/language';
import { submitSignature, tapButtons } from '../driver/actions';
import { getButton, getHeading, getRow } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { textsIn } from '../support/texts';

export const getBadge = (phone: Phone) => getRow(phone, /\d+ (to send|por enviar)$/);

/** Starts on the detail of a consignment that is loading, and ends on the list. */
export async function signAsShipperOffline(phone: Phone, language: Language) {
  const { common } = textsIn(language);
  await phone.cutNetwork();
  await tapButtons(phone, common.signatureOf.shipper);
  await submitSignature(phone, 'Vicent Martí');
  await expect(getHeading(phone, common.signatureOf.driver)).toBeVisible();
  await tapButtons(phone, common.close, common.back);
}

/** Starts on the detail of a consignment that the consignee has signed, and ends on the list. */
export async function deliverOffline(phone: Phone, language: Language) {
  const { delivery, detail } = textsIn(language);
  // The PDF needs the three signature images, which are on show once they have downloaded.
  await expect(phone.page.locator('img[src^="blob:"]')).toHaveCount(3);
  await phone.cutNetwork();
  await tapButtons(phone, detail.advance.delivered);
  await expect(getButton(phone, delivery.signAgain)).toBeVisible();
  await tapButtons(phone, delivery.deliver, delivery.backToList);
}
