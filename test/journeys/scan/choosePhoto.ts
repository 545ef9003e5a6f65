import { tapButtons } from '../driver/actions';
import type { Phone } from '../support/Phone';

/** Taps the button that opens the photo library, and picks `jpeg` there. */
export async function choosePhoto(phone: Phone, buttonName: string, jpeg: Buffer) {
  const chooserOpened = phone.page.waitForEvent('filechooser');
  await tapButtons(phone, buttonName);
  const chooser = await chooserOpened;
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}
