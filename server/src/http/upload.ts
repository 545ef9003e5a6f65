import { Refusal } from '@arriero/core/refusal';
import type { FastifyRequest } from 'fastify';

/** The bytes of the multipart field `file`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  if (!request.isMultipart()) throw new Refusal('unsupported_type', 'Expected multipart/form-data');
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, fieldSize: 1024, parts: 10 } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new Refusal('too_large', `A file takes at most ${maxBytes} bytes`)
      : new Refusal('invalid', 'The multipart body is malformed or cut short');
  }
  throw new Refusal('invalid', 'Expected a file in the field "file"');
}
