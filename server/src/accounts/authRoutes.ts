import {
  loginRequestSchema,
  passwordChangeSchema,
  refreshRequestSchema,
  sessionSchema,
} from '@arriero/core/accounts/account';
import { EVERY_ROLE } from '../http/access';
import type { Routes } from '../http/routes';
import { endSession, renewSession } from './sessions';
import { changeOwnPassword, signIn } from './signIn';

export const authRoutes: Routes = async (app) => {
  app.post(
    '/auth/login',
    {
      config: { roles: 'public' },
      schema: { summary: 'Sign in', body: loginRequestSchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(request, request.body),
  );

  app.post(
    '/auth/refresh',
    {
      config: { roles: 'public' },
      schema: {
        summary: 'Get a new access token',
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => renewSession(app, request.body.refreshToken),
  );

  app.post(
    '/auth/logout',
    { config: { roles: 'public' }, schema: { summary: 'End a login', body: refreshRequestSchema } },
    async (request, reply) => {
      await endSession(app, request.body.refreshToken);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      config: { roles: EVERY_ROLE },
      schema: { summary: "Change one's own password", body: passwordChangeSchema },
    },
    async (request, reply) => {
      await changeOwnPassword(request, request.body);
      return reply.status(204).send();
    },
  );
};
