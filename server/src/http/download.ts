import { LANGUAGES } from '@arriero/core/language';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  xml: 'application/xml',
  zip: 'application/zip',
};

/** The query parameter that selects the language of a downloaded file. */
export const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).default('es') });

/** A consignment number can come from a phone, so it is sanitised before it names a file. */
export const sanitizeFileName = (name: string): string => name.replace(/[^\w-]/g, '_');

export function setDownloadHeaders(
  reply: FastifyReply,
  baseName: string,
  extension: keyof typeof CONTENT_TYPES,
): FastifyReply {
  const fileName = `${sanitizeFileName(baseName)}.${extension}`;
  return reply
    .type(CONTENT_TYPES[extension])
    .header('content-disposition', `attachment; filename="${fileName}"`);
}
