import assert from 'node:assert/strict';
import type { ChainHead } from '@arriero/core/audit/chain';
import type { AuditEvent } from '@arriero/core/audit/event';
import { findFaults } from '@arriero/core/compliance/verification';
import {
  filesOfConsignment,
  statusSchema,
  type Consignment,
} from '@arriero/core/consignment/consignment';
import { hasEnded, hasReached } from '@arriero/core/consignment/status';
import { termsOf } from '@arriero/core/consignment/terms';
import { hashContent } from '@arriero/core/hashing';
import { filesOfItem, isSignedWork, type Step } from '@arriero/core/sync/items';
import { getStoredConsignment, loadAuditTrail } from '@arriero/server/consignments/load';
import type { CompanyScope } from '@arriero/server/database/database';
import { listViews } from '@/services/database/consignments';
import { listExpenses } from '@/services/database/expenses';
import { listPositionsToSend } from '@/services/database/positions';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import { selectUser } from '@/store/sessionSlice';
import { digestOf } from '../samples/consignments';
import type { SimulatedPhone, World } from './world';

interface Trip {
  consignment: Consignment;
  head: ChainHead;
  events: (AuditEvent & { payload: any })[];
}

async function readServer(scope: CompanyScope) {
  const rowsOf = <Table extends 'consignment' | 'file' | 'expense' | 'note' | 'appUser'>(
    table: Table,
  ): Promise<any[]> =>
    (scope.db.selectFrom(table) as any)
      .selectAll()
      .where('companyId', '=', scope.companyId)
      .orderBy('id')
      .execute();
  const trips = new Map<string, Trip>();
  for (const { id } of await rowsOf('consignment')) {
    const stored = await getStoredConsignment(scope, id);
    trips.set(id, { ...stored, events: await loadAuditTrail(scope, id) });
  }
  return {
    trips,
    fileHashes: new Set((await rowsOf('file')).map(({ bytes }) => digestOf(bytes))),
    expenses: await rowsOf('expense'),
    notes: await rowsOf('note'),
    users: await rowsOf('appUser'),
  };
}
type Server = Awaited<ReturnType<typeof readServer>>;

/** How many times a step is on the note, or else kept in its audit trail. */
function timesHeld({ consignment, events }: Trip, step: Step): number {
  const count = <Item>(items: Item[], matches: (item: Item) => boolean) =>
    items.filter(matches).length;
  const kept = count(events, (e) => e.action === 'work_kept' && e.payload.item.id === step.id);
  switch (step.entity) {
    case 'consignment':
      return count(events, ({ action }) => action === 'created');
    case 'signature':
      return kept + count(consignment.signatures, ({ id }) => id === step.id);
    case 'reservation':
      return kept + count(consignment.reservationEntries, ({ id }) => id === step.id);
    case 'delivery':
      return kept + Number(consignment.docHash === step.payload.docHash);
    case 'draft': {
      const { reference } = step.payload.terms;
      const setsIt = ({ action, payload }: Trip['events'][number]) =>
        action === 'edited' &&
        payload.to.reference === reference &&
        payload.from.reference !== reference;
      return kept + count(events, setsIt);
    }
    // Two phones may report the same status or arrival, which then leaves one trace for both.
    case 'status':
      return Math.max(kept, Number(hasReached(consignment.status, step.payload.status)));
    case 'arrival': {
      const { stop } = step.payload;
      const isRecorded = events.some((e) => e.action === 'arrived' && e.payload.stop === stop);
      // A delivery brings its own timeline, with no event for each arrival in it.
      return Math.max(kept, Number(isRecorded || `arrived_${stop}` in consignment.timeline));
    }
  }
}

function checkStep(server: Server, step: Step, confirmed: boolean): void {
  const name = `${step.entity} ${step.id}`;
  const trip = server.trips.get(step.payload.consignmentId);
  const times = trip ? timesHeld(trip, step) : 0;
  assert(times === 1 || (times === 0 && !confirmed), `The server holds ${name} ${times} times`);
  if (!trip || times === 0) return;
  for (const fileId of filesOfItem(step)) {
    assert(server.fileHashes.has(fileId), `No stored file has the hash that ${name} gives`);
  }
  if (step.entity === 'delivery' && trip.consignment.docHash === step.payload.docHash) {
    assert.deepEqual(termsOf(trip.consignment), step.payload.terms, 'The record is not the PDF');
  }
  if (step.entity === 'signature' && !hasEnded(trip.consignment.status)) {
    const isOnNote = trip.consignment.signatures.some(({ id }) => id === step.id);
    assert(isOnNote, `${name} is missing from a note that is still open`);
  }
}

