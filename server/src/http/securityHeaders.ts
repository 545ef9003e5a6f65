import type { onSendHookHandler } from 'fastify';
import helmet from 'helmet';

// Built once: @fastify/helmet would build it again for every request.
const setDocumentHeaders = helmet({
  contentSecurityPolicy: {
    // The panel downloads files with its token and shows them from blob: addresses.
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ['blob:'],
      // Safari applies a PDF response's own `object-src` to its viewer.
      objectSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

/** JSON is never rendered as a document, and Helmet's headers would double an idle pull's size. */
export const setSecurityHeaders: onSendHookHandler = (request, reply, _payload, done) => {
  if (String(reply.getHeader('content-type')).startsWith('application/json')) {
    reply.headers({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
    done();
  } else {
    setDocumentHeaders(request.raw, reply.raw, () => done());
  }
};
