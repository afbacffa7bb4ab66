import type { KeyValueStorage, SecureStorage } from '@/services/types';

export class FakeKeyValueStorage implements KeyValueStorage, SecureStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return Array.from(this.items.keys());
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.items.delete(key));
  }
}
