import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { serverPath } from '../paths';

export const panelRoutes: Routes = async (app) => {
  await app.register(fastifyStatic, { serve: false });
  const root = serverPath('../panel/dist');
  const options = { config: { roles: 'public' }, schema: { hide: true } } as const;

  for (const path of ['/', '/panel'])
    app.get(path, options, (_, reply) => reply.redirect('/panel/'));

  // An asset's name holds the hash of its content.
  app.get(
    '/panel/assets/:name',
    {
      ...options,
      schema: { hide: true, params: z.object({ name: z.string().regex(/^\w[\w.-]*$/) }) },
    },
    ({ params }, reply) =>
      reply.sendFile(`assets/${params.name}`, root, { immutable: true, maxAge: '1y' }),
  );

  // Every other address is a page, which the panel's own router draws.
  app.get('/panel/*', options, (_, reply) => reply.sendFile('index.html', root));
};
