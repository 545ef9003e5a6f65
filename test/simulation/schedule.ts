import assert from 'node:assert/strict';
import type { Role } from '@arriero/core/accounts/account';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { failureOf } from '@/services/failure';
import { sampleGoodsLine } from '../samples/consignments';
import { checkInvariants } from './invariants';
import { OTHER_USER_EVENTS, takeNextStep } from './userEvents';
import type { SimulatedPhone, World } from './world';

const EVENTS_PER_SCHEDULE = 110;
const MOVES_TO_CALM_DOWN = 2000;
const DAY_MS = 86_400_000;

type Happening = (world: World) => Promise<unknown>;

const onPhone =
  (act: (world: World, phone: SimulatedPhone) => unknown, role?: Role): Happening =>
  async (world) => {
    const phone = world.dice.pick(
      world.phones.filter(({ user }) => user.role === (role ?? user.role)),
    );
    if (!phone) return;
    if (phone.isAlive) return phone.finish(Promise.resolve(act(world, phone)));
    world.note('app launched after a kill', phone.name);
    await phone.launch();
  };

const mishap = (event: string, strike: (phone: SimulatedPhone, world: World) => unknown) =>
  onPhone((world, phone) => {
    world.note(event, phone.name);
    return strike(phone, world);
  });

/** What the rules rightly answer an admin who acts too late, or on a draft that is not sent yet. */
const FAIR_REFUSALS = ['wrong_status', 'already_signed', 'not_found'];

const inOffice =
  (event: string, decide: (world: World, id: string) => Promise<Consignment>): Happening =>
  async (world) => {
    const id = world.dice.pick([...world.officeIds, ...world.scannedIds])!;
    try {
      world.observe('the office', await decide(world, id));
      world.note(event, id);
    } catch (error) {
      if (!FAIR_REFUSALS.includes(failureOf(error).code)) throw error;
    }
  };

const MAY_HAPPEN: { weight: number; happen: Happening }[] = [
  ...OTHER_USER_EVENTS.map(({ weight, role, act }) => ({ weight, happen: onPhone(act, role) })),
  {
    weight: 3,
    happen: inOffice('office edits', ({ panel, dice }, id) =>
      panel.edit(id, {
        goodsLines: [sampleGoodsLine({ packages: dice.below(99) })],
        trailerPlate: `R ${dice.below(3)}`,
      }),
    ),
  },
  {
    weight: 2,
    happen: inOffice('office amends', ({ panel, dice }, id) =>
      panel.amend(id, { unloadPlace: { address: `${dice.below(99)} quai du Port` } as any }),
    ),
  },
  {
    weight: 3,
    happen: inOffice('office reassigns', ({ panel, dice, drivers }, id) =>
      panel.assign(id, dice.pick(drivers)!.id),
    ),
  },
  { weight: 1, happen: inOffice('office cancels', ({ panel }, id) => panel.cancel(id)) },
  { weight: 2, happen: ({ network }) => network.landStraggler() },
  {
    weight: 3,
    happen: mishap('kill planned', (phone, { dice }) => (phone.operationsToLive = dice.below(60))),
  },
  {
    weight: 2,
    happen: mishap('coverage flips', (phone) => (phone.hasCoverage = !phone.hasCoverage)),
  },
  {
    weight: 1,
    happen: mishap('clock skewed', ({ clock }, { dice }) => {
      clock.skewMs = dice.below(4 * DAY_MS) - 2 * DAY_MS;
    }),
  },
  {
    weight: 1,
    happen: mishap('token expired', ({ services: { login } }) =>
      login.adopt({ ...login.session, accessToken: 'expired' }),
    ),
  },
];

async function drain({ network, phones }: World): Promise<void> {
  for (let moves = 0; !network.isQuiet; moves++) {
    assert(moves < MOVES_TO_CALM_DOWN, 'The phones never stop talking');
    await network.move(0);
    await phones[0]!.idle();
  }
}

async function syncEachPhone(world: World, phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) await (phone.isAlive ? phone.reconnect() : phone.launch());
  await drain(world);
}

async function calmDown(world: World): Promise<void> {
  const { phones, network } = world;
  world.note('calm returns');
  for (const phone of phones) {
    Object.assign(phone, { hasCoverage: true, isForeground: false, operationsToLive: Infinity });
  }
  await syncEachPhone(
    world,
    phones.filter(({ isAlive, pending }) => !isAlive || pending.length > 0),
  );
  // The worst moment for a stale request is after all the work that it could undo.
  while (await network.landStraggler());
  await syncEachPhone(world, phones);
}

/** One seeded story of a working day with faults, then calm, then the check. Throws if it fails. */
export async function runSchedule(world: World): Promise<void> {
  const { dice } = world;
  await world.populate();
  for (const { id: driverId } of world.drivers.slice(0, dice.chance(0.25) ? 2 : 1)) {
    world.officeIds.push((await world.panel.create({ id: dice.uuid(), driverId })).id);
  }
  await syncEachPhone(world, world.phones);
  for (const phone of world.phones) phone.isForeground = dice.chance(0.3);

  // Each schedule leaves some kinds of event out, so that the others meet more often.
  const faultRate = dice.pick([0.1, 0.3, 0.6])!;
  const events = [
    ...MAY_HAPPEN.filter(() => dice.chance(0.5)),
    { weight: 18, happen: onPhone(takeNextStep, 'driver') },
    { weight: 50, happen: () => world.network.move(faultRate) },
    { weight: 5, happen: mishap('sync prompted', (phone) => phone.prompt()) },
    { weight: 4, happen: mishap('time passes', (phone) => phone.wait(dice.below(40_000))) },
  ];
  for (let event = 0; event < EVENTS_PER_SCHEDULE; event++) {
    await dice.weighted(events).happen(world);
  }
  await calmDown(world);
  await checkInvariants(world);
}
