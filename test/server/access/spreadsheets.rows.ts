import { buildCsv, buildOrder, createDirectory, VEHICLE } from '../../spreadsheets/support';
import { fileForm } from '../../support/client';
import type { Rows } from './world';

export default {
  'GET /admin/imports/template': { roles: ['admin'] },
  'POST /admin/imports/consignments': {
    roles: ['admin'],
    async sample(world, caller) {
      const admin = caller.user?.role === 'admin' ? caller : world.admin;
      const { vehicles } = await admin.get('/admin/vehicles');
      if (!vehicles.some(({ plate }) => plate === VEHICLE.plate)) await createDirectory(admin);
      return { body: fileForm(buildCsv([buildOrder()])) };
    },
  },
  'GET /admin/exports/consignments': { roles: ['admin'] },
  'GET /admin/exports/expenses': { roles: ['admin'] },
} satisfies Rows;
