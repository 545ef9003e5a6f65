import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { files } from './device/files';
import { expoRuntime } from './expoRuntime';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));
jest.mock('axios', () => {
  // axios reads both globals on import.
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = class {
    status = 200;
    responseText = '{}';
    onloadend = () => {};
    open() {}
    setRequestHeader() {}
    send() {
      this.onloadend();
    }
  };
  return jest.requireActual('axios');
});

const runtime = expoRuntime('https://arriero.example');

test('query passes its values to SQLite as bound parameters', async () => {
  const getAllAsync = jest.fn();
  jest.mocked(openDatabaseAsync).mockResolvedValue({ getAllAsync });
  const connection = await runtime.openDatabase('arriero.db');
  await connection.query('SELECT ?, ?', 'a', null);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});

test('sha256 returns the native digest in lower-case hex', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  jest.mocked(digest).mockResolvedValue(new Uint8Array([0x0a, 0xff]).buffer);
  expect(await runtime.sha256(bytes)).toBe('0aff');
  expect(digest).toHaveBeenCalledWith(CryptoDigestAlgorithm.SHA256, bytes);
});

describe("an upload with React Native's FormData", () => {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const setRequestHeader = jest.spyOn(XMLHttpRequest.prototype, 'setRequestHeader');

  beforeEach(async () => {
    const file = await files.uploadPart('users/ana/note.pdf', 'application/pdf');
    await runtime.http({ method: 'POST', path: '/files', file, timeoutMs: 1000 });
  });

  test('reaches XMLHttpRequest as a part that points to the file', () => {
    const [body] = send.mock.lastCall;
    expect(body.getParts()).toMatchObject([
      {
        fieldName: 'file',
        type: 'application/pdf',
        uri: expect.stringMatching(/^file:.*note\.pdf$/),
      },
    ]);
  });

  test('leaves the multipart content type and its boundary to the native layer', () => {
    expect(setRequestHeader).not.toHaveBeenCalledWith('Content-Type', expect.anything());
  });
});
