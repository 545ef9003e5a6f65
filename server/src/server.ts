import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { Config } from './config';
import { openDatabase } from './database/database';
import { startJobs } from './jobs/jobs';

/** Migrates, then serves. Closing the app finishes the requests under way and disconnects. */
export async function startServer(config: Config): Promise<FastifyInstance> {
  const database = await openDatabase(config);
  const app = buildApp(config, database);
  // These hooks run last to first, so whatever is added below still has the database as it stops.
  app.addHook('onClose', () => database.close());
  app.addHook('onClose', startJobs(app));
  try {
    await app.listen({ port: config.port, host: config.host });
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}
