import { randomBytes, randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';

/** A small image that no other call returns. */
export function uniquePng(): Buffer {
  const image = new PNG({ width: 4, height: 4 });
  randomBytes(image.data.length).copy(image.data);
  return PNG.sync.write(image);
}

/** Enough of a PDF to be stored as one. */
export const uniquePdf = (): Buffer => Buffer.from(`%PDF-1.7\n% ${randomUUID()}\n%%EOF\n`);
