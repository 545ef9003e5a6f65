import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from './routes';

export const serviceRoutes: Routes = async (app) => {
  app.get(
    '/health',
    {
      config: { roles: 'public' },
      schema: {
        summary: 'Whether this instance reaches its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select`.execute(app.database.unscoped);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/openapi.json',
    { config: { roles: 'public' }, schema: { summary: 'This description of the API' } },
    async () => app.swagger(),
  );
};
