import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Browser, Page } from 'playwright-core';
import type { Company } from '@arriero/core/accounts/account';
import { newUserSchema } from '@arriero/core/accounts/administration';
import { placeTerms } from '@arriero/core/consignment/places';
import type { CreateRequest } from '@arriero/core/consignment/officeRequests';
import type { NewClient } from '@arriero/core/directory/requests';
import { createCompany } from '@arriero/server/accounts/companies';
import { signIn, type Actor } from '@arriero/test/support/client';
import type { Clock } from './clock';
import { TRUCKS } from './directory';
import { PEOPLE } from './people';
import { Trip } from './Trip';

/** What the demo's stories are played with. */
export interface Studio {
  server: FastifyInstance;
  browser: Browser;
  /** Where signatures and receipts are drawn. */
  easel: Page;
  clock: Clock;
}

export interface Order extends Partial<CreateRequest> {
  driver: keyof typeof TRUCKS;
  from: NewClient;
  to: NewClient;
  goods: object[];
  /** When it loads and unloads, in days from today. */
  days: [number, number];
}

/** Creates a company with its people, signed in. Clients and trucks join as orders name them. */
export async function foundHaulier(studio: Studio, details: Omit<Company, 'id'>) {
  const { server, clock } = studio;
  const people = PEOPLE.filter(({ companyCode }) => companyCode === details.code);
  const founder = people.find(({ role }) => role === 'admin');
  if (!founder) throw new Error(`logins.json has no admin for ${details.code}`);
  // Tokens issued now are good at every earlier time that a story visits.
  clock.goToMinutesAgo(0);
  await createCompany(server.database, details, newUserSchema.parse(founder));
  const admin = await signIn(server.listeningOrigin, founder);
  for (const person of people) if (person !== founder) await admin.post('/admin/users', person);

  const actors = new Map<string, Actor>();
  for (const person of people)
    actors.set(person.email, await signIn(server.listeningOrigin, person));
  function actor(email: string) {
    const found = actors.get(email);
    if (!found) throw new Error(`logins.json lacks ${email}`);
    return found;
  }

  const ids = new Map<object, string>();
  async function register(path: string, record: object) {
    if (!ids.has(record)) ids.set(record, (await admin.post(path, record)).id);
    return ids.get(record);
  }

  const draft = async ({ from, to, goods, days, ...terms }: Omit<Order, 'driver'>) =>
    admin.post('/admin/consignments', {
      shipperId: await register('/admin/clients', from),
      shipper: from,
      consigneeId: await register('/admin/clients', to),
      consignee: to,
      ...placeTerms('load', from),
      ...placeTerms('unload', to),
      plannedDate: clock.day(days[0]),
      plannedDeliveryDate: clock.day(days[1]),
      goodsLines: goods.map((line) => ({ ...line, id: randomUUID() })),
      ...terms,
    });

  /** The office assigns it on the evening before it loads, and at the latest yesterday. */
  async function dispatch(order: Order) {
    clock.goTo(Math.min(order.days[0], 0) - 1, '17:20');
    const driver = actor(order.driver);
    const truck = TRUCKS[order.driver];
    const vehicleId = await register('/admin/vehicles', truck);
    const { id } = await draft({ ...order, ...truck, vehicleId, driverId: driver.user.id });
    const trip = new Trip(studio, id, driver, admin);
    await trip.waitForDeca(1);
    return trip;
  }

  return { actor, draft, dispatch };
}
