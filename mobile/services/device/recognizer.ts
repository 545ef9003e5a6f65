import TextRecognition, { type TextLine as MlKitLine } from '@react-native-ml-kit/text-recognition';
import type { TextLine } from '@arriero/core/scan/layout/page';
import { createRecognizer } from '@/services/scan/createRecognizer';

function toTextLine({ elements, cornerPoints }: MlKitLine): TextLine {
  // The corners run clockwise from the text's own top left.
  const [start, end] = cornerPoints ?? [];
  return {
    words: elements.flatMap(({ text, frame }) => (frame ? [{ text, frame }] : [])),
    angle: start && end ? Math.atan2(end.y - start.y, end.x - start.x) : 0,
  };
}

export async function readTextLines(imageUri: string): Promise<TextLine[]> {
  const { blocks } = await TextRecognition.recognize(imageUri);
  return blocks.flatMap(({ lines }) => lines.map(toTextLine));
}

export const recognizer = createRecognizer(readTextLines);
