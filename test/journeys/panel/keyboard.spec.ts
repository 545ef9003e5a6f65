import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getLink, getSection } from './actions';
import { seedDirectory } from './seed';

const MAX_TAB_PRESSES = 40;

async function tabTo(target: Locator) {
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES && !(await isFocused()); pressCount++) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function typeInto(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

async function selectByKeyboard(comboBox: Locator, text: string) {
  await typeInto(comboBox, text);
  await expect(comboBox).toHaveAttribute('aria-activedescendant');
  await comboBox.page().keyboard.press('Enter');
}

test('a consignment can be created and assigned with the keyboard alone', async ({
  panel,
  company,
}) => {
  await seedDirectory(company);
  await company.createConsignment();
  await panel.reload();
  await tabTo(getButton(panel, 'Skip to content'));
  await panel.keyboard.press('Enter');
  await tabTo(getLink(panel, 'New consignment'));
  await panel.keyboard.press('Enter');

  await selectByKeyboard(getField(panel, 'Shipper'), 'citri');
  await selectByKeyboard(getField(panel, 'Consignee'), 'frutas');
  await typeInto(getField(panel, 'Description'), 'Naranjas');
  await typeInto(getField(panel, 'Packages'), '26');
  await typeInto(getField(panel, 'Gross weight (kg)'), '22400');
  await selectByKeyboard(getField(panel, 'Driver'), 'ana');
  await tabTo(getButton(panel, 'Create consignment'));
  await panel.keyboard.press('Enter');

  await expect(getSection(panel, 'Audit trail')).toContainText('Ana Ruiz');
  await expect(getSection(panel, 'Loading')).toContainText('Cítricos del Júcar S.L.');
});

test('Escape closes a dialog and returns focus to the link that opened it', async ({ panel }) => {
  await getLink(panel, 'Users').press('Enter');
  await getLink(panel, 'Ana Ruiz').press('Enter');
  await expect(getField(panel, 'Name')).toBeFocused();

  await panel.keyboard.press('Escape');
  await expect(getLink(panel, 'Ana Ruiz')).toBeFocused();
});
