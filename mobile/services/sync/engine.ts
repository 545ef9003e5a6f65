import { doubtUploads, endDownload, listDownloads } from '@/services/database/files';
import { liftRefusals, listRecordsToSend } from '@/services/database/outbox';
import { isVerdict } from '@/services/failure';
import { oneAtATime } from '@/services/oneAtATime';
import type { SyncContext } from './context';
import { Courier } from './courier';
import { hasPositionsToSend, pushPositions } from './positions';
import { Puller } from './puller';
import { pushRecord } from './pusher';

async function download({ files, database }: SyncContext, fileId: string): Promise<void> {
  try {
    await files.fetch(fileId);
  } catch (error) {
    // Such as a file of a consignment that has since gone to another driver.
    if (!isVerdict(error)) throw error;
  }
  await database.write((tx) => endDownload(tx, fileId));
}

/** Decides when to talk to the server. Each kind of traffic has a courier, so none blocks another. */
export class SyncEngine {
  private readonly puller: Puller;
  private readonly couriers: Record<'work' | 'positions' | 'changes' | 'downloads', Courier>;
  private stopped = false;

  constructor(private readonly context: SyncContext) {
    const { database, runtime } = context;
    const inTurn = oneAtATime();
    this.puller = new Puller(context, inTurn, ({ reconnected }) => {
      // An answer from the server is the only proof that coverage is back.
      const pace = reconnected ? 'hurry' : 'wake';
      void this.push(pace);
      void this.couriers.downloads[pace]();
    });
    this.couriers = {
      work: new Courier(runtime, {
        list: () => database.read(listRecordsToSend),
        run: (recordId) => inTurn(() => pushRecord(context, recordId)),
      }),
      positions: new Courier(runtime, {
        list: async () =>
          !this.couriers.work.isBusy && (await hasPositionsToSend(context)) ? ['positions'] : [],
        run: () => pushPositions(context),
      }),
      changes: new Courier(runtime, this.puller),
      downloads: new Courier(runtime, {
        list: () => database.read(listDownloads),
        run: (fileId) => download(context, fileId),
      }),
    };
  }

  /** Tries everything at once. Resolves when all is done or has failed, and never rejects. */
  async syncNow(): Promise<void> {
    const hadWork = await this.context.database.read(listRecordsToSend).catch(() => []);
    await Promise.all([this.push('hurry'), this.pull()]);
    // The first pull may have been answered before the push, or have queued lost work again.
    if (hadWork.length > 0) await this.pull();
    await Promise.all([this.push('wake'), this.couriers.downloads.hurry()]);
  }

  /** Sends the outbox, then the positions. `hurry` does not wait for rests to end. */
  async push(pace: 'wake' | 'hurry'): Promise<void> {
    await this.couriers.work[pace]();
    await this.couriers.positions[pace]();
  }

  async retry(recordId: string): Promise<void> {
    await this.context.database.write(async (tx) => {
      await liftRefusals(tx, recordId);
      await doubtUploads(tx, recordId);
    });
    await this.syncNow();
  }

  /** Requests under way must have been aborted, or this waits for them. */
  async stop(): Promise<void> {
    this.stopped = true;
    await Promise.all(Object.values(this.couriers).map((courier) => courier.stop()));
    this.puller.release();
  }

  private async pull(): Promise<void> {
    if (this.stopped) return;
    const caughtUp = this.puller.catchUp();
    void this.couriers.changes.hurry();
    await caughtUp;
  }
}
