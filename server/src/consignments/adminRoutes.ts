import type { Company } from '@arriero/core/accounts/account';
import type { Change } from '@arriero/core/consignment/change';
import { consignmentSchema, type Consignment } from '@arriero/core/consignment/consignment';
import {
  amendedValues,
  amendRequestSchema,
  assignRequestSchema,
  createRequestSchema,
  decisionRequestSchema,
  editRequestSchema,
} from '@arriero/core/consignment/officeRequests';
import {
  amendConsignment,
  assignConsignment,
  assignWithVehicle,
  cancelConsignment,
  dismissFlags,
  editConsignment,
  type Decision,
} from '@arriero/core/consignment/officeRules';
import { partyOf, termsOf } from '@arriero/core/consignment/terms';
import { Refusal } from '@arriero/core/refusal';
import { toInstant } from '@arriero/core/time';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { getCompany } from '../accounts/companies';
import type { CompanyScope } from '../database/database';
import { idParams, type Routes } from '../http/routes';
import { createConsignmentOnce } from './create';
import { resolveReferences } from './references';
import { changeConsignment } from './save';

type DecisionRequest = Pick<FastifyRequest, 'user' | 'inCompany'> & {
  params: z.infer<typeof idParams>;
  body: z.infer<typeof decisionRequestSchema>;
};

type Rule = (
  consignment: Consignment,
  decision: Decision,
  context: { scope: CompanyScope; company: Company },
) => Change | Promise<Change>;

/** Applies an admin's decision, unless the consignment has changed since they saw it. */
function decide(request: DecisionRequest, rule: Rule): Promise<Consignment> {
  const { version, reason } = request.body;
  return request.inCompany(async (scope) => {
    const company = await getCompany(scope);
    return changeConsignment(scope, request.user.id, request.params.id, (consignment) => {
      if (consignment.version !== version) {
        throw new Refusal(
          'stale_version',
          `The consignment is now at version ${consignment.version}`,
        );
      }
      const at = toInstant(new Date(), company.timeZone);
      return rule(consignment, { at, reason }, { scope, company });
    });
  });
}

const config = { roles: ['admin'] } as const;

const decisionOptions = <Body extends z.ZodType>(summary: string, body: Body) => ({
  config,
  schema: { summary, params: idParams, body, response: { 200: consignmentSchema } },
});

export const consignmentAdminRoutes: Routes = async (app) => {
  app.post(
    '/admin/consignments',
    {
      config,
      schema: {
        summary: 'Create a consignment',
        body: createRequestSchema,
        response: { 201: consignmentSchema },
      },
    },
    async (request, reply) => {
      reply.status(201);
      return request.inCompany((scope) =>
        createConsignmentOnce(scope, request.user.id, request.body),
      );
    },
  );

  app.put(
    '/admin/consignments/:id',
    decisionOptions('Edit a consignment that nobody has signed', editRequestSchema),
    (request) =>
      decide(request, async (consignment, decision, { scope, company }) => {
        const { body } = request;
        const known = await resolveReferences(scope, [body]);
        const terms = termsOf({ ...body, ...known.plates(body), carrier: partyOf(company) });
        return editConsignment(consignment, terms, decision);
      }),
  );

  app.post(
    '/admin/consignments/:id/amend',
    decisionOptions('Change the vehicle, trailer or unloading place', amendRequestSchema),
    (request) =>
      decide(request, async (consignment, decision, { scope }) => {
        const values = amendedValues(request.body);
        await resolveReferences(scope, [values]);
        return amendConsignment(consignment, values, decision);
      }),
  );

  app.post(
    '/admin/consignments/:id/assign',
    decisionOptions('Assign or reassign a consignment', assignRequestSchema),
    (request) =>
      decide(request, async (consignment, decision, { scope }) => {
        const { driverId, vehicle } = request.body;
        const known = await resolveReferences(scope, [{ driverId, ...vehicle }]);
        const driver = known.driver(driverId);
        return vehicle
          ? assignWithVehicle(consignment, driver, vehicle, decision)
          : assignConsignment(consignment, driver, decision);
      }),
  );

  app.post(
    '/admin/consignments/:id/cancel',
    decisionOptions('Cancel a consignment', decisionRequestSchema),
    (request) => decide(request, cancelConsignment),
  );

  app.post(
    '/admin/consignments/:id/dismiss-flags',
    decisionOptions('Mark what was flagged as dealt with', decisionRequestSchema),
    (request) => decide(request, dismissFlags),
  );
};
