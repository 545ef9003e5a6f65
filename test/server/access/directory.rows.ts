import { randomUUID } from 'node:crypto';
import type { Rows } from './world';

const rowsOf = (path: string, newRecord: () => object): Rows => ({
  [`POST ${path}`]: { roles: ['admin'], sample: () => ({ body: newRecord() }) },
  [`GET ${path}`]: { roles: ['admin'] },
  [`PUT ${path}/:id`]: {
    roles: ['admin'],
    async sample({ admin }) {
      const record = await admin.post(path, newRecord());
      return { params: { id: record.id }, body: { ...record, archived: true } };
    },
  },
});

export default {
  ...rowsOf('/admin/clients', () => ({ kind: 'shipper', name: randomUUID() })),
  ...rowsOf('/admin/vehicles', () => ({ plate: randomUUID().slice(0, 8) })),
  'GET /admin/tax-id-check': {
    roles: ['admin'],
    sample: () => ({ query: { taxId: 'B12345674', country: 'ES' } }),
  },
} satisfies Rows;
