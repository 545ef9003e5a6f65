import type { Role } from '@arriero/core/accounts/account';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { failureOf } from '@/services/failure';
import { sampleGoodsLine } from '../samples/consignments';
import { OTHER_USER_EVENTS, takeNextStep } from './userEvents';
import type { SimulatedPhone, World } from './world';

const DAY_MS = 86_400_000;
/** The answers to an admin who acts too late, or on a consignment that the server lacks. */
const EXPECTED_REFUSALS = ['wrong_status', 'already_signed', 'not_found'];

interface WeightedEvent {
  weight: number;
  run: (world: World) => unknown;
}

type PhoneAction = (world: World, phone: SimulatedPhone) => unknown;

/** Runs `action` on a random phone of `role`. A phone whose app was killed is launched instead. */
async function runOnPhone(world: World, action: PhoneAction, role?: Role): Promise<unknown> {
  const candidates = world.phones.filter(({ user }) => user.role === (role ?? user.role));
  const phone = world.dice.pick(candidates);
  if (!phone) return;
  if (phone.isAlive) return phone.finish(Promise.resolve(action(world, phone)));
  world.note('app launched after a kill', phone.name);
  await phone.launch();
}

const createPhoneEvent = (weight: number, name: string, action: PhoneAction): WeightedEvent => ({
  weight,
  run: (world) =>
    runOnPhone(world, (_, phone) => {
      world.note(name, phone.name);
      return action(world, phone);
    }),
});

const createServerEvent = (
  weight: number,
  name: string,
  action: (world: World) => unknown,
): WeightedEvent => ({
  weight,
  run(world) {
    world.note(name);
    return action(world);
  },
});

const createOfficeEvent = (
  weight: number,
  name: string,
  changeConsignment: (world: World, id: string) => Promise<Consignment>,
): WeightedEvent => ({
  weight,
  async run(world) {
    const id = world.dice.pick([...world.officeIds, ...world.scannedIds])!;
    try {
      const changed = await changeConsignment(world, id);
      world.observe('the office', changed);
      world.note(name, `${id} ${changed.status} ${changed.driverName}`);
    } catch (error) {
      if (!EXPECTED_REFUSALS.includes(failureOf(error).code)) throw error;
    }
  },
});

export async function createConsignment(world: World, driverId: string): Promise<void> {
  const { id } = await world.panel.create({ id: world.dice.uuid(), driverId });
  world.officeIds.push(id);
}

/** In every schedule. `faultRate` is the share of requests that meet a network fault. */
export const createBaseEvents = (faultRate: number): WeightedEvent[] => [
  { weight: 18, run: (world) => runOnPhone(world, takeNextStep, 'driver') },
  { weight: 50, run: ({ network }) => network.move(faultRate) },
  createPhoneEvent(5, 'sync prompted', (_, phone) => phone.prompt()),
  createPhoneEvent(4, 'time passes', ({ dice }, phone) => phone.wait(dice.below(40_000))),
];

/** Each schedule takes a random half, so that those it takes interleave more often. */
export const OPTIONAL_EVENTS: WeightedEvent[] = [
  ...OTHER_USER_EVENTS.map(({ weight, role, act }) => ({
    weight,
    run: (world: World) => runOnPhone(world, act, role),
  })),
  createOfficeEvent(3, 'office edits', ({ panel, dice }, id) =>
    panel.edit(id, {
      goodsLines: [sampleGoodsLine({ packages: dice.below(99) })],
      trailerPlate: `R ${dice.below(3)}`,
    }),
  ),
  createOfficeEvent(2, 'office amends', ({ panel, dice }, id) =>
    panel.amend(id, { unloadPlace: { address: `${dice.below(99)} quai du Port` } as any }),
  ),
  createOfficeEvent(3, 'office reassigns', ({ panel, dice, drivers }, id) =>
    panel.assign(id, dice.pick(drivers)!.id),
  ),
  createOfficeEvent(1, 'office cancels', ({ panel }, id) => panel.cancel(id)),
  { weight: 2, run: ({ network }) => network.landStraggler() },
  createPhoneEvent(3, 'kill planned', ({ dice }, phone) => {
    phone.operationsToLive = dice.below(60);
  }),
  createPhoneEvent(2, 'coverage toggled', (_, phone) => {
    phone.hasCoverage = !phone.hasCoverage;
  }),
  createPhoneEvent(1, 'clock skewed', ({ dice }, { clock }) => {
    clock.skewMs = dice.below(4 * DAY_MS) - 2 * DAY_MS;
  }),
  createPhoneEvent(1, 'token expired', (_, { services: { login } }) =>
    login.adopt({ ...login.session, accessToken: 'expired' }),
  ),
  createServerEvent(1, 'database restarted', ({ database }) => database.invalidateCursors()),
];

export const RESTORE_EVENTS: WeightedEvent[] = [
  createServerEvent(1, 'office creates', (world) => createConsignment(world, world.drivers[0].id)),
  createServerEvent(1, 'backup created', ({ database }) => database.createBackup()),
  createServerEvent(2, 'backup restored', ({ database, network }) => {
    // No delayed request outlives the downtime of a restore.
    network.dropStragglers();
    return database.restoreBackup();
  }),
];
