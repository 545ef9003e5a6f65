import { chromiumOptions } from './host/chromium';
import { createDatabaseIfMissing } from './host/database';
import { requireFreePort } from './host/ports';
import { PORTS, SERVER_ENVIRONMENT } from './host/settings';
import { printError } from './host/SetupError';

async function checkPrerequisites() {
  chromiumOptions();
  await createDatabaseIfMissing(SERVER_ENVIRONMENT.DATABASE_URL);
  for (const port of Object.values(PORTS)) {
    await requireFreePort(port, port === PORTS.api ? 'PORT' : 'APP_PORT');
  }
}

try {
  await checkPrerequisites();
  console.log('Starting Arriero. The first time takes a minute or so.');
  // Imported after the checks, because loading the server and Vite takes seconds.
  const { runServices } = await import('./host/services');
  await runServices();
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
