import type { Rows } from './world';

export default {
  'GET /health': { roles: 'anyone' },
  'GET /openapi.json': { roles: 'anyone' },
} satisfies Rows;
