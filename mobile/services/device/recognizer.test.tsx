import TextRecognition from '@react-native-ml-kit/text-recognition';
import { readTextLines } from './recognizer';

jest.mock('@react-native-ml-kit/text-recognition');

const WORD = { text: 'Remitente', frame: { left: 10, top: 20, width: 90, height: 14 } };

function recognizeLine(line) {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ blocks: [{ lines: [line] }] });
  return readTextLines('file:///cache/note.jpg');
}

test('passes the image address to ML Kit', async () => {
  await recognizeLine({ elements: [] });
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/note.jpg');
});

test('returns only the words that have a frame', async () => {
  const [line] = await recognizeLine({ elements: [WORD, { text: 'unplaced' }] });
  expect(line.words).toEqual([WORD]);
});

test("derives a line's angle from its first two corner points", async () => {
  const cornerPoints = [
    { x: 0, y: 0 },
    { x: 100, y: 100 },
  ];
  const [line] = await recognizeLine({ elements: [WORD], cornerPoints });
  expect(line.angle).toBeCloseTo(Math.PI / 4);
});
