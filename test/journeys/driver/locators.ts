import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Phone } from '../support/Phone';

type Name = string | RegExp;

export const getButton = ({ page }: Phone, name: Name) =>
  page.getByRole('button', { name, exact: true });

export const getField = ({ page }: Phone, name: Name) =>
  page.getByRole('textbox', { name, exact: true });

export const getHeading = ({ page }: Phone, name: Name) =>
  page.getByRole('heading', { name, exact: true });

export const getImage = ({ page }: Phone, name: Name) =>
  page.getByRole('img', { name, exact: true });

/** A card, row or banner. Its accessible name is its whole text, so `text` is a substring. */
export const getRow = ({ page }: Phone, text: Name) => page.getByRole('button', { name: text });

export const getCard = (phone: Phone, { number }: Consignment) =>
  getRow(phone, new RegExp(`^${number}`));

/** Excludes inactive screens, which the navigators keep mounted. */
export const getText = ({ page }: Phone, text: Name) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
