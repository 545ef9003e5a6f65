import { pullQuerySchema, pullReplySchema, type PullQuery } from '@arriero/core/sync/pull';
import type { FastifyReply } from 'fastify';
import { authenticate } from '../accounts/sessions';
import { EVERY_ROLE } from '../http/access';
import type { Routes } from '../http/routes';
import { audiencesOf, readFeed, type FeedPage } from './reader';
import { loadRecords, NO_RECORDS } from './records';

const hasNews = (page: FeedPage) => page.startsFullPull || page.changes.length > 0;

export const feedRoutes: Routes = async (app) => {
  const { database } = app;
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    database.wakeups.wakeAll();
  });

  /** Reads the feed until it has news or the wait is over. Waiting holds no database connection. */
  async function awaitNews(
    { request, raw: response }: FastifyReply,
    { since, wait }: PullQuery,
  ): Promise<FeedPage> {
    const { user } = request;
    let isOver = wait === 0;
    let wake = () => {};
    const end = () => {
      isOver = true;
      wake();
    };
    const timer = setTimeout(end, wait * 1000);
    response.once('close', end);
    const unsubscribe = database.wakeups.subscribe(user.companyId, audiencesOf(user), () => wake());
    try {
      for (let hasWaited = false; ; hasWaited = true) {
        // Armed before the read, so that a change made during it is not slept through.
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const page = await readFeed(database, user, since);
        // The login may have ended during the wait.
        if (hasWaited && hasNews(page)) request.session = await authenticate(request);
        if (hasNews(page) || isOver || isClosing) return page;
        await woken;
      }
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  }

  app.get(
    '/consignments',
    {
      config: { roles: EVERY_ROLE },
      schema: {
        summary: 'Pull what has changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async (request, reply) => {
      const page = await awaitNews(reply, request.query);
      const records = hasNews(page)
        ? await request.inCompany((scope) => loadRecords(scope, request.user, page))
        : NO_RECORDS;
      const { cursor, hasMore, startsFullPull } = page;
      return { ...records, cursor, hasMore, reset: startsFullPull && request.query.since !== '' };
    },
  );
};