function checkTrip(server: Server, { consignment, head, events }: Trip): void {
  const { number, signatures, status, docHash } = consignment;
  const faults = findFaults({ consignment, head, events, files: [] });
  assert.deepEqual(faults, [], `${number} fails verification: ${JSON.stringify(faults)}`);
  for (const { id, contentHash } of signatures) {
    const signed = events.filter((e) => e.action === 'signed' && e.payload.signature.id === id);
    const hashes = signed.map(({ payload }) => hashContent(payload.content));
    assert.deepEqual(hashes, [contentHash], `Signature ${id} does not match its stored content`);
  }
  assert(status !== 'delivered' || server.fileHashes.has(docHash!), `${number} has no such PDF`);

  const order: string[] = statusSchema.options;
  const reached = events
    .map(({ action, payload }) => (action === 'status_changed' ? payload.status : action))
    .filter((name) => order.includes(name));
  const forwards = order.filter((name) => reached.includes(name));
  assert.deepEqual(reached, forwards, `The status of ${number} went ${reached.join(', ')}`);
  assert.equal(status, reached.at(-1) ?? 'draft');
}

function checkLastWrites({ expenses, notes, users }: Server, { ledger }: World): void {
  const values = new Map<string, unknown>([
    ...expenses.map(({ id, amountCents }) => [id, amountCents] as const),
    ...notes.map(({ id, text }) => [id, text] as const),
    ...users.map(({ id, savedSignatureFileId }) => [id, savedSignatureFileId] as const),
  ]);
  for (const [id, allowed] of ledger.lastWrites()) {
    const value = values.get(id) ?? null;
    assert(allowed.includes(value), `Record ${id} ended as ${value}, not as its last write`);
  }
}

const byId = <Item extends { id: string }>(items: Item[], value = (item: Item): unknown => item) =>
  Object.fromEntries(items.map((item) => [item.id, value(item)]));

async function checkPhone(server: Server, world: World, phone: SimulatedPhone): Promise<void> {
  const { database } = phone.services;
  const isMine = ({ driverId }: { driverId: string | null }) => driverId === phone.user.id;
  world.note('phone checked', phone.name);
  assert.deepEqual(phone.pending, []);
  assert.deepEqual(await database.read((sql) => listPositionsToSend(sql, 1)), []);

  const mine = [...server.trips.values()].map(({ consignment }) => consignment).filter(isMine);
  const views = await database.read((sql) =>
    listViews(sql, [...world.officeIds, ...world.scannedIds]),
  );
  // A cancelled job with no signed work is not recovered, and stays in the phone's history.
  const isLostCancellation = ({ id, status }: Consignment) =>
    world.database.restoreCount > 0 && status === 'cancelled' && !(id in byId(mine));
  const held = views
    .filter(({ hold, shown }) => hold !== 'withdrawn' && !isLostCancellation(shown))
    .map(({ shown }) => shown);
  assert.deepEqual(byId(held), byId(mine));

  const open = mine.filter(({ status }) => !hasEnded(status));
  assert.deepEqual(byId(phone.select(selectOpenConsignments)), byId(open));
  const onDisk = new Set([...phone.storage.disk.values()].map(digestOf));
  for (const fileId of open.flatMap(filesOfConsignment)) {
    assert(onDisk.has(fileId), `${phone.name} could not print its open work: it lacks ${fileId}`);
  }

  const amount = ({ amountCents }: { id: string; amountCents: number }) => amountCents;
  assert.deepEqual(
    byId(await database.read(listExpenses), amount),
    byId(server.expenses.filter(isMine), amount),
  );
  assert.equal(
    phone.select(selectUser)?.savedSignatureFileId,
    server.users.find(({ id }) => id === phone.user.id).savedSignatureFileId,
  );
}

/** What must hold once the faults have ended, whatever went before. */
export async function checkInvariants(world: World): Promise<void> {
  const server = await world.app.database.inCompany(world.companyId, readServer);
  assert.deepEqual(world.network.serverErrors, []);
  // A restore moves statuses back, and recovery folds a draft's edits into one step.
  const wasRestored = world.database.restoreCount > 0;
  if (!wasRestored) assert.deepEqual(world.regressions, []);
  for (const { step, confirmed } of world.ledger.steps) {
    if (!wasRestored || isSignedWork(step)) checkStep(server, step, confirmed);
  }
  checkLastWrites(server, world);
  for (const trip of server.trips.values()) {
    checkTrip(server, trip);
    world.note(`ended ${trip.consignment.status}`);
    trip.consignment.flags.forEach((flag) => world.note(`flagged ${flag}`));
  }
  for (const phone of world.phones) await checkPhone(server, world, phone);
}
