import {
  complianceReplySchema,
  evidenceRangeSchema,
  revokeRequestSchema,
} from '@arriero/core/compliance/requests';
import { findFaults } from '@arriero/core/compliance/verification';
import { consignmentSchema } from '@arriero/core/consignment/consignment';
import { getStoredConsignment } from '../consignments/load';
import { setDownloadHeaders } from '../http/download';
import { idParams, type Routes } from '../http/routes';
import { eftiXml } from './eftiXml';
import { consignmentsPlannedIn, evidenceFile } from './evidence';
import { linkRoutes } from './linkRoutes';
import { revokeLink } from './links';
import { loadRecord } from './record';

const config = { roles: ['admin'] } as const;

export const complianceRoutes: Routes = async (app) => {
  await app.register(linkRoutes);

  app.get(
    '/admin/consignments/:id/compliance',
    {
      config,
      schema: {
        summary: "Verify the audit chain and every hash, and list the DeCA's versions",
        params: idParams,
        response: { 200: complianceReplySchema },
      },
    },
    async (request) => {
      const record = await request.inCompany((scope) => loadRecord(scope, request.params.id));
      return { decaVersions: record.decaVersions, faults: findFaults(record) };
    },
  );

  app.post(
    '/admin/consignments/:id/revoke-link',
    {
      config,
      schema: {
        summary: 'Close a public link; a trip that has not ended gets a new one',
        params: idParams,
        body: revokeRequestSchema,
        response: { 200: consignmentSchema },
      },
    },
    (request) =>
      request.inCompany((scope) =>
        revokeLink(scope, request.user.id, request.params.id, request.body.kind),
      ),
  );

  app.get(
    '/admin/consignments/:id/efti',
    {
      config,
      schema: { summary: 'The consignment as XML in the eFTI common data set', params: idParams },
    },
    async (request, reply) => {
      const { consignment } = await request.inCompany((scope) =>
        getStoredConsignment(scope, request.params.id),
      );
      return setDownloadHeaders(reply, `eFTI-${consignment.number}`, 'xml').send(
        eftiXml(consignment),
      );
    },
  );

  app.get(
    '/admin/consignments/:id/evidence',
    { config, schema: { summary: "A ZIP of one consignment's evidence", params: idParams } },
    async (request, reply) => {
      const { consignment } = await request.inCompany((scope) =>
        getStoredConsignment(scope, request.params.id),
      );
      const { id, companyId, number } = consignment;
      return setDownloadHeaders(reply, `evidence-${number}`, 'zip').send(
        evidenceFile(app.database, companyId, [id]),
      );
    },
  );

  app.get(
    '/admin/evidence',
    {
      config,
      schema: {
        summary: 'A ZIP of the evidence for a range of planned dates',
        querystring: evidenceRangeSchema,
      },
    },
    async (request, reply) => {
      const { user, query } = request;
      const ids = await request.inCompany((scope) => consignmentsPlannedIn(scope, query));
      return setDownloadHeaders(reply, `evidence-${query.from}_${query.to}`, 'zip').send(
        evidenceFile(app.database, user.companyId, ids),
      );
    },
  );
};
