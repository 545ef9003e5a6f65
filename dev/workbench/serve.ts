import { join } from 'node:path';
import tailwind from 'tailwindcss';
import { createServer } from 'vite';
import preset from '@arriero/core/tailwindPreset.json';
import type { Addresses } from './Workbench';

export async function serveWorkbench(port: number, addresses: Addresses) {
  const root = import.meta.dirname;
  const server = await createServer({
    root,
    publicDir: '../../mobile/assets',
    logLevel: 'warn',
    define: { ADDRESSES: addresses },
    oxc: { jsx: { runtime: 'automatic' } },
    css: {
      postcss: { plugins: [tailwind({ content: [join(root, '*.tsx')], presets: [preset] })] },
    },
    server: { host: '127.0.0.1', port, strictPort: true },
  });
  return server.listen();
}
