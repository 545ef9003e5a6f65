import type { Rows } from './world';

// The pages exist only once the panel is built, which the browser journeys do.
export default {
  'GET /': { roles: 'anyone' },
  'GET /panel': { roles: 'anyone' },
  'GET /panel/*': {
    roles: 'anyone',
    mayBeAbsent: true,
    sample: () => ({ params: { '*': 'users' } }),
  },
  'GET /panel/assets/:name': {
    roles: 'anyone',
    mayBeAbsent: true,
    sample: () => ({ params: { name: 'index.js' } }),
  },
} satisfies Rows;
