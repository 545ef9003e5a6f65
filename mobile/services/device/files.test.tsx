import { Directory, File, Paths } from 'expo-file-system';
import { files } from './files';

// jest-expo backs expo-file-system with the library's own in-memory file system.

const PATH = 'users/ana/note.pdf';
const BYTES = new Uint8Array([1, 2, 3]);

const listUserFiles = () =>
  new Directory(Paths.document, 'users/ana').list().map(({ name }) => name);

function failNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
}

afterEach(() => files.remove('users'));

test('read returns the bytes that write stored in a new directory', async () => {
  await files.write(PATH, BYTES);
  expect(await files.read(PATH)).toEqual(BYTES);
});

test('write replaces an existing file', async () => {
  await files.write(PATH, new Uint8Array([9]));
  await files.write(PATH, BYTES);
  expect(await files.read(PATH)).toEqual(BYTES);
});

test('a failed write leaves no partial file', async () => {
  failNextWrite();
  await expect(files.write(PATH, BYTES)).rejects.toThrow('ENOSPC');
  expect(listUserFiles()).toEqual([]);
});

test.each([PATH, 'users/ana'])('remove(%s) deletes the file', async (path) => {
  await files.write(PATH, BYTES);
  await files.remove(path);
  expect(await files.exists(PATH)).toBe(false);
});

test('remove accepts a path that does not exist', async () => {
  await expect(files.remove('users/nobody')).resolves.toBeUndefined();
});

test('readUri reads the file at the address from uriOf', async () => {
  await files.write(PATH, BYTES);
  expect(await files.readUri(await files.uriOf(PATH, 'application/pdf'))).toEqual(BYTES);
});

test("uploadPart has the uri, name and type that React Native's FormData requires", async () => {
  expect(await files.uploadPart(PATH, 'application/pdf')).toEqual({
    uri: `${Paths.document.uri}${PATH}`,
    name: 'note.pdf',
    type: 'application/pdf',
  });
});
