import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.7;

/** Enough to read a receipt or judge damage, at a few hundred kilobytes. */
const PHOTO_PIXELS = 2_000_000;

/** Returns the address of an upright copy with at most `maxPixels`, and none of the metadata. */
export async function shrinkImage(
  uri: string,
  maxPixels = PHOTO_PIXELS,
  format = SaveFormat.JPEG,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.sqrt(maxPixels / (original.width * original.height));
  const fitted =
    scale < 1
      ? await context.resize({ width: Math.floor(original.width * scale) }).renderAsync()
      : original;
  const saved = await fitted.saveAsync({ format, compress: JPEG_QUALITY });
  // A camera's bitmap takes tens of megabytes, too many to leave to the garbage collector.
  new Set([context, original, fitted]).forEach((bitmap) => bitmap.release());
  return saved.uri;
}
