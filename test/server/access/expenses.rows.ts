import type { Rows } from './world';

export default {
  'GET /admin/expenses': { roles: ['admin'] },
  'GET /admin/expenses/totals': { roles: ['admin'] },
} satisfies Rows;
