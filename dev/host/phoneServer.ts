import type { ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';
import type { Printer } from '@arriero/mobile/services/device/device';

export const API_PREFIX = '/api';

/** Packages that stand-ins load at run time, from here instead of a CDN. */
const VENDORED = [
  'pdfjs-dist',
  'world-atlas',
  'tesseract.js',
  'tesseract.js-core',
  '@tesseract.js-data/spa',
];
const LARGEST_PAGE_BYTES = 50_000_000;

interface PhoneServerOptions {
  apiUrl: string;
  printer: Printer;
  app: { metroUrl: string } | { exportFolder: string };
}

/** The phone's way to the API. Losing coverage also drops the requests that are under way. */
async function mobileNetwork(server: FastifyInstance, { apiUrl }: { apiUrl: string }) {
  let coverage = true;
  const underWay = new Set<ServerResponse>();

  server.put('/phone/coverage', async () => (coverage = true));
  server.delete('/phone/coverage', async () => {
    underWay.forEach((response) => response.destroy());
    return (coverage = false);
  });
  await server.register(proxy, {
    upstream: apiUrl,
    prefix: API_PREFIX,
    destroyAgent: true,
    replyOptions: { onError: (reply) => void reply.hijack().raw.destroy() },
    async preHandler(_request, reply) {
      if (!coverage) return void reply.hijack().raw.destroy();
      underWay.add(reply.raw);
      reply.raw.once('close', () => underWay.delete(reply.raw));
    },
  });
}

/** One simulated phone: an origin, and so a storage, of its own, with its network and printer. */
export async function createPhoneServer({ apiUrl, printer, app }: PhoneServerOptions) {
  const server = fastify({ forceCloseConnections: true });
  await server.register(mobileNetwork, { apiUrl });

  server.post<{ Body: string }>('/phone/print', { bodyLimit: LARGEST_PAGE_BYTES }, ({ body }) =>
    printer.toPdf(body),
  );

  for (const name of VENDORED) {
    const root = dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
    await server.register(serveStatic, { root, prefix: `/vendor/${name}`, decorateReply: false });
  }

  if ('metroUrl' in app) await server.register(proxy, { upstream: app.metroUrl, websocket: true });
  else await server.register(serveStatic, { root: app.exportFolder, decorateReply: false });
  return server;
}
