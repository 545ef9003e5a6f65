import { loginRequestSchema, type Session } from '@arriero/core/accounts/account';
import { panelSessionSchema, type PanelSession } from '@arriero/core/accounts/administration';
import { Refusal } from '@arriero/core/refusal';
import cookie from '@fastify/cookie';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../http/routes';
import { endSession, renewSession, SESSION_IDLE_DAYS } from './sessions';
import { signIn } from './signIn';

const COOKIE = 'arriero_refresh';

/** The same logins as the app's, with the refresh token kept out of the page's reach. */
export const panelAuthRoutes: Routes = async (app) => {
  await app.register(cookie, {
    parseOptions: {
      path: '/auth/panel',
      httpOnly: true,
      sameSite: 'strict',
      secure: app.config.publicUrl.startsWith('https:'),
    },
  });
  const config = { roles: 'public' } as const;
  const response = { 200: panelSessionSchema };

  async function admit(
    reply: FastifyReply,
    { refreshToken, ...session }: Session,
  ): Promise<PanelSession> {
    if (session.user.role !== 'admin') {
      await endSession(app, refreshToken);
      throw new Refusal('forbidden', 'The panel is for admins');
    }
    reply.setCookie(COOKIE, refreshToken, { maxAge: SESSION_IDLE_DAYS * secondsInDay });
    return session;
  }

  app.post(
    '/auth/panel/login',
    { config, schema: { summary: 'Sign in to the panel', body: loginRequestSchema, response } },
    async (request, reply) => admit(reply, await signIn(request, request.body)),
  );

  app.post(
    '/auth/panel/refresh',
    { config, schema: { summary: "Get a new access token with the panel's cookie", response } },
    async (request, reply) => admit(reply, await renewSession(app, request.cookies[COOKIE] ?? '')),
  );

  app.post(
    '/auth/panel/logout',
    { config, schema: { summary: "End the panel's login" } },
    async (request, reply) => {
      const refreshToken = request.cookies[COOKIE];
      reply.clearCookie(COOKIE);
      if (refreshToken) await endSession(app, refreshToken);
      return reply.status(204).send();
    },
  );
};
