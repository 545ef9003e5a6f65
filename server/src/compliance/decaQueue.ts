import { sql } from 'kysely';
import type { Database } from '../database/database';
import { refreshDeca, type RenderPdf } from './deca';

/** Newest first, so that a load about to leave does not wait behind an import of thousands. */
const takeJob = ({ unscoped }: Database) =>
  unscoped
    .updateTable('decaJob')
    .set({ notBefore: sql`now() + interval '30 seconds'` })
    .where('id', '=', (eb) =>
      eb
        .selectFrom('decaJob')
        .select('id')
        .where('notBefore', '<=', sql<Date>`now()`)
        .orderBy('id', 'desc')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returningAll()
    .executeTakeFirst();

/** Does one job. Returns false when none was waiting. */
export async function runDecaJob(database: Database, render: RenderPdf): Promise<boolean> {
  const job = await takeJob(database);
  if (!job) return false;
  await database.inCompany(job.companyId, async (scope) => {
    await refreshDeca(scope, job.consignmentId, render);
    await scope.db.deleteFrom('decaJob').where('id', '=', job.id).execute();
  });
  return true;
}
