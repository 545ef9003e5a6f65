import type { User } from '@arriero/core/accounts/account';
import { invalidInput } from '@arriero/core/refusal';
import { isStep, syncItemSchema } from '@arriero/core/sync/items';
import { pushReplySchema, pushRequestSchema, type PushResult } from '@arriero/core/sync/push';
import { z } from 'zod';
import type { Database } from '../database/database';
import type { Routes } from '../http/routes';
import { receivePersonalItem } from './personalItems';
import { receiveSteps } from './steps';

const itemSchema = z.compile(syncItemSchema, { strict: true });
const namedSchema = z.object({ id: z.string() });

/** One result for each item, in the items' order. */
async function receive(database: Database, driver: User, inputs: unknown[]): Promise<PushResult[]> {
  const parsed = inputs.map((input) => itemSchema.safeParse(input));
  const steps = parsed.flatMap(({ data }) => (data && isStep(data) ? data : []));
  const stepResults = steps.length > 0 ? await receiveSteps(database, driver, steps) : [];

  const results: PushResult[] = [];
  for (const [index, { data: item, error }] of parsed.entries()) {
    if (error) {
      const id = namedSchema.safeParse(inputs[index]).data?.id ?? null;
      results.push({ id, outcome: 'refused', error: invalidInput(error).problem });
    } else if (isStep(item)) results.push(...stepResults.splice(0, 1));
    else results.push(await receivePersonalItem(database, driver, item));
  }
  return results;
}

export const syncRoutes: Routes = async (app) => {
  app.post(
    '/sync',
    {
      config: { roles: ['driver'] },
      schema: {
        summary: "Send a batch of a phone's outbox",
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ user, body }) => ({ results: await receive(app.database, user, body.items) }),
  );
};
