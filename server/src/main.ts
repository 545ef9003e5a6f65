import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { exitWith } from './exit';
import { startServer } from './server';

const DRAIN_MS = 25_000;

try {
  const app = await startServer(readConfig(process.env));
  closeWithGrace({ delay: DRAIN_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'stopping');
    await app.close();
  });
} catch (error) {
  exitWith('Arriero cannot start', error);
}
