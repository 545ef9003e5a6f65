import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import type { Role, Session, User } from '@arriero/core/accounts/account';
import type { Consignment, Status } from '@arriero/core/consignment/consignment';
import { hasReached } from '@arriero/core/consignment/status';
import { renewSession, startSession } from '@arriero/server/accounts/sessions';
import { callerWith, panelOf } from '../phone/haulier';
import { TestPhone } from '../phone/phone';
import { sampleTerms } from '../samples/consignments';
import { DatabaseFaults } from './databaseFaults';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { httpInto, Network } from './network';

export class SimulatedPhone extends TestPhone {
  readonly user: User;

  constructor(
    private readonly world: World,
    readonly name: string,
    session: Session,
  ) {
    super(world.network.connect(name));
    this.user = session.user;
    this.newId = world.dice.uuid;
    this.storage.keystore.set('session', JSON.stringify({ ...session, companyCode: '' }));
  }

  override boot(): void {
    super.boot();
    this.store.subscribe(() => {
      const views = Object.values(this.store.getState().consignments);
      views.forEach(({ shown }) => this.world.observe(this.name, shown));
    });
  }

  /** Requests stay where they are until the schedule moves them. */
  override async idle(): Promise<void> {
    await nextTurn();
  }
}

/** One schedule's company, its phones, and what has been seen to happen. */
export class World {
  readonly dice: Dice;
  readonly network: Network;
  readonly database: DatabaseFaults;
  readonly companyId: string;
  readonly ledger = new Ledger();
  readonly trace: [event: string, detail: string][] = [];
  readonly regressions: string[] = [];
  readonly phones: SimulatedPhone[] = [];
  readonly drivers: User[] = [];
  /** Ids of the consignments that the office created. */
  readonly officeIds: string[] = [];
  readonly scannedIds: string[] = [];
  readonly notes: { id: string; consignmentId: string }[] = [];
  panel!: ReturnType<typeof panelOf>;
  private readonly statusSeen = new Map<string, Status>();

  constructor(
    readonly app: FastifyInstance,
    superuserPool: pg.Pool,
    seed: number,
  ) {
    this.dice = new Dice(seed);
    this.companyId = this.dice.uuid();
    this.database = new DatabaseFaults(superuserPool, this.companyId);
    const server = this.database.withEpochInCursors(httpInto(app));
    this.network = new Network(server, this.dice, this.note);
  }

  readonly note = (event: string, detail = '') => void this.trace.push([event, detail]);

  observe(observer: string, { id, number, status }: Consignment): void {
    const before = this.statusSeen.get(observer + id) ?? status;
    if (!hasReached(status, before)) {
      this.regressions.push(`${observer} saw ${number} go from ${before} to ${status}`);
    }
    this.statusSeen.set(observer + id, status);
  }

  /** Two drivers, and sometimes a second phone for one of them. */
  async populate({ hasSupervisor }: { hasSupervisor: boolean }): Promise<void> {
    const { dice } = this;
    const people: Record<string, [userName: string, Role]> = {
      panel: ['Marta', 'admin'],
      ana: ['Ana', 'driver'],
      ivan: ['Ivan', 'driver'],
      ...(dice.chance(0.2) && { anaSpare: ['Ana', 'driver'] }),
      ...(hasSupervisor && { carmen: ['Carmen', 'supervisor'] }),
    };
    for (const [name, refreshToken] of await this.foundCompany(people)) {
      const session = await renewSession(this.app, refreshToken);
      if (name === 'panel') this.panel = panelOf(callerWith(httpInto(this.app), session));
      else this.phones.push(new SimulatedPhone(this, name, session));
      if (name === 'ana' || name === 'ivan') this.drivers.push(session.user);
    }
  }

  /** Written straight into the database, since hashing passwords would take longer than the rest. */
  private foundCompany(people: Record<string, [string, Role]>) {
    const { companyId, dice } = this;
    const users = [...new Map(Object.values(people))].map(([name, role]) => ({
      companyId,
      id: dice.uuid(),
      role,
      name,
      email: `${name.toLowerCase()}@example.com`,
      passwordHash: '',
    }));
    const company = { ...sampleTerms().carrier, code: companyId.slice(-12), timeZone: 'UTC' };
    return this.app.database.inCompany(companyId, async (scope) => {
      await scope.db
        .insertInto('company')
        .values({ ...company, id: companyId })
        .execute();
      await scope.db.insertInto('appUser').values(users).execute();
      const logins: [name: string, refreshToken: string][] = [];
      for (const [name, [userName]] of Object.entries(people)) {
        const user = users.find((one) => one.name === userName)!;
        logins.push([name, await startSession(scope, user.id)]);
      }
      return logins;
    });
  }
}
