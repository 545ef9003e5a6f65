import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';
import { spawnExpo } from './expo';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const EXPORT_FOLDER = join(ROOT, 'dev/dist');

function digestOfSources() {
  const sources = globSync(
    ['package-lock.json', '{core,mobile}/**', 'dev/*', 'dev/{phone,standIns}/**'],
    { cwd: ROOT, ignore: ['**/{node_modules,dist,android,ios}', '**/*.{test.*,tsbuildinfo}'] },
  );
  const hash = createHash('sha256');
  for (const path of sources.sort()) hash.update(path).update(readFileSync(join(ROOT, path)));
  return hash.digest('hex');
}

/** Builds the dev entry into `EXPORT_FOLDER`, unless no source has changed since the last time. */
export async function exportWebApp() {
  const stamp = join(EXPORT_FOLDER, `.${digestOfSources()}`);
  if (existsSync(stamp)) return;
  const expo = spawnExpo('export', '--platform', 'web', '--output-dir', EXPORT_FOLDER);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error('The web export of the app failed');
  writeFileSync(stamp, '');
}
