import { clientSchema, vehicleSchema } from '@arriero/core/directory/records';
import {
  clientEditSchema,
  clientsReplySchema,
  newClientSchema,
  newVehicleSchema,
  taxIdQuerySchema,
  taxIdReplySchema,
  vehicleEditSchema,
  vehiclesReplySchema,
} from '@arriero/core/directory/requests';
import { idParams, type Routes } from '../http/routes';
import { createRecord, editRecord, selectClients, selectVehicles } from './records';
import { isDoubtfulTaxId } from './taxIds';

const KINDS = [
  { entity: 'client', record: clientSchema, creation: newClientSchema, edit: clientEditSchema },
  { entity: 'vehicle', record: vehicleSchema, creation: newVehicleSchema, edit: vehicleEditSchema },
] as const;

export const directoryRoutes: Routes = async (app) => {
  const config = { roles: ['admin'] } as const;

  app.get(
    '/admin/clients',
    { config, schema: { summary: 'Every client, by name', response: { 200: clientsReplySchema } } },
    async (request) => ({
      clients: await request.inCompany((scope) => selectClients(scope).execute()),
    }),
  );

  app.get(
    '/admin/vehicles',
    {
      config,
      schema: { summary: 'Every vehicle, by plate', response: { 200: vehiclesReplySchema } },
    },
    async (request) => ({
      vehicles: await request.inCompany((scope) => selectVehicles(scope).execute()),
    }),
  );

  for (const { entity, record, creation, edit } of KINDS) {
    app.post(
      `/admin/${entity}s`,
      { config, schema: { summary: `Add a ${entity}`, body: creation, response: { 201: record } } },
      async (request, reply) => {
        reply.status(201);
        return request.inCompany((scope) => createRecord(scope, entity, request.body));
      },
    );

    app.put(
      `/admin/${entity}s/:id`,
      {
        config,
        schema: {
          summary: `Edit, archive or restore a ${entity}`,
          params: idParams,
          body: edit,
          response: { 200: record },
        },
      },
      (request) =>
        request.inCompany((scope) => editRecord(scope, entity, request.params.id, request.body)),
    );
  }

  app.get(
    '/admin/tax-id-check',
    {
      config,
      schema: {
        summary: "Whether a tax id fails its country's format or check digit",
        querystring: taxIdQuerySchema,
        response: { 200: taxIdReplySchema },
      },
    },
    ({ query }) => ({ doubtful: isDoubtfulTaxId(query.taxId, query.country) }),
  );
};
