import { ImageManipulator } from 'expo-image-manipulator';
import type { TextLine } from '@arriero/core/scan/layout/page';
import { parseNote } from '@arriero/core/scan/parseNote';
import { trustedCount } from '@arriero/core/scan/recognition';
import type { Recognizer } from '@/services/device/device';

const OTHER_WAYS_UP = [90, 270, 180];
/** So many sound fields do not come out of a page that is the wrong way up. */
const CONVINCING_FIELDS = 6;

async function turn(uri: string, degrees: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.rotate(degrees).renderAsync();
  const saved = await image.saveAsync();
  context.release();
  image.release();
  return saved.uri;
}

/** Reads a note with any engine that finds lines of text, turning the photo if it must. */
export const createRecognizer = (readLines: (uri: string) => Promise<TextLine[]>): Recognizer => ({
  async recognize(imageUri) {
    let best = parseNote(await readLines(imageUri));
    for (const degrees of OTHER_WAYS_UP) {
      if (trustedCount(best) >= CONVINCING_FIELDS) break;
      const turned = parseNote(await readLines(await turn(imageUri, degrees)));
      if (trustedCount(turned) > trustedCount(best)) best = turned;
    }
    return best;
  },
});
