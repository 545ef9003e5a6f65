import { randomBytes } from 'node:crypto';
import type { Role } from '@arriero/core/accounts/account';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { CreateRequest } from '@arriero/core/consignment/officeRequests';
import { toCalendarDate } from '@arriero/core/time';
import { createCompany } from '@arriero/server/accounts/companies';
import { openDatabase } from '@arriero/server/database/database';
import { sampleTerms } from '../samples/consignments';
import { signIn, type Actor } from './client';

const TIME_ZONE = 'Europe/Madrid';

/** A new company on a running server, with a signed-in user of each role and a second driver. */
export async function createTestCompany({
  url,
  database,
}: {
  url: string;
  database: { url: string };
}) {
  const companyCode = `T${randomBytes(4).toString('hex').toUpperCase()}`;
  const password = randomBytes(12).toString('hex');
  const signInAs = (email: string) => signIn(url, { companyCode, email, password });

  const connection = await openDatabase({ databaseUrl: database.url, publicUrl: url, poolSize: 1 });
  const { company } = await createCompany(
    connection,
    { ...sampleTerms().carrier, code: companyCode, timeZone: TIME_ZONE },
    { name: 'Marta Soler', email: 'admin@example.com', password },
  ).finally(() => connection.close());
  const admin = await signInAs('admin@example.com');

  let users = 0;
  async function addUser(role: Role, name: string): Promise<Actor> {
    const email = `${role}${++users}@example.com`;
    await admin.post('/admin/users', { role, name, email, password });
    return signInAs(email);
  }
  const [driver, otherDriver, office, supervisor] = await Promise.all([
    addUser('driver', 'Ana Ruiz'),
    addUser('driver', 'Иван Петров'),
    addUser('office', 'Luis Ferrer'),
    addUser('supervisor', 'Carmen Vidal'),
  ]);

  /** Alzira to Lyon, today, assigned to `driver`. With `driverId: null` it stays a draft. */
  const createConsignment = (overrides: Partial<CreateRequest> = {}): Promise<Consignment> =>
    admin.post('/admin/consignments', {
      ...sampleTerms({ plannedDate: toCalendarDate(new Date(), TIME_ZONE) }),
      driverId: driver.user.id,
      ...overrides,
    });

  return { ...company, admin, driver, otherDriver, office, supervisor, addUser, createConsignment };
}
export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
