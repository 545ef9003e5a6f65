import { Refusal } from '@arriero/core/refusal';
import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes } from 'date-fns/addMinutes';
import type { Database } from '../database/database';
import { sha256 } from '../digest';

const MAX_FAILURES = 10;
const WINDOW_MINUTES = 15;

function refuseIfSpent(failures = 0): void {
  if (failures >= MAX_FAILURES) {
    throw new Refusal('throttled', `Too many wrong passwords; wait ${WINDOW_MINUTES} minutes`);
  }
}

/**
 * Runs a password check, unless this address has failed on this account too often. Counting the
 * pair means that a stranger locks no driver out, and a fleet behind one address is not one user.
 */
export async function throttled(
  { unscoped: db }: Database,
  attempt: { account: string; address: string },
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  // One IPv6 subscriber has a whole /64 network, which `normalizeIP` maps to one address.
  const key = sha256(`${normalizeIP(attempt.address)} ${attempt.account}`);
  const counted = db
    .selectFrom('passwordFailure')
    .select('failures')
    .where('key', '=', key)
    .where('expiresAt', '>', new Date());
  refuseIfSpent((await counted.executeTakeFirst())?.failures);

  // The count is read again afterwards, so that guesses sent all at once learn nothing either.
  if (await isRight()) {
    refuseIfSpent((await counted.executeTakeFirst())?.failures);
    await db.deleteFrom('passwordFailure').where('key', '=', key).execute();
    return true;
  }
  await db.deleteFrom('passwordFailure').where('expiresAt', '<=', new Date()).execute();
  const { failures } = await db
    .insertInto('passwordFailure')
    .values({ key, failures: 1, expiresAt: addMinutes(new Date(), WINDOW_MINUTES) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({ failures: eb('passwordFailure.failures', '+', 1) })),
    )
    .returning('failures')
    .executeTakeFirstOrThrow();
  refuseIfSpent(failures - 1);
  return false;
}
