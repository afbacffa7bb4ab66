import type { SecureStorage } from '@/services/types';

// AsyncStorage shares localStorage in a browser.
const KEY_PREFIX = 'chalklineDev.secureStorage.';

export class FakeSecureStorage implements SecureStorage {
  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(KEY_PREFIX + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(KEY_PREFIX + key, value);
  }

  async removeItem(key: string): Promise<void> {
    localStorage.removeItem(KEY_PREFIX + key);
  }
}
