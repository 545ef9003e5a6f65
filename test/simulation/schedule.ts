import assert from 'node:assert/strict';
import { createBaseEvents, createConsignment, OPTIONAL_EVENTS, RESTORE_EVENTS } from './events';
import { checkInvariants } from './invariants';
import type { SimulatedPhone, World } from './world';

const EVENTS_PER_SCHEDULE = 110;
const MAX_DRAIN_MOVES = 2000;
const MAX_SYNC_ROUNDS = 10;
const RESTORE_PROBABILITY = 0.15;

async function drainNetwork({ network, phones }: World): Promise<void> {
  for (let moveCount = 0; !network.isQuiet; moveCount++) {
    assert(moveCount < MAX_DRAIN_MOVES, `The network is still busy after ${moveCount} moves`);
    await network.move(0);
    await phones[0]!.idle();
  }
}

async function syncEachPhone(world: World, phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) await (phone.isAlive ? phone.reconnect() : phone.launch());
  await drainNetwork(world);
}

/** Ends all faults, then syncs every phone until a round in which none of them writes. */
async function syncUntilStable(world: World): Promise<void> {
  const { phones, network } = world;
  world.note('faults end');
  for (const phone of phones) {
    Object.assign(phone, { hasCoverage: true, isForeground: false, operationsToLive: Infinity });
  }
  await syncEachPhone(
    world,
    phones.filter(({ isAlive, pending }) => !isAlive || pending.length > 0),
  );
  // The worst moment for a stale request is after all the work that it could undo.
  while (await network.landStraggler());

  for (let round = 0; round < MAX_SYNC_ROUNDS; round++) {
    const writeCountBefore = network.writeCount;
    await syncEachPhone(world, phones);
    if (network.writeCount === writeCountBefore) return;
  }
  assert.fail(`Phones are still writing after ${MAX_SYNC_ROUNDS} sync rounds`);
}

/** Runs one seeded sequence of work and faults, then checks the invariants. Throws if one fails. */
export async function runSchedule(world: World): Promise<void> {
  const { dice } = world;
  const hasRestores = dice.chance(RESTORE_PROBABILITY);
  // Phones keep no sent notes, so a restore loses them by design.
  await world.populate({ hasSupervisor: !hasRestores && dice.chance(0.35) });
  for (const driver of world.drivers.slice(0, dice.chance(0.25) ? 2 : 1)) {
    await createConsignment(world, driver.id);
  }
  if (hasRestores) await world.database.createBackup();
  await syncEachPhone(world, world.phones);
  for (const phone of world.phones) phone.isForeground = dice.chance(0.3);

  const events = [
    ...createBaseEvents(dice.pick([0.1, 0.3, 0.6])!),
    ...OPTIONAL_EVENTS.filter(() => dice.chance(0.5)),
    ...(hasRestores ? RESTORE_EVENTS : []),
  ];
  for (let index = 0; index < EVENTS_PER_SCHEDULE; index++) {
    await dice.weighted(events).run(world);
  }
  await syncUntilStable(world);
  await checkInvariants(world);
}
