import { openTab, tapControl } from '../driver/actions';
import { getRow } from '../driver/locators';
import type { Phone } from '../support/Phone';

/** Starts on any tab, with no pending uploads. */
export async function signOut(phone: Phone) {
  await openTab(phone, 'Account');
  await tapControl(getRow(phone, 'Sign out'));
  await tapControl(phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));
}
