import { sampleTerms, startLoading } from '../../samples/consignments';
import { fileForm } from '../../support/client';
import { uniquePng } from '../../support/files';
import { deliveredNote, EVERY_ROLE, STAFF, type Row, type Rows, type World } from './world';

const decision = (bodyOf: (world: World) => object = () => ({})): Row => ({
  roles: ['admin'],
  async sample(world) {
    const { id, version } = await world.createConsignment();
    return { params: { id }, body: { version, reason: 'Avería', ...bodyOf(world) } };
  },
});

export default {
  'GET /consignments': { roles: EVERY_ROLE },
  'GET /consignments/search': {
    roles: EVERY_ROLE,
    sample: ({ driver }) => ({ query: { q: 'lyon', driverId: driver.user.id } }),
  },
  'GET /consignments/:id': { roles: EVERY_ROLE, sample: deliveredNote },
  'GET /consignments/:id/audit': { roles: STAFF, sample: deliveredNote },
  'POST /sync': {
    roles: ['driver'],
    sample: async ({ createConsignment, driver }) => ({
      body: { items: [startLoading(await createConsignment(), driver.user)] },
    }),
  },
  'POST /files': { roles: ['driver'], sample: () => ({ body: fileForm(uniquePng()) }) },
  'GET /files/:id': {
    roles: EVERY_ROLE,
    sample: ({ delivered }) => ({ params: { id: delivered.pdfFileId! } }),
  },
  'POST /admin/consignments': { roles: ['admin'], sample: () => ({ body: sampleTerms() }) },
  'PUT /admin/consignments/:id': decision(() => sampleTerms()),
  'POST /admin/consignments/:id/amend': decision(() => ({
    vehicle: { plate: '9034 LXT' },
    trailer: { trailerPlate: 'R 1234 BBB' },
    unloadPlace: { address: '2 quai Perrache', town: 'Lyon', country: 'FR' },
  })),
  'POST /admin/consignments/:id/assign': decision(({ otherDriver }) => ({
    driverId: otherDriver.user.id,
  })),
  'POST /admin/consignments/:id/cancel': decision(),
  'POST /admin/consignments/:id/dismiss-flags': decision(),
} satisfies Rows;
