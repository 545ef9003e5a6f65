import { digest } from '@arriero/core/fields';
import { FILE_TYPES, uploadReplySchema, type FileType } from '@arriero/core/files';
import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { EVERY_ROLE } from '../http/access';
import { found } from '../http/errors';
import type { Routes } from '../http/routes';
import { readUpload } from '../http/upload';
import { mayReadFile, readFile, storeUpload } from './files';

async function typeByContent(bytes: Buffer): Promise<FileType> {
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const type = FILE_TYPES.find((allowed) => allowed === detected?.mime);
  if (!type) throw new Refusal('unsupported_type', 'The file is not a PNG, JPEG or PDF');
  return type;
}

export const fileRoutes: Routes = async (app) => {
  app.post(
    '/files',
    {
      config: { roles: ['driver'] },
      schema: {
        summary: 'Upload a PNG, JPEG or PDF in the multipart field "file"',
        response: { 200: uploadReplySchema },
      },
    },
    async (request) => {
      const bytes = await readUpload(request, LIMITS.fileBytes);
      const file = { bytes, type: await typeByContent(bytes) };
      return {
        fileId: await request.inCompany((scope) => storeUpload(scope, request.user.id, file)),
      };
    },
  );

  app.get(
    '/files/:id',
    {
      config: { roles: EVERY_ROLE },
      schema: { summary: 'Download a file', params: z.object({ id: digest }) },
    },
    async (request, reply) => {
      const { user, params } = request;
      const file = await request.inCompany(async (scope) =>
        (await mayReadFile(scope, user, params.id)) ? readFile(scope, params.id) : undefined,
      );
      const { type, bytes } = found(file, 'file');
      return reply.type(type).send(bytes);
    },
  );
};
