import { base64 } from '@scure/base';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { renderEcmrHtml } from '@arriero/core/documents/ecmrHtml';
import { imagesOfEcmr } from '@arriero/core/documents/ecmrSigning';
import type { FileType } from '@arriero/core/files';
import { LIMITS } from '@arriero/core/limits';
import type { Device } from '@/services/device/device';
import type { FileStore } from '@/services/files/fileStore';
import { shrinkImage } from '@/services/photos/shrinkImage';

/** About 300 dpi at the size that the annex prints a photo. */
const PIXELS_OF_ONE_PHOTO = 400_000;
/** Keeps the PDF under the upload limit even if the print service stores three bytes a pixel. */
const PIXELS_OF_ALL_PHOTOS = LIMITS.fileBytes / 3.5;

const inline = (type: FileType, bytes: Uint8Array) => `data:${type};base64,${base64.encode(bytes)}`;

/** Prints the note as it stands and stores the PDF. Its id is the SHA-256 of the stored bytes. */
export async function printEcmr(
  consignment: Consignment,
  files: FileStore,
  device: Device,
): Promise<string> {
  const { signatures, photos } = imagesOfEcmr(consignment);
  const images = new Map<string, string>();
  for (const fileId of signatures) {
    const { type, bytes } = await files.read(fileId);
    images.set(fileId, inline(type, bytes));
  }
  // One at a time, since a decoded photo takes many megabytes.
  for (const fileId of photos) {
    const pixels = Math.min(PIXELS_OF_ONE_PHOTO, PIXELS_OF_ALL_PHOTOS / photos.length);
    const small = await shrinkImage((await files.open(fileId)).uri, pixels);
    images.set(fileId, inline('image/jpeg', await device.files.readUri(small)));
  }
  const pdf = await device.printer.toPdf(renderEcmrHtml(consignment, images));
  return files.store(pdf, 'application/pdf');
}
