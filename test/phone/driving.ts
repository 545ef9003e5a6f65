import type { Consignment } from '@arriero/core/consignment/consignment';
import type { SignerRole } from '@arriero/core/consignment/signature';
import { nextAction } from '@arriero/core/consignment/status';
import { termsOf, type Terms } from '@arriero/core/consignment/terms';
import { expenseEntrySchema, type ExpenseEntry } from '@arriero/core/expenses/expense';
import { scanStep } from '@arriero/core/scan/draft/opening';
import type { Step, StepOf } from '@arriero/core/sync/items';
import {
  arrivalStep,
  deliveryStep,
  draftStep,
  reservationStep,
  signatureStep,
  statusStep,
} from '@arriero/core/sync/steps';
import { stampOf } from '@/services/runtime';
import type { UserServices } from '@/services/session/userServices';
import { sampleTerms } from '../samples/consignments';
import { uniquePdf, uniquePng } from '../support/files';
import type { TestPhone } from './phone';

/** Something a driver does on a phone. It stores its files, and builds its step from `shown`. */
export type Deed = (services: UserServices, shown: Consignment) => Promise<Step>;

export const storeImage = ({ files }: UserServices) => files.store(uniquePng(), 'image/png');

export const moveTo =
  (status: StepOf<'status'>['payload']['status']): Deed =>
  async ({ runtime }, shown) =>
    statusStep(shown, status, stampOf(runtime));

export const sign =
  (role: SignerRole, imageFileId?: string): Deed =>
  async (services, shown) => {
    const { user, deviceId, runtime } = services;
    const signing = {
      role,
      signerName: role === 'driver' ? user.name : 'Łukasz Żółć',
      signerIdDoc: null,
      imageFileId: imageFileId ?? (await storeImage(services)),
      lat: null,
      lng: null,
      deviceId,
      driverId: user.id,
    };
    return signatureStep(shown, signing, stampOf(runtime));
  };

export const arrive: Deed = async ({ runtime }, shown) => arrivalStep(shown, stampOf(runtime));

export const reserve: Deed = async (services, shown) =>
  reservationStep(
    shown,
    {
      raisedBy: 'driver',
      reason: 'goods_wet',
      foundValue: null,
      text: '',
      photoFileIds: [await storeImage(services)],
    },
    stampOf(services.runtime),
  );

export const deliver: Deed = async ({ files, runtime }, shown) =>
  deliveryStep(shown, await files.store(uniquePdf(), 'application/pdf'), stampOf(runtime));

export const editDraft =
  (changes: Partial<Terms>): Deed =>
  async ({ runtime }, shown) =>
    draftStep(shown, { ...termsOf(shown), ...changes }, stampOf(runtime));

/** What the button at the thumb does. */
export const takeNextStep: Deed = (services, shown) => {
  const next = nextAction(shown, services.user.id)!;
  if (next.kind === 'sign') return sign(next.role)(services, shown);
  return (next.to === 'delivered' ? deliver : moveTo(next.to))(services, shown);
};

export const LOAD = [moveTo('loading'), sign('shipper'), sign('driver'), moveTo('in_transit')];
export const UNLOAD = [sign('consignee'), deliver];

/** Does each deed on the consignment as the phone then shows it, and returns their steps. */
export async function perform(phone: TestPhone, id: string, deeds: Deed[]): Promise<Step[]> {
  const steps: Step[] = [];
  for (const deed of deeds) {
    const step = await deed(phone.services, phone.shown(id));
    await phone.finish(phone.services.work.recordSteps([step]));
    steps.push(step);
  }
  return steps;
}

export async function openingOfScan(services: UserServices): Promise<StepOf<'consignment'>> {
  const { runtime } = services;
  return scanStep(sampleTerms(), await storeImage(services), stampOf(runtime).at, runtime.newId);
}

/** Returns the new draft's id. */
export async function scanDraft(phone: TestPhone): Promise<string> {
  const step = await openingOfScan(phone.services);
  await phone.finish(phone.services.work.recordSteps([step]));
  return step.payload.consignmentId;
}

export const newExpense = async (services: UserServices): Promise<ExpenseEntry> =>
  expenseEntrySchema.parse({
    id: services.runtime.newId(),
    type: 'toll',
    amountCents: 8540,
    date: new Date().toISOString().slice(0, 10),
    receiptFileId: await storeImage(services),
  });

export async function addExpense(phone: TestPhone): Promise<ExpenseEntry> {
  const entry = await newExpense(phone.services);
  await phone.finish(phone.services.work.saveExpense(entry));
  return entry;
}
