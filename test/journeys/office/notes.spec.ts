import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Note } from '@arriero/core/notes/note';
import type { Actor } from '../../support/client';
import { openTab, tapButtons, tapControl } from '../driver/actions';
import { getButton, getField, getHeading, getText } from '../driver/locators';
import type { Phone } from '../support/Phone';
import { expect, openConsignmentAs, postNote, test } from './fixtures';

const NOTE_TEXT = "Two pallets restacked at O'Neil & <Hijos>";

const getNoteField = (phone: Phone) => getField(phone, 'Note for the office');

async function openThreadAs(phone: Phone, user: Actor, consignment: Consignment) {
  await openConsignmentAs(phone, user, consignment);
  await openTab(phone, 'Notes');
  await expect(getText(phone, 'Drivers never see them.')).toBeVisible();
}

async function submitNote(phone: Phone, buttonName: 'Add note' | 'Edit', text: string) {
  await tapButtons(phone, buttonName);
  await getNoteField(phone).fill(text);
  await tapButtons(phone, 'Save');
}

const expectServerNotes = (user: Actor, { id }: Consignment, expected: string[]) =>
  expect
    .poll(async () => {
      const { notes }: { notes: Note[] } = await user.get(`/consignments/${id}/notes`);
      return notes.map(({ text }) => text);
    })
    .toEqual(expected);

test("acceptance 11: the office sees a supervisor's note and the driver does not", async ({
  phone: supervisorPhone,
  openPhone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment();
  const officePhone = await openPhone({ clock: new Date() });
  await openThreadAs(officePhone, company.office, consignment);
  await openThreadAs(supervisorPhone, company.supervisor, consignment);

  await submitNote(supervisorPhone, 'Add note', NOTE_TEXT);

  await expect(getText(officePhone, NOTE_TEXT)).toBeVisible();
  const driverPhone = await openPhone({ clock: new Date() });
  await openConsignmentAs(driverPhone, company.driver, consignment);
  await expect(getHeading(driverPhone, 'Goods')).toBeVisible();
  await expect(driverPhone.page.getByText(/restacked|Internal notes/)).toHaveCount(0);
  expect(JSON.stringify(await company.driver.get('/consignments?since='))).not.toContain(
    'restacked',
  );
});

test('a supervisor edits their own note only', async ({ phone, company, seedConsignment }) => {
  const consignment = await seedConsignment();
  await postNote(await company.addUser('supervisor', 'Jordi Pons'), consignment, 'Dock 4 is shut');
  await postNote(company.supervisor, consignment, NOTE_TEXT);
  await openThreadAs(phone, company.supervisor, consignment);
  await expect(getButton(phone, /^(Edit|Delete)$/)).toHaveCount(2);

  await submitNote(phone, 'Edit', 'Three pallets restacked');

  await expect(getText(phone, 'Edited')).toBeVisible();
  await expectServerNotes(company.office, consignment, [
    'Dock 4 is shut',
    'Three pallets restacked',
  ]);
});

test('a supervisor deletes a note after confirming', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment();
  await postNote(company.supervisor, consignment, NOTE_TEXT);
  await openThreadAs(phone, company.supervisor, consignment);

  await tapButtons(phone, 'Delete');
  await tapControl(phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }));

  await expect(getText(phone, 'No internal notes')).toBeVisible();
  await expectServerNotes(company.office, consignment, []);
});

test('a note over 1,000 characters is refused and its text is kept', async ({
  phone,
  company,
  seedConsignment,
}) => {
  await openThreadAs(phone, company.supervisor, await seedConsignment());
  const oversizedText = 'x'.repeat(1001);

  await submitNote(phone, 'Add note', oversizedText);

  await expect(getText(phone, /Use at most 1,?000 characters/)).toBeVisible();
  await expect(getNoteField(phone)).toHaveValue(oversizedText);
});

test('cancelling with unsaved text asks first and can resume editing', async ({
  phone,
  company,
  seedConsignment,
}) => {
  await openThreadAs(phone, company.supervisor, await seedConsignment());
  await tapButtons(phone, 'Add note');
  await getNoteField(phone).fill(NOTE_TEXT);

  await tapButtons(phone, 'Cancel', 'Keep editing');

  await expect(getNoteField(phone)).toHaveValue(NOTE_TEXT);
});

test('a note written and edited offline survives a restart and is sent once', async ({
  phone,
  company,
  seedConsignment,
}) => {
  const consignment = await seedConsignment();
  await openThreadAs(phone, company.supervisor, consignment);
  await phone.cutNetwork();
  await submitNote(phone, 'Add note', 'First version');
  await expect(getText(phone, /^To send$/)).toBeVisible();
  await submitNote(phone, 'Edit', NOTE_TEXT);
  await expect(getNoteField(phone)).toBeHidden();

  await phone.restart();
  await expect(getText(phone, '1 to send')).toBeVisible();
  await phone.restoreNetwork();

  await expectServerNotes(company.office, consignment, [NOTE_TEXT]);
  await expect(getText(phone, '1 to send')).toBeHidden();
});
