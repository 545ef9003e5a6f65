import { randomUUID } from 'node:crypto';
import {
  addExpense,
  LOAD,
  moveTo,
  perform,
  reserve,
  scanDraft,
  sign,
  UNLOAD,
} from '../phone/driving';
import { haulierOnFake } from '../phone/haulier';
import { dangerousGoodsLine, DOMESTIC, sampleGoodsLine } from '../samples/consignments';

export const NOTE_TEXT = 'Descargan por el muelle 2.';

const OPTIONAL_TERMS = {
  reference: 'PED-40871',
  instructions: 'Mantener entre 4 y 6 °C.',
  priceCents: 61_000,
  loadContactName: 'Vicent Ferrer',
  loadContactPhone: '+34 600 000 000',
  goodsLines: [sampleGoodsLine(), dangerousGoodsLine()],
};

/** A company on the fake API with a consignment in every status, a position, a note and an expense. */
export async function createScenario() {
  const company = await haulierOnFake();
  const phone = await company.phoneOf('driver');

  async function createConsignment(terms, steps) {
    const id = await company.newJob(terms);
    await phone.sync();
    await perform(phone, id, steps);
    return id;
  }

  const consignmentIds = {
    draft: await scanDraft(phone),
    assigned: await createConsignment({ loadLat: null, loadLng: null, priceCents: 0 }, []),
    loading: await createConsignment(DOMESTIC, [moveTo('loading'), sign('shipper'), reserve]),
    inTransit: await createConsignment(OPTIONAL_TERMS, [...LOAD, reserve, sign('consignee')]),
    delivered: await createConsignment({}, [...LOAD, reserve, ...UNLOAD]),
    cancelled: await createConsignment({}, LOAD),
  };
  const { inTransit, cancelled } = consignmentIds;
  await company.panel.cancel(cancelled);
  await company.panel.amend(inTransit, { trailer: { trailerPlate: 'R 7716 BDH' } });
  await company.supervisor.send('POST', `/consignments/${inTransit}/notes`, {
    id: randomUUID(),
    text: NOTE_TEXT,
  });
  const position = { lat: 41.98, lng: 2.82, accuracyM: 8, recordedAt: new Date().toISOString() };
  await company.driver.send('POST', '/positions', {
    positions: [{ ...position, id: randomUUID(), consignmentId: inTransit }],
  });
  const expense = await addExpense(phone);

  return { company, consignmentIds, expenseId: expense.id };
}
export type Scenario = Awaited<ReturnType<typeof createScenario>>;
