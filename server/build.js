import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/createCompany.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // core is TypeScript, so it goes into the bundle. Libraries load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@arriero/core'),
});
