import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { serverPath } from '@arriero/server/paths';

/** Writes server/dist. It runs once, before any test file or benchmark that spawns the server. */
export default async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: serverPath('.') });
}
