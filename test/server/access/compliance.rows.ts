import { tokenOfLink } from '@arriero/core/consignment/links';
import { deliveredNote, type Rows } from './world';

export default {
  'GET /copy/:token': {
    roles: 'anyone',
    sample: ({ delivered }) => ({ params: { token: tokenOfLink(delivered.copyUrl!) } }),
  },
  'GET /deca/:token': {
    roles: 'anyone',
    sample: ({ delivered }) => ({ params: { token: tokenOfLink(delivered.decaUrl!) } }),
  },
  'GET /admin/consignments/:id/compliance': { roles: ['admin'], sample: deliveredNote },
  'GET /admin/consignments/:id/efti': { roles: ['admin'], sample: deliveredNote },
  'GET /admin/consignments/:id/evidence': { roles: ['admin'], sample: deliveredNote },
  'GET /admin/evidence': {
    roles: ['admin'],
    // Only the home company has a consignment on this date, and an empty range answers 404.
    sample: ({ delivered: { plannedDate } }) => ({
      params: {},
      query: { from: plannedDate, to: plannedDate },
    }),
  },
  'POST /admin/consignments/:id/revoke-link': {
    roles: ['admin'],
    sample: async ({ createConsignment }) => ({
      params: { id: (await createConsignment()).id },
      body: { kind: 'copy' },
    }),
  },
} satisfies Rows;
