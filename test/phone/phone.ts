import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LoginRequest } from '@arriero/core/accounts/account';
import type { Http, HttpRequest } from '@/services/api/http';
import type { Device } from '@/services/device/device';
import { Unreachable } from '@/services/failure';
import type { Runtime } from '@/services/runtime';
import type { UserServices } from '@/services/session/userServices';
import { selectConsignment, selectNotice } from '@/store/consignmentsSlice';
import { launch, signIn } from '@/store/sessionThunks';
import { createStore, type AppStore, type RootState } from '@/store/store';
import { selectPendingWork, sendNow } from '@/store/syncSlice';
import { digestOf } from '../samples/consignments';
import { PhoneClock } from './clock';
import { PhoneStorage } from './storage';

/** The app's real store, services and SQL in Node, on a phone whose faults a test decides. */
export class TestPhone {
  readonly storage = new PhoneStorage();
  readonly clock = new PhoneClock();
  /** Every request that the app has made, reaching the server or not. */
  readonly requests: HttpRequest[] = [];
  hasCoverage = true;
  /** In the foreground the app keeps a pull held open. */
  isForeground = false;
  isBackgroundTaskScheduled = false;
  newId: () => string = randomUUID;
  /** The app is killed just before this many more reads, writes and requests. */
  operationsToLive = Infinity;
  store!: AppStore;

  private process = { isAlive: false, died: Promise.resolve(), die: () => {} };
  private readonly chances = new Set<() => void>();
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(public network: Http) {}

  static async signedIn(network: Http, login: LoginRequest): Promise<TestPhone> {
    const phone = new TestPhone(network);
    await phone.launch();
    await phone.run(signIn(login));
    return phone;
  }

  get isAlive() {
    return this.process.isAlive;
  }

  get services(): UserServices {
    return this.store.dispatch((_dispatch, _getState, { sessions }) => sessions.services);
  }

  get pending() {
    return this.select(selectPendingWork);
  }

  select<Value, Rest extends unknown[]>(
    selector: (state: RootState, ...rest: Rest) => Value,
    ...rest: Rest
  ): Value {
    return selector(this.store.getState(), ...rest);
  }

  shown = (id: string) => this.select(selectConsignment, id)!;
  noticeOn = (id: string) => this.select(selectNotice, id);

  /** Starts the app's process, killing any earlier one, and opens nothing. */
  boot(): void {
    this.kill();
    let die = () => {};
    const died = new Promise<void>((resolve) => (die = resolve));
    this.process = { isAlive: true, died, die };
    const { secrets, files } = this.storage;
    const background = {
      schedule: async () => void (this.isBackgroundTaskScheduled = true),
      cancel: async () => void (this.isBackgroundTaskScheduled = false),
    };
    const device = { secrets: this.mortal(secrets), files: this.mortal(files), background };
    this.store = createStore(device as Device, this.runtime());
  }

  async launch(): Promise<void> {
    this.boot();
    await this.run(launch());
  }

  kill(): void {
    this.process.isAlive = false;
    this.process.die();
    this.operationsToLive = Infinity;
    this.storage.rollBack();
    this.clock.clearTimers();
    this.chances.clear();
  }

  /** Dispatches a thunk and waits for whatever it sets off. Undefined if the app dies first. */
  run<Result>(thunk: (...tools: any[]) => { unwrap(): Promise<Result> }): Promise<Result> {
    return this.finish(this.store.dispatch(thunk).unwrap());
  }

  async finish<Result>(work: Promise<Result>): Promise<Result> {
    try {
      return (await Promise.race([work, this.process.died])) as Result;
    } finally {
      await this.idle();
    }
  }

  sync = () => this.run(sendNow());

  /** Coverage returns, and the system says so. */
  async reconnect(): Promise<void> {
    this.hasCoverage = true;
    await this.prompt();
  }

  /** The system reports coverage, rightly or not, or a return to the foreground. */
  async prompt(): Promise<void> {
    this.chances.forEach((callback) => callback());
    await this.idle();
  }

  wait = (milliseconds: number) => this.clock.advance(milliseconds, () => this.idle());

  /** Until the app is waiting only for a timer or a held pull. */
  async idle(): Promise<void> {
    do {
      await Promise.allSettled(this.underWay);
      await nextTurn();
    } while (this.underWay.size > 0);
  }

  private runtime(): Runtime {
    const { storage } = this;
    return {
      ...this.mortal({
        http: (request: HttpRequest) => this.send(request),
        openDatabase: async (name: string) => this.mortal(storage.connect(name)),
        deleteDatabase: async (name: string) => void storage.databases.delete(name),
      }),
      newId: () => this.newId(),
      sha256: async (bytes) => digestOf(bytes),
      now: this.clock.now,
      after: this.clock.after,
      isForeground: () => this.isForeground,
      onChanceToSync: (callback) => {
        this.chances.add(callback);
        return () => this.chances.delete(callback);
      },
    };
  }

  private async send(request: HttpRequest) {
    this.requests.push(request);
    if (!this.hasCoverage) throw new Unreachable('No coverage');
    const reply = this.network(request);
    if (!request.query?.wait) this.underWay.add(reply);
    return reply.finally(() => this.underWay.delete(reply));
  }

  /** Once this process is killed, its calls do nothing and never return, as if it were gone. */
  private mortal<Methods extends object>(methods: Methods): Methods {
    const { process } = this;
    const guarded = Object.entries(methods).map(([name, method]) => [
      name,
      (...values: unknown[]) => {
        if (process.isAlive && --this.operationsToLive <= 0) this.kill();
        if (!process.isAlive) return new Promise(() => {});
        const result: Promise<unknown> = method(...values);
        return result.finally(() => (process.isAlive ? undefined : new Promise(() => {})));
      },
    ]);
    return Object.fromEntries(guarded);
  }
}
