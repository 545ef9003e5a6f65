import {
  latestPositionsSchema,
  positionBatchSchema,
  positionReceiptSchema,
} from '@arriero/core/location/position';
import { STAFF } from '../http/access';
import type { Routes } from '../http/routes';
import { keepPositions, listTrucks } from './positions';

export const positionRoutes: Routes = async (app) => {
  app.post(
    '/positions',
    {
      config: { roles: ['driver'] },
      schema: {
        summary: 'Send positions; those from outside the time the driver held the load are dropped',
        body: positionBatchSchema,
        response: { 200: positionReceiptSchema },
      },
    },
    async ({ user, body }) => ({
      received: body.positions.length,
      kept: await keepPositions(app.database, user, body),
    }),
  );

  app.get(
    '/positions/latest',
    {
      config: { roles: STAFF },
      schema: {
        summary: "Each consignment that is loading or in transit, with its driver's last position",
        response: { 200: latestPositionsSchema },
      },
    },
    async (request) => ({
      trucks: await request.inCompany(listTrucks),
      now: new Date().toISOString(),
    }),
  );
};
