import { execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../support/server';
import { runProgram } from './postgresPrograms';

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getClusterAccount() {
  const userArgs = process.getuid?.() === 0 ? ['nobody'] : [];
  const readId = (flag: string) => Number(execFileSync('id', [flag, ...userArgs]));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A new PostgreSQL cluster in a temporary directory, whose superuser is `postgres`. */
export async function startCluster() {
  const { uid, gid } = getClusterAccount();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'arriero-cluster-'));
  await chown(dataDirectory, uid, gid);
  const runOnDataDirectory = (name: string, args: string[]) =>
    runProgram(name, [`--pgdata=${dataDirectory}`, ...args], { uid, gid, cwd: dataDirectory });

  await runOnDataDirectory('initdb', [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  const port = await freePort();
  const serverOptions = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=off`;
  await runOnDataDirectory('pg_ctl', ['--log=server.log', `--options=${serverOptions}`, 'start']);

  const getUrl = (role: string, database: string) =>
    `postgres://${role}@127.0.0.1:${port}/${database}`;
  return {
    getUrl,
    runSql: (statement: string) =>
      runProgram('psql', [`--command=${statement}`, getUrl('postgres', 'postgres')]),
    async destroy() {
      await runOnDataDirectory('pg_ctl', ['--mode=immediate', 'stop']);
      await rm(dataDirectory, { recursive: true });
    },
  };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
