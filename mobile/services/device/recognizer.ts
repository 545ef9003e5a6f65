import TextRecognition, { type TextLine as MlKitLine } from '@react-native-ml-kit/text-recognition';
import type { TextLine } from '@arriero/core/scan/layout/page';
import { createRecognizer } from '@/services/scan/createRecognizer';

function lineOf({ elements, cornerPoints }: MlKitLine): TextLine {
  // The corners run clockwise from the text's own top left.
  const [start, end] = cornerPoints ?? [];
  return {
    words: elements.flatMap(({ text, frame }) => (frame ? [{ text, frame }] : [])),
    angle: start && end ? Math.atan2(end.y - start.y, end.x - start.x) : 0,
  };
}

export const recognizer = createRecognizer(async (imageUri) => {
  const { blocks } = await TextRecognition.recognize(imageUri);
  return blocks.flatMap(({ lines }) => lines.map(lineOf));
});
