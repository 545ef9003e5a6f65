import type { FastifyInstance } from 'fastify';

/**
 * Closing the server closes only the connections that are idle at that moment. One with a request
 * in flight would stay open after its reply, and block shutdown until its keep-alive timeout.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
  // For a streamed reply, whose headers were sent before the shutdown began.
  app.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) app.server.closeIdleConnections();
    done();
  });
}
