import type { FastifyInstance } from 'fastify';
import { readConfig } from '@arriero/server/config';
import { startServer } from '@arriero/server/server';
import { launchChromium } from '../host/chromium';
import { SERVER_ENVIRONMENT } from '../host/settings';
import { playAtlantico } from './atlantico';
import { takeOverClock } from './clock';
import { RIBERA } from './directory';
import { playRibera } from './ribera';

async function play(server: FastifyInstance) {
  const browser = await launchChromium();
  const clock = takeOverClock();
  try {
    const studio = { server, browser, clock, easel: await browser.newPage() };
    await playRibera(studio);
    await playAtlantico(studio);
  } finally {
    clock.release();
    await browser.close();
  }
}

/** Migrates the database and adds the demo companies. False if they were there already. */
export async function seedDemo(): Promise<boolean> {
  const server = await startServer(
    readConfig({ ...SERVER_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0' }),
  );
  try {
    const companies = await server.database.unscoped.selectFrom('company').select('code').execute();
    if (companies.some(({ code }) => code === RIBERA.code)) return false;
    await play(server);
    return true;
  } finally {
    await server.close();
  }
}
