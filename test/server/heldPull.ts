import { randomUUID } from 'node:crypto';
import { LIMITS } from '@arriero/core/limits';
import type { Actor } from '../support/client';
import type { ScratchDatabase } from '../support/database';
import { waitUntil } from '../support/waitUntil';

/** Starts a long-polling pull, and resolves once the server has read the feed and found nothing. */
export async function holdPull(database: ScratchDatabase, actor: Actor) {
  const { cursor } = await actor.get('/consignments');
  // A feed read numbers every unnumbered row of the company, including this one for no audience.
  const markerId = randomUUID();
  await database.query(
    `insert into change (company_id, audience, entity, id, expires_at)
     values ($1, 'none', 'profile', $2, now())`,
    [actor.user.companyId, markerId],
  );
  const path = `/consignments?since=${cursor}&wait=${LIMITS.heldPullSeconds}`;
  const reply = actor.request('GET', path);
  await waitUntil(async () => {
    const [marker] = await database.query('select seq from change where id = $1', [markerId]);
    return marker.seq !== null;
  });
  return { path, reply };
}
