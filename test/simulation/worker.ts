import { buildApp } from '@arriero/server/app';
import { readConfig } from '@arriero/server/config';
import { openDatabase } from '@arriero/server/database/database';
import { createPool } from '@arriero/server/database/pool';
import { runSchedule } from './schedule';
import type { Outcome } from './simulate';
import { World } from './world';

// One process of a simulation: a server of its own, which runs each seed that it is sent.

const config = readConfig(process.env);
const app = buildApp(config, await openDatabase(config));
await app.ready();
const superuserPool = createPool({ connectionString: config.databaseUrl, max: 1 });

process.on('message', async (seed: number) => {
  const world = new World(app, superuserPool, seed);
  const error = await runSchedule(world).then(
    () => null,
    (thrown) => thrown.stack ?? JSON.stringify(thrown),
  );
  process.send!({ seed, error, trace: world.trace } satisfies Outcome);
});
process.on('disconnect', () => process.exit());
process.send!('ready');
