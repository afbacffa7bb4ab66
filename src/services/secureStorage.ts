import type { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { resolveFile } from './fileLocations';
import type { SecureStorage } from './types';

// Readable when the screen locks during a sync, and never restored to another phone.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The iOS keychain survives an uninstall; this file shows that `key` is from this installation. */
function getInstallMarker(key: string): File {
  return resolveFile(`install-markers/${key}`);
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    return getInstallMarker(key).exists ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    getInstallMarker(key).create({ intermediates: true, overwrite: true });
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
