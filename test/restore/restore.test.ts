import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { readConfig } from '@arriero/server/config';
import { startServer } from '@arriero/server/server';
import { axiosHttp, type Http } from '@/services/api/http';
import { selectLogin } from '@/store/sessionSlice';
import { resumeLogin } from '@/store/sessionThunks';
import { visit, withDeca } from '../compliance/support';
import { LOAD, perform, reserve, UNLOAD } from '../phone/driving';
import { caller, panelOf, type Caller } from '../phone/haulier';
import { TestPhone } from '../phone/phone';
import { digestOf, DOMESTIC } from '../samples/consignments';
import { createTestCompany } from '../support/company';
import { serverEnvironment } from '../support/server';
import { startCluster, type Cluster } from './cluster';
import { dumpDatabase, restoreDatabase } from './postgresPrograms';

const PUBLIC_URL = 'https://arriero.example';
const SETUP_TIMEOUT_MS = 180_000;

describe.each([
  {
    deployment: 'a superuser',
    serverRole: 'postgres',
    backupRole: 'postgres',
    setupSql: ['create database arriero'],
  },
  {
    deployment: 'a plain owner',
    serverRole: 'arriero',
    backupRole: 'arriero_backup',
    setupSql: [
      'create role arriero login',
      'create database arriero owner arriero',
      'create role arriero_backup login bypassrls in role pg_read_all_data',
    ],
  },
])('restored into a new cluster by $deployment', ({ serverRole, backupRole, setupSql }) => {
  const clusters: Cluster[] = [];
  let dumpDirectory: string;
  let app: FastifyInstance;
  let admin: Caller;
  /** Each test has its own driver's phone, and that driver's delivery as it was before the loss. */
  let trips: Record<string, { phone: TestPhone; delivered: Consignment }>;

  const http: Http = (request) => axiosHttp(app.listeningOrigin)(request);

  async function createCluster() {
    const cluster = await startCluster();
    clusters.push(cluster);
    for (const statement of setupSql) await cluster.runSql(statement);
    return cluster;
  }

  async function startServerOn(cluster: Cluster) {
    const databaseUrl = cluster.getUrl(serverRole, 'arriero');
    app = await startServer(readConfig(await serverEnvironment(databaseUrl, { PUBLIC_URL })));
    return { url: app.listeningOrigin, database: { url: databaseUrl } };
  }

  async function assignConsignment(phone: TestPhone) {
    const driverId = phone.services.user.id;
    const created = await panelOf(admin).create({ ...DOMESTIC, driverId });
    await withDeca(admin as any, created);
    await phone.sync();
    return created.id;
  }

  async function deliverConsignment(phone: TestPhone, id: string) {
    await perform(phone, id, [reserve, ...LOAD, ...UNLOAD]);
    await phone.sync();
    return { phone, delivered: await panelOf(admin).read(id) };
  }

  async function expectIntactDelivery(expected: Consignment) {
    const { id, number, docHash, signatures, reservationEntries } = expected;
    const actual = await panelOf(admin).read(id);
    expect(actual).toMatchObject({ number, docHash, signatures, reservationEntries });
    expect(digestOf((await admin.api.download(docHash!)).bytes)).toBe(docHash);
    expect((await admin.get(`/admin/consignments/${id}/compliance`)).faults).toEqual([]);
  }

  beforeAll(async () => {
    dumpDirectory = await mkdtemp(join(tmpdir(), 'arriero-dump-'));
    const dumpPath = join(dumpDirectory, 'arriero.dump');
    const oldCluster = await createCluster();
    const company = await createTestCompany(await startServerOn(oldCluster));
    admin = await caller(http, company.admin.login);
    const addPhone = async () =>
      TestPhone.signedIn(http, (await company.addUser('driver', 'Ana Ruiz')).login);
    const deliverNewConsignment = async (phone: TestPhone) =>
      deliverConsignment(phone, await assignConsignment(phone));

    const inBackup = await deliverNewConsignment(await addPhone());
    const [assignedPhone, idlePhone] = [await addPhone(), await addPhone()];
    const assignedId = await assignConsignment(assignedPhone);

    await dumpDatabase(oldCluster.getUrl(backupRole, 'arriero'), dumpPath);

    const newPhone = await TestPhone.signedIn(http, company.driver.login);
    trips = {
      inBackup,
      deliveredLater: await deliverConsignment(assignedPhone, assignedId),
      signedInLater: await deliverNewConsignment(newPhone),
      createdLater: await deliverNewConsignment(idlePhone),
    };

    await app.close();
    const newCluster = await createCluster();
    await restoreDatabase(newCluster.getUrl(serverRole, 'arriero'), dumpPath);
    await startServerOn(newCluster);
  }, SETUP_TIMEOUT_MS);

  afterAll(async () => {
    await app?.close();
    for (const cluster of clusters) await cluster.destroy();
    await rm(dumpDirectory, { recursive: true });
  });

  test('a document in the backup verifies', async () => {
    await expectIntactDelivery(trips.inBackup.delivered);
  });

  test('a phone with an old cursor receives new work', async () => {
    const { phone } = trips.inBackup;
    const id = await assignConsignment(phone);
    expect(phone.noticeOn(id)).toBe('new');
  });

  test('a delivery made after the backup comes back from its phone', async () => {
    const { phone, delivered } = trips.deliveredLater;
    expect((await panelOf(admin).read(delivered.id)).status).toBe('assigned');
    await phone.launch();
    await expectIntactDelivery(delivered);
  });

  test('a phone that signed in after the backup sends its delivery given the password', async () => {
    const { phone, delivered } = trips.signedInLater;
    await phone.launch();
    expect(phone.select(selectLogin)).toBe('ended');
    await phone.run(resumeLogin(admin.login.password));
    await expectIntactDelivery(delivered);
  });

  describe('a consignment created after the backup', () => {
    beforeAll(() => trips.createdLater.phone.launch());

    test('comes back whole, flagged for the panel', async () => {
      const { delivered } = trips.createdLater;
      await expectIntactDelivery(delivered);
      expect((await panelOf(admin).read(delivered.id)).flags).toEqual(['recovered_from_phone']);
    });

    test('still serves its PDF at the printed link', async () => {
      const { copyUrl, docHash } = trips.createdLater.delivered;
      const { bytes } = await visit(copyUrl!.replace(PUBLIC_URL, app.listeningOrigin));
      expect(digestOf(bytes)).toBe(docHash);
    });

    test('has a number that is not issued again', async () => {
      const { number } = await panelOf(admin).create({});
      expect(number.localeCompare(trips.createdLater.delivered.number)).toBe(1);
    });
  });
});
