import { setTimeout as sleep } from 'node:timers/promises';
import type { User } from '@arriero/core/accounts/account';
import type { Step } from '@arriero/core/sync/items';
import type { PushResult } from '@arriero/core/sync/push';
import { prepareWrites } from '../consignments/write';
import type { Database } from '../database/database';
import { isLostRace } from '../database/errors';
import { Judgement } from './judgement';
import { readSyncState } from './state';

const MAX_ATTEMPTS = 20;
const PAUSE_MS = 10;

async function judgeAndSave(
  database: Database,
  driver: User,
  steps: Step[],
): Promise<PushResult[]> {
  const { id, name, companyId } = driver;
  const judgement = new Judgement(await readSyncState(database, driver, steps), {
    driver: { id, name },
    companyId,
    publicUrl: database.publicUrl,
    now: new Date().toISOString(),
  });
  const results = steps.map((step) => judgement.answer(step));
  if (judgement.receipts.size > 0) {
    const { writes, audiences } = prepareWrites([...judgement.outcomes.values()], id);
    const request = { driverId: id, writes, results: [...judgement.receipts.values()] };
    await database.callBatched('save_steps', companyId, request);
    database.wakeups.announce(companyId, audiences);
  }
  return results;
}

/**
 * One read and one write, with no lock between them. The write fails whole if a consignment
 * has changed meanwhile, and the steps are then judged afresh.
 */
export async function receiveSteps(
  database: Database,
  driver: User,
  steps: Step[],
): Promise<PushResult[]> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await judgeAndSave(database, driver, steps);
    } catch (error) {
      if (!isLostRace(error) || attempt === MAX_ATTEMPTS) throw error;
      await sleep(Math.random() * attempt * PAUSE_MS);
    }
  }
}
