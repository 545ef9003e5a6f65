import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print');

const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);
const outputFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  outputFile.create({ overwrite: true });
  outputFile.write(PDF_BYTES);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: outputFile.uri, numberOfPages: 1 });
});

test('prints on A4 at 100 % text size', async () => {
  await printer.toPdf('<p>CMR</p>');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>CMR</p>', width: 595, height: 842, textZoom: 100 }),
  );
});

test('returns the bytes of the output file', async () => {
  expect(await printer.toPdf('<p>CMR</p>')).toEqual(PDF_BYTES);
});

test('deletes the output file from the cache', async () => {
  await printer.toPdf('<p>CMR</p>');
  expect(outputFile.exists).toBe(false);
});
