import * as SecureStore from 'expo-secure-store';
import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('write stores an item that the background task can read and no backup contains', async () => {
  await secrets.write('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('read returns the item with that key', async () => {
  expect(await secrets.read('session')).toBe('token');
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('session', expect.anything());
});

test('remove deletes the item with that key', async () => {
  await secrets.remove('session');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
