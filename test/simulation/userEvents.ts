import type { Consignment } from '@arriero/core/consignment/consignment';
import { isActive } from '@arriero/core/consignment/status';
import { reflectsStep } from '@arriero/core/sync/applyStep';
import type { Step } from '@arriero/core/sync/items';
import { listExpenses } from '@/services/database/expenses';
import { isVerdict } from '@/services/failure';
import { stampOf } from '@/services/runtime';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import * as driving from '../phone/driving';
import type { SimulatedPhone, World } from './world';

// What people do on their phones. The app may die at any await, and the rest then never runs, so
// each event tells the ledger what it is about to write, and afterwards that it was confirmed.

type UserEvent = (world: World, phone: SimulatedPhone) => Promise<unknown>;

async function record(world: World, phone: SimulatedPhone, step: Step) {
  world.note(`${step.entity} step`, `${phone.name} ${step.payload.consignmentId} ${step.id}`);
  const entry = { step, confirmed: false };
  world.ledger.steps.push(entry);
  try {
    await phone.services.work.recordSteps([step]);
    entry.confirmed = true;
  } catch (error) {
    // After a restore, a pull can undo another phone's steps between the screen and the tap.
    if (!isVerdict(error) || world.database.restoreCount === 0) throw error;
  }
}

async function write(
  { ledger, note }: World,
  { name }: SimulatedPhone,
  [event, recordId, value]: [string, string, unknown],
  save: () => Promise<void>,
) {
  note(event, `${name} ${recordId} ${value}`);
  ledger.wrote(recordId, name, value, false);
  await save();
  ledger.wrote(recordId, name, value, true);
}

const onConsignment =
  (fits: (shown: Consignment) => boolean, deedFor: (world: World) => driving.Deed): UserEvent =>
  async (world, phone) => {
    const shown = world.dice.pick(phone.select(selectOpenConsignments).filter(fits));
    if (!shown) return;
    const step = await deedFor(world)(phone.services, shown);
    // Such as a second arrival at one stop, which the app does not offer.
    if (!reflectsStep(shown, step)) await record(world, phone, step);
  };

const isUnderWay = ({ status }: Consignment) => isActive(status);
const signAgain: driving.Deed = (services, shown) =>
  driving.sign(shown.status === 'loading' ? 'shipper' : 'consignee')(services, shown);

const scan: UserEvent = async (world, phone) => {
  const opening = await driving.openingOfScan(phone.services);
  world.scannedIds.push(opening.payload.consignmentId);
  await record(world, phone, opening);
};

const editDraft = onConsignment(
  ({ status }) => status === 'draft',
  ({ dice }) => driving.editDraft({ reference: dice.uuid() }),
);

const workOnDraft: UserEvent = (world, phone) =>
  (world.scannedIds.length === 0 ? scan : editDraft)(world, phone);

const workOnExpense: UserEvent = async (world, phone) => {
  const { dice } = world;
  const { database, work } = phone.services;
  const existing = dice.chance(0.85) && dice.pick(await database.read(listExpenses));
  if (existing && existing.deletable && dice.chance(0.3)) {
    const { id } = existing;
    return write(world, phone, ['expense deleted', id, null], () => work.deleteExpense(id));
  }
  const entry = {
    ...(existing || (await driving.newExpense(phone.services))),
    amountCents: 1 + dice.below(500_000),
  };
  await write(world, phone, ['expense saved', entry.id, entry.amountCents], () =>
    work.saveExpense(entry),
  );
};

const changeSavedSignature: UserEvent = async (world, phone) => {
  const fileId = world.dice.chance(0.25) ? null : await driving.storeImage(phone.services);
  await write(world, phone, ['signature saved', phone.user.id, fileId], () =>
    phone.services.work.setSavedSignature(fileId),
  );
};

const workOnNote: UserEvent = async (world, phone) => {
  const { dice, notes, officeIds } = world;
  const existing = dice.chance(0.85) && dice.draw(notes);
  const note = existing || { id: dice.uuid(), consignmentId: dice.pick(officeIds)! };
  const op = existing ? (dice.chance(0.2) ? 'delete' : 'update') : 'create';
  const { id: text, at } = stampOf(phone.services.runtime);
  await write(world, phone, ['note written', note.id, op === 'delete' ? null : text], () =>
    phone.services.work.writeNote(op, { ...note, text, at }),
  );
  if (op !== 'delete') notes.push(note);
};

const recordPosition: UserEvent = async ({ dice, note }, phone) => {
  const consignment = dice.pick(phone.select(selectOpenConsignments).filter(isUnderWay));
  if (!consignment) return;
  note('position recorded', phone.name);
  const { id, at: recordedAt } = stampOf(phone.services.runtime);
  await phone.services.work.queuePositions([
    { id, consignmentId: consignment.id, lat: 39.9, lng: 0, accuracyM: 8, recordedAt },
  ]);
};

export const takeNextStep = onConsignment(
  () => true,
  () => driving.takeNextStep,
);

export const OTHER_USER_EVENTS = [
  { weight: 2, role: 'driver', act: onConsignment(isUnderWay, () => driving.reserve) },
  { weight: 2, role: 'driver', act: onConsignment(isUnderWay, () => driving.arrive) },
  { weight: 2, role: 'driver', act: onConsignment(isUnderWay, () => signAgain) },
  { weight: 2, role: 'driver', act: recordPosition },
  { weight: 8, role: 'driver', act: workOnDraft },
  { weight: 6, role: 'driver', act: workOnExpense },
  { weight: 4, role: 'driver', act: changeSavedSignature },
  { weight: 8, role: 'supervisor', act: workOnNote },
] as const;
