import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-sharing');

const PATH = 'users/ana/3f9a.pdf';
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

beforeEach(() => files.write(PATH, PDF_BYTES));
afterEach(() => files.remove('users'));

test('declares the PDF type for both systems', async () => {
  await sharing.sharePdf(PATH, 'e-CMR.pdf');
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('replaces path separators and spaces in the file name', async () => {
  await sharing.sharePdf(PATH, 'e-CMR 2027/142.pdf');
  expect(getSharedFile().name).toBe('e-CMR-2027-142.pdf');
});

test('shares the same bytes a second time', async () => {
  await sharing.sharePdf(PATH, 'e-CMR.pdf');
  await sharing.sharePdf(PATH, 'e-CMR.pdf');
  expect(await getSharedFile().bytes()).toEqual(PDF_BYTES);
});

test("removing the user's directory also removes the shared copy", async () => {
  await sharing.sharePdf(PATH, 'e-CMR.pdf');
  await files.remove('users/ana');
  expect(getSharedFile().exists).toBe(false);
});
