import { linkKindSchema, linkTokenSchema } from '@arriero/core/consignment/links';
import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { found } from '../http/errors';
import type { Routes } from '../http/routes';
import { sanitizeFileName } from '../http/download';
import { followLink } from './links';
import { noticePage } from './noticePage';

const REQUESTS_PER_MINUTE = 120;
const DOCUMENT = { copy: 'e-CMR', deca: 'DeCA' } as const;
const NOT_FOUND_NOTICES = { copy: 'copyNotFound', deca: 'decaNotFound' } as const;
const PAGE = 'text/html; charset=utf-8';

export const linkRoutes: Routes = async (app) => {
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' });
  });
  await app.register(rateLimit, { max: REQUESTS_PER_MINUTE, timeWindow: '1 minute' });

  for (const kind of linkKindSchema.options) {
    app.get(
      `/${kind}/:token`,
      {
        config: { roles: 'public' },
        schema: {
          summary: `The ${DOCUMENT[kind]} as a PDF, for whoever holds its QR code`,
          params: z.object({ token: z.string() }),
        },
      },
      async ({ params, headers }, reply) => {
        // Not validated by the route's schema, so that a truncated link gets the page and not JSON.
        const { data: token } = linkTokenSchema.safeParse(params.token);
        const target = token ? await followLink(app.database, kind, token) : undefined;
        if (!target && headers.accept?.includes('text/html')) {
          return reply
            .status(404)
            .type(PAGE)
            .send(noticePage(NOT_FOUND_NOTICES[kind], DOCUMENT[kind]));
        }
        const { number, status, file } = found(target, 'document');
        if (!file)
          return reply
            .type(PAGE)
            .send(
              noticePage(
                status === 'cancelled' ? 'cancelled' : 'notYet',
                `${DOCUMENT[kind]} ${number}`,
              ),
            );
        return reply
          .type(file.type)
          .header(
            'content-disposition',
            `inline; filename="${DOCUMENT[kind]}-${sanitizeFileName(number)}.pdf"`,
          )
          .send(file.bytes);
      },
    );
  }
};
