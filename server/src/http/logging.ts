import type { FastifyError, FastifyServerOptions, onResponseHookHandler } from 'fastify';

export const loggerOptions = (level: string): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    // The route's pattern and never the address asked for, which holds link tokens and searches.
    req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
    // PostgreSQL's errors quote whole rows in their other properties.
    err: ({ name, code, message, stack = '' }: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});

export const logRequest: onResponseHookHandler = (request, reply, done) => {
  const user = request.session?.user;
  request.log.info(
    {
      req: request,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      companyId: user?.companyId,
      userId: user?.id,
    },
    'request',
  );
  done();
};
