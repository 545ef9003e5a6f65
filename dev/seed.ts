import { seedDemo } from './demo/seedDemo';
import { createDatabaseIfMissing } from './host/database';
import { SERVER_ENVIRONMENT } from './host/settings';
import { printError } from './host/SetupError';

try {
  await createDatabaseIfMissing(SERVER_ENVIRONMENT.DATABASE_URL);
  const outcome = (await seedDemo()) ? 'Added the demo data' : 'The demo data was already there';
  console.log(`${outcome}. Its logins are in dev/logins.json.`);
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
