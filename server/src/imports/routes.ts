import { PassThrough } from 'node:stream';
import {
  importPreviewSchema,
  importRejectionSchema,
  importResultSchema,
  PROGRESS_TYPE,
  type ImportEvent,
  type ImportRow,
} from '@arriero/core/imports/report';
import { LIMITS } from '@arriero/core/limits';
import { toCalendarDate } from '@arriero/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { languageQuerySchema, setDownloadHeaders } from '../http/download';
import type { Routes } from '../http/routes';
import { readUpload } from '../http/upload';
import { importRows, loadDirectory, parseSheets, previewImport } from './importConsignments';
import { summarizeProblems } from './problemMessages';
import { buildTemplate } from './template';

const config = { roles: ['admin'] } as const;

/** The status line is sent before the import ends, so a failure is reported as the last event. */
async function importWithProgress(request: FastifyRequest, reply: FastifyReply, rows: ImportRow[]) {
  const events = new PassThrough();
  const writeEvent = (event: ImportEvent) => events.write(`${JSON.stringify(event)}\n`);
  reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(events);
  try {
    writeEvent(
      await request.inCompany((scope) => importRows(scope, request.user.id, rows, writeEvent)),
    );
  } catch (error) {
    request.log.error({ err: error }, 'import failed');
    writeEvent({ error: { code: 'internal', message: 'The import failed and was rolled back' } });
  }
  events.end();
}

export const importRoutes: Routes = async (app) => {
  app.get(
    '/admin/imports/template',
    {
      config,
      schema: { summary: 'A CSV template for the import', querystring: languageQuerySchema },
    },
    async (request, reply) => {
      const directory = await request.inCompany(loadDirectory);
      const csv = buildTemplate(directory, request.query.language, toCalendarDate(new Date()));
      return setDownloadHeaders(reply, 'import-template', 'csv').send(csv);
    },
  );

  app.post(
    '/admin/imports/consignments',
    {
      config,
      schema: {
        summary: 'Import consignments from CSV or Excel in the multipart field "file"',
        description: `All or nothing. With "Accept: ${PROGRESS_TYPE}" the response streams progress.`,
        consumes: ['multipart/form-data'],
        querystring: z.object({ dryRun: z.stringbool().default(false) }),
        response: {
          200: z.union([importPreviewSchema, importResultSchema]),
          422: importRejectionSchema,
        },
      },
    },
    async (request, reply) => {
      const sheets = await parseSheets(await readUpload(request, LIMITS.importBytes));
      const preview = await request.inCompany((scope) => previewImport(scope, sheets));
      if (preview.problems.length > 0) {
        return reply.status(422).send({ error: summarizeProblems(preview.problems), ...preview });
      }
      if (request.query.dryRun) return preview;
      if (request.headers.accept === PROGRESS_TYPE) {
        await importWithProgress(request, reply, preview.rows);
        return reply;
      }
      return request.inCompany((scope) => importRows(scope, request.user.id, preview.rows));
    },
  );
};
