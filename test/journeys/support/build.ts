import type { ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';
import { spawnExpo, spawnPanelBuild } from '@arriero/dev/host/tools';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const APP_EXPORT = join(ROOT, 'dev/dist');

/** Skips the build when `folder` was made from these same sources. */
async function build(folder: string, sources: string[], start: () => ChildProcess) {
  const paths = globSync(['package-lock.json', 'core/**', ...sources], {
    cwd: ROOT,
    ignore: ['**/{node_modules,dist,android,ios}/**', '**/*.{test.*,tsbuildinfo}'],
  });
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(path).update(readFileSync(join(ROOT, path)));
  const stamp = join(folder, `.${hash.digest('hex')}`);
  if (existsSync(stamp)) return;

  const [exitCode] = await once(start(), 'exit');
  if (exitCode !== 0) throw new Error(`Could not build ${folder}`);
  writeFileSync(stamp, '');
}

export const buildApp = () =>
  build(APP_EXPORT, ['mobile/**', 'dev/*', 'dev/{phone,standIns}/**'], () =>
    spawnExpo('export', '--platform', 'web', '--output-dir', APP_EXPORT),
  );

export default async function buildAll() {
  await Promise.all([buildApp(), build(join(ROOT, 'panel/dist'), ['panel/**'], spawnPanelBuild)]);
}
