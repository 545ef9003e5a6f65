import { execFile, execFileSync, type ExecFileOptions } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const BIN_DIRECTORY = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();

/** Runs one of PostgreSQL's programs and returns its standard output. */
export async function runProgram(name: string, args: string[], options: ExecFileOptions = {}) {
  const { stdout } = await promisify(execFile)(join(BIN_DIRECTORY, name), args, options);
  return stdout.toString();
}

// These two are the commands that docs/backup.md gives.

export const dumpDatabase = (databaseUrl: string, dumpPath: string) =>
  runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);

export const restoreDatabase = (databaseUrl: string, dumpPath: string) =>
  runProgram('pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);
