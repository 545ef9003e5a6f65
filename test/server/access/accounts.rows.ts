import { randomUUID } from 'node:crypto';
import { EVERY_ROLE, STAFF, type Rows, type World } from './world';

async function spareLogin({ office }: World) {
  const { refreshToken } = await office.post('/auth/login', office.login);
  return { body: { refreshToken } };
}

async function panelCookie({ admin }: World) {
  const { headers } = await admin.request('POST', '/auth/panel/login', admin.login);
  return { headers: { cookie: headers.getSetCookie()[0].split(';')[0] } };
}

const newUser = () => ({
  role: 'office',
  name: 'Pau Gil',
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});
const spareUser = async ({ admin }: World) => ({
  id: (await admin.post('/admin/users', newUser())).id,
});

export default {
  'POST /auth/login': { roles: 'anyone', sample: ({ driver }) => ({ body: driver.login }) },
  'POST /auth/refresh': { roles: 'anyone', sample: spareLogin },
  'POST /auth/logout': { roles: 'anyone', sample: spareLogin },
  'POST /auth/password': {
    roles: EVERY_ROLE,
    sample: (_, { login: { password } }) => ({
      body: { currentPassword: password, newPassword: password },
    }),
  },
  'POST /auth/panel/login': { roles: 'anyone', sample: ({ admin }) => ({ body: admin.login }) },
  'POST /auth/panel/refresh': { roles: 'anyone', sample: panelCookie },
  'POST /auth/panel/logout': { roles: 'anyone', sample: panelCookie },
  'GET /drivers': { roles: STAFF },
  'GET /admin/company': { roles: ['admin'] },
  'PUT /admin/company': {
    roles: ['admin'],
    async sample({ admin }, caller) {
      // An admin's edit must carry the version of that admin's own company.
      const reader = caller.user.role === 'admin' ? caller : admin;
      return { body: { ...(await reader.get('/admin/company')), name: randomUUID() } };
    },
  },
  'GET /admin/users': { roles: ['admin'] },
  'POST /admin/users': { roles: ['admin'], sample: () => ({ body: newUser() }) },
  'PUT /admin/users/:id': {
    roles: ['admin'],
    sample: async (world) => ({
      params: await spareUser(world),
      body: { ...newUser(), disabled: true },
    }),
  },
  'POST /admin/users/:id/password': {
    roles: ['admin'],
    sample: async (world) => ({ params: await spareUser(world), body: { password: randomUUID() } }),
  },
} satisfies Rows;
