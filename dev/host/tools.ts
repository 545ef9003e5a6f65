import { spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { API_PREFIX } from './phoneServer';

const scriptOf = (name: string, path: string) =>
  join(dirname(createRequire(import.meta.url).resolve(`${name}/package.json`)), path);

/** With no npm or shell in between, so that a signal reaches the tool. */
const spawnNode = (workspace: string, args: string[], options: SpawnOptions = {}) =>
  spawn(process.execPath, args, {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });

export const spawnExpo = (...args: string[]) =>
  spawnNode('dev', [scriptOf('expo', 'bin/cli'), ...args], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '0',
      EXPO_PUBLIC_API_URL: API_PREFIX,
    },
  });

export const spawnPanelBuild = (...args: string[]) =>
  spawnNode('panel', [scriptOf('vite', 'bin/vite.js'), 'build', ...args]);

export const spawnWatchedServer = (env: NodeJS.ProcessEnv) =>
  spawnNode('server', ['--import=tsx', '--watch', '--watch-preserve-output', 'src/main.ts'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
