import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import Tinypool from 'tinypool';
import { purgeIdleSessions } from '../accounts/sessions';
import { runDecaJob } from '../compliance/decaQueue';
import { serverPath } from '../paths';
import { purgeOldPositions } from '../positions/positions';

const DECA_PAUSE_MS = 500;
const PURGE_PAUSE_MS = 60 * 60 * 1000;
const PRINTER_IDLE_MS = 60_000;

/** Starts the work that no request waits for. Any number of instances may run it at once. */
export function startJobs({ database, log }: FastifyInstance): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const printer = new Tinypool({
    filename: serverPath('workers/renderPdf.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: PRINTER_IDLE_MS,
    // With V8's default limits the thread accumulates 100 MB of garbage between collections.
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });

  /** `work` says whether more is waiting. */
  async function repeat(job: string, pauseMs: number, work: () => Promise<boolean>) {
    while (!signal.aborted) {
      const hasMore = await work().catch((err: unknown) => log.error({ err, job }, 'job failed'));
      if (!hasMore) await sleep(pauseMs, null, { signal }).catch(() => null);
    }
  }

  const running = Promise.all([
    repeat('deca', DECA_PAUSE_MS, () => runDecaJob(database, (layout) => printer.run(layout))),
    repeat('purge', PURGE_PAUSE_MS, async () => {
      await database.inEachCompany(purgeIdleSessions);
      await database.inEachCompany(purgeOldPositions);
      return false;
    }),
  ]);

  return async () => {
    stopping.abort();
    await running;
    await printer.destroy();
  };
}
