import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { AccessTokens } from './accounts/accessTokens';
import { accountAdminRoutes } from './accounts/adminRoutes';
import { authRoutes } from './accounts/authRoutes';
import { panelAuthRoutes } from './accounts/panelAuthRoutes';
import { complianceRoutes } from './compliance/routes';
import type { Config } from './config';
import { consignmentAdminRoutes } from './consignments/adminRoutes';
import { consignmentRoutes } from './consignments/routes';
import type { Database } from './database/database';
import { directoryRoutes } from './directory/routes';
import { expenseRoutes } from './expenses/routes';
import { exportRoutes } from './exports/routes';
import { feedRoutes } from './feed/routes';
import { fileRoutes } from './files/routes';
import { guardRoutes } from './http/access';
import { closeConnectionsOnShutdown } from './http/draining';
import { sendError } from './http/errors';
import { loggerOptions, logRequest } from './http/logging';
import { openApiOptions } from './http/openApi';
import { compileSerializer, compileValidator } from './http/schemaCompilers';
import { setSecurityHeaders } from './http/securityHeaders';
import { serviceRoutes } from './http/serviceRoutes';
import { importRoutes } from './imports/routes';
import { noteRoutes } from './notes/routes';
import { panelRoutes } from './panel/routes';
import { positionRoutes } from './positions/routes';
import { syncRoutes } from './sync/routes';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    database: Database;
    accessTokens: AccessTokens;
  }
}

const FEATURES = [
  serviceRoutes,
  authRoutes,
  panelAuthRoutes,
  accountAdminRoutes,
  fileRoutes,
  consignmentRoutes,
  consignmentAdminRoutes,
  syncRoutes,
  feedRoutes,
  directoryRoutes,
  importRoutes,
  exportRoutes,
  expenseRoutes,
  positionRoutes,
  noteRoutes,
  complianceRoutes,
  panelRoutes,
];

export function buildApp(config: Config, database: Database): FastifyInstance {
  const app = Fastify({
    logger: loggerOptions(config.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    // Refusing the whole body would let one outbox item fail its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: sendError,
    // Fastify's own 503 is not in our error shape, and the database outlives the last request.
    return503OnClosing: false,
  });
  app.decorate('config', config);
  app.decorate('database', database);
  app.decorate('accessTokens', new AccessTokens(config.authSecret));

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route');
  });
  app.addHook('onSend', setSecurityHeaders);
  app.addHook('onResponse', logRequest);
  closeConnectionsOnShutdown(app);

  app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  app.register(multipart);
  app.register(swagger, openApiOptions);
  guardRoutes(app);
  for (const routes of FEATURES) app.register(routes);
  return app;
}
