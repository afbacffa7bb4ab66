import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => keychain.delete(key)),
  };
});

beforeEach(() => secureStorage.setItem('tokens', 'secret'));

test('returns a stored value', async () => {
  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

test('returns null for a removed value', async () => {
  await secureStorage.removeItem('tokens');

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('keeps values readable after the first unlock', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('ignores a value from a previous installation', async () => {
  Paths.document.list().forEach((entry) => entry.delete());

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('rejects while the keychain is locked', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(secureStorage.getItem('tokens')).rejects.toThrow('keychain is locked');
});
